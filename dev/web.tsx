import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from '../client/App.tsx';
import { createBrowserDevice } from './standIns/createBrowserDevice.ts';
import { reportFontScale } from './standIns/fontScale.ts';

// The entry for the browser preview.

reportFontScale();
createBrowserDevice().then((device) => registerRootComponent(() => <App device={device} />));
