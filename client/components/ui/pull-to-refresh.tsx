import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useOffline } from '@/hooks/connection';
import { useTheme } from '@/theme';

/** A `refreshControl` that spins only for a pull, never for a refresh in the background. */
export function usePullToRefresh(
  refetch: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const offline = useOffline();
  const [pulled, setPulled] = useState(false);
  if (!refetch) return undefined;
  return (
    <RefreshControl
      refreshing={pulled && !offline}
      tintColor={colors.accent}
      onRefresh={() => {
        setPulled(true);
        void refetch().finally(() => setPulled(false));
      }}
    />
  );
}
