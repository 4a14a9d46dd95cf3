import { t } from '@lingui/core/macro';
import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { isOutage, isWorthRetrying } from '@/services/api/failures';
import { space, useTheme } from '@/theme';
import { Callout } from './callout';
import { EmptyState } from './empty-state';

type Read<Data> = Pick<
  UseQueryResult<Data>,
  'data' | 'error' | 'fetchStatus'
> & { refetch: () => unknown };

export function Spinner(): ReactElement {
  return (
    <ActivityIndicator
      aria-label={t`Loading`}
      size="large"
      color={useTheme().colors.accent}
      style={{ padding: space.xxl }}
    />
  );
}

/** What stands in for an answer that is not there: a spinner, the offline note or the error. */
export function MissingAnswer({
  query,
}: {
  query: Read<unknown>;
}): ReactElement {
  const { error, fetchStatus, refetch } = query;
  if (fetchStatus === 'paused') {
    return (
      <EmptyState
        icon={WifiOff}
        title={t`Not saved on this device`}
        hint={t`This will appear as soon as you are back online.`}
      />
    );
  }
  if (!error || fetchStatus === 'fetching') return <Spinner />;
  if (error.status === 404)
    return (
      <EmptyState
        icon={SearchX}
        title={error.message}
        hint={t`It may have been removed.`}
      />
    );
  return (
    <EmptyState
      icon={CircleAlert}
      title={t`This did not load`}
      hint={error.message}
      action={{ label: t`Retry`, onPress: () => refetch() }}
    />
  );
}

/** An outage has the Offline banner; any other failed refresh is said here. */
export function StaleNote({
  query: { error, refetch },
}: {
  query: Read<unknown>;
}): ReactElement | null {
  if (!error || isOutage(error)) return null;
  return (
    <Callout
      tone="warning"
      title={t`This may be out of date`}
      message={error.message}
      action={
        isWorthRetrying(error)
          ? { label: t`Retry`, onPress: () => refetch() }
          : undefined
      }
    />
  );
}

interface Props<Data> {
  query: Read<Data>;
  children: (data: Data) => ReactNode;
}

export function QueryState<Data>({
  query,
  children,
}: Props<Data>): ReactElement {
  if (query.data === undefined || query.error?.status === 404)
    return <MissingAnswer query={query} />;
  return (
    <>
      <StaleNote query={query} />
      {children(query.data)}
    </>
  );
}
