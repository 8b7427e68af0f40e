import { registerRootComponent } from 'expo';
import { App } from '../client/App.tsx';
import { createPhoneDevice } from '../client/device/phone/createPhoneDevice.ts';
import { StandInMap } from './standIns/map/StandInMap.tsx';

// The entry for Expo Go, which has every native module that the app uses except Mapbox.

const device = createPhoneDevice({ MapView: StandInMap });

registerRootComponent(() => <App device={device} />);
