import './services/validation';
import { registerRootComponent } from 'expo';
import { App } from './app/root';
import { allowOfflineStart } from './services/offline-start';
import { dropStaleCarets } from './services/stale-caret';

registerRootComponent(App);
allowOfflineStart();
dropStaleCarets();
