import { t } from '@lingui/core/macro';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useOffline } from '@/hooks/connection';
import { useSession } from '@/hooks/session';
import { space, themedStyles, useTheme } from '@/theme';
import { Row } from './stack';
import { Text } from './text';

export function OfflineBanner(): ReactElement | null {
  const styles = useStyles();
  const { colors } = useTheme();
  const signedIn = useSession().state === 'signedIn';
  if (!useOffline()) return null;
  return (
    <Row role="status" gap="sm" wrap style={styles.banner}>
      <WifiOff size={16} color={colors.page} />
      <Text variant="label" style={styles.text}>{t`Offline`}</Text>
      {signedIn && (
        <Text
          variant="small"
          style={styles.text}
        >{t`Showing what was last saved`}</Text>
      )}
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  banner: {
    justifyContent: 'center',
    padding: space.sm,
    backgroundColor: colors.body,
  },
  text: { color: colors.page },
}));
