import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../device/DeviceProvider.tsx';
import { useServices } from './useServices.ts';

// Nobody is waiting for a chore, and it runs again at the next launch.
const ignoreFailure = (): void => {};

/** The chores that run at launch, on reconnecting and on returning to the app. */
export function useUpkeep(): void {
  const { network, photos } = useDevice();
  const { feedback, history } = useServices();

  useEffect(() => {
    photos.discardAll().catch(ignoreFailure);
    history.removeStrayThumbnails().catch(ignoreFailure);
    feedback.sendWaiting().catch(ignoreFailure);
  }, [photos, history, feedback]);

  useEffect(
    () =>
      network.subscribe((isConnected) => {
        const hasReconnected = isConnected && !onlineManager.isOnline();
        onlineManager.setOnline(isConnected);
        if (hasReconnected) feedback.sendWaiting().catch(ignoreFailure);
      }),
    [network, feedback],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      if (state === 'active') feedback.sendWaiting().catch(ignoreFailure);
    });
    return () => subscription.remove();
  }, [feedback]);
}
