import { act } from '@testing-library/react-native';
import { AppState, BackHandler } from 'react-native';

function collectListeners(emitter) {
  const listeners = new Set();
  jest.spyOn(emitter, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return listeners;
}

const backListeners = collectListeners(BackHandler);
const stateListeners = collectListeners(AppState);

/** As on Android, the latest listener is asked first, until one handles the press. */
export function pressAndroidBack() {
  act(() => void [...backListeners].findLast((listener) => listener()));
}

export function leaveAndReturn() {
  for (const state of ['background', 'active']) {
    act(() => stateListeners.forEach((listener) => listener(state)));
  }
}
