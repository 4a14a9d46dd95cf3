import './services/validation';
import { registerRootComponent } from 'expo';
import { App } from './app/root';
import { allowOfflineStart } from './services/offline-start';

registerRootComponent(App);
allowOfflineStart();
