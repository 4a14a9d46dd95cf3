import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { keepOffline } from '@/services/api/offline-cache';
import { waitFor } from './harness';

const week = (from: string) => ['listAppointments', { from, staffId: null }];
const answer = (note: string) => ({ items: [note, 'x'.repeat(1_400_000)] });
const newClient = () =>
  new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity, staleTime: Infinity } },
  });

test('when only one of a large team’s weeks fits, it is the one on screen', async () => {
  const open = newClient();
  const stop = await keepOffline(open, 'ann');
  const shown = answer('$& "data":null ✂️💈');
  open.setQueryData(week('this'), shown, { updatedAt: 1 });
  const leave = new QueryObserver(open, { queryKey: week('this') }).subscribe(
    () => {},
  );
  open.setQueryData(week('next'), answer('fetched ahead'), { updatedAt: 2 });
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('offline-cache')).toContain('items'),
  );
  leave();
  stop();

  const restarted = newClient();
  (await keepOffline(restarted, 'ann'))();
  expect(restarted.getQueryData(week('this'))).toEqual(shown);
  expect(restarted.getQueryData(week('next'))).toBeUndefined();
});
