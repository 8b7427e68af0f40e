import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from '../client/App.tsx';
import { createBrowserDevice } from './standIns/createBrowserDevice.ts';
import { reportPhoneDimensions } from './standIns/dimensions.ts';
import { ignoreClicksAfterDrags } from './standIns/touch.ts';

// The entry for the browser preview.

reportPhoneDimensions();
ignoreClicksAfterDrags();
createBrowserDevice().then((device) => registerRootComponent(() => <App device={device} />));
