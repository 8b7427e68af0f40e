import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { DeviceProvider } from './device/DeviceProvider.tsx';
import type { Device } from './device/types.ts';

export function App({ device }: { device: Device }): ReactNode {
  return (
    <DeviceProvider value={device}>
      <Text>Binocle</Text>
    </DeviceProvider>
  );
}
