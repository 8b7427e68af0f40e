import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../device/DeviceProvider.tsx';

/** Asks once, and looks again when the user comes back from the system's settings. Null meanwhile. */
export function useCameraPermission(): boolean | null {
  const { camera } = useDevice();
  const [isGranted, setIsGranted] = useState<boolean | null>(null);

  useEffect(() => {
    camera.requestPermission().then(setIsGranted, () => setIsGranted(false));
  }, [camera]);

  useEffect(() => {
    if (isGranted !== false) return;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void camera.hasPermission().then(setIsGranted);
    });
    return () => subscription.remove();
  }, [camera, isGranted]);

  return isGranted;
}
