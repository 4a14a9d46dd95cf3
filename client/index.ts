import '@barbershop/core/language/phrase';
import { registerRootComponent } from 'expo';
import { catchUp } from '@/hooks/notices';
import { watchFragments } from '@/services/device/address-bar';
import { catchUpInBackground } from '@/services/device/catch-up';
import { noteOpenedLink } from '@/services/device/private-links';
import { App } from './app/root';
import { allowOfflineStart } from './services/device/offline-start';
import { dropStaleCarets } from './services/device/stale-caret';

registerRootComponent(App);
allowOfflineStart();
dropStaleCarets();

watchFragments(noteOpenedLink);
catchUpInBackground(catchUp);
