import { registerRootComponent } from 'expo';
import { App } from './App.tsx';
import { createPhoneDevice } from './device/phone/createPhoneDevice.ts';
import { createMapboxView } from './device/phone/mapbox.tsx';

const device = createPhoneDevice({ MapView: createMapboxView() });

registerRootComponent(() => <App device={device} />);
