import { callServer } from './call-server';
import { endSession } from './session';

/** Works offline too: the server's token then runs out by itself. */
export function signOut(): Promise<void> {
  callServer('signOut', {}).catch(() => undefined);
  return endSession('chosen');
}
