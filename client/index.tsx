import { registerRootComponent } from 'expo';
import { App } from './App.tsx';
import { createPhoneDevice } from './device/phone/createPhoneDevice.ts';

const device = createPhoneDevice({ MapView: null });

registerRootComponent(() => <App device={device} />);
