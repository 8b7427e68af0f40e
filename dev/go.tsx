import { registerRootComponent } from 'expo';
import { App } from '../client/App.tsx';
import { createPhoneDevice } from '../client/device/phone/createPhoneDevice.ts';

// The entry for Expo Go, which has every native module that the app uses except Mapbox.

const device = createPhoneDevice({ MapView: null });

registerRootComponent(() => <App device={device} />);
