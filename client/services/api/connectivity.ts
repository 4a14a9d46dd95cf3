import NetInfo from '@react-native-community/netinfo';
import { storeOf } from '@/services/store';

/** An unknown state counts as having a network. */
export const hasNetwork = storeOf(true);

/** Set when the device has a network but the server has stopped answering. */
export const serverSilent = storeOf(false);

export function watchNetwork(): () => void {
  // NetInfo would otherwise ping a third party to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) =>
    hasNetwork.set(isConnected !== false),
  );
}
