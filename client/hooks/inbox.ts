import type { OutputOf } from '@barbershop/core/contract';
import { useIsFocused } from '@react-navigation/native';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { callServer } from './call-server';
import { useOffline } from './connection';
import { refresh } from './query-client';
import { usePagedCall } from './use-call';

interface OpenInbox {
  notices: UseInfiniteQueryResult<OutputOf<'readInbox'>>;
  /** Those that were unread at some time during this visit. */
  newIds: number[];
}

/** Lists the notices, and marks them as read for being seen. */
export function useInbox(): OpenInbox {
  const notices = usePagedCall('readInbox', {});
  const focused = useIsFocused();
  const offline = useOffline();
  const [newIds, setNewIds] = useState<number[]>([]);
  const unreadIds =
    notices.data?.items.filter(({ read }) => !read).map(({ id }) => id) ?? [];
  const unseenIds = unreadIds.filter((id) => !newIds.includes(id));
  if (unseenIds.length > 0) setNewIds([...newIds, ...unseenIds]);

  const [upTo] = unreadIds;
  useEffect(() => {
    if (!upTo || !focused || offline) return;
    // If this fails they stay unread, and the next visit tries again.
    callServer('markInboxRead', { upTo }).then(
      () => refresh(['readInbox']),
      () => undefined,
    );
  }, [upTo, focused, offline]);

  return { notices, newIds };
}
