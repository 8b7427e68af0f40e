import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { createRef } from 'react';
import { camera } from '../../device/phone/camera.tsx';

afterEach(() => jest.restoreAllMocks());

function openViewfinder() {
  const props = { ref: createRef(), onReady: jest.fn(), onError: jest.fn() };
  render(<camera.Viewfinder {...props} />);
  return { ...props, view: screen.UNSAFE_getByType(CameraView) };
}

test('checking the permission shows no prompt', async () => {
  jest.spyOn(ExpoCamera, 'getCameraPermissionsAsync').mockResolvedValue({ granted: false });
  const prompt = jest.spyOn(ExpoCamera, 'requestCameraPermissionsAsync');

  expect(await camera.hasPermission()).toBe(false);
  expect(prompt).not.toHaveBeenCalled();
});

test.each([true, false])('asking for the permission passes on the answer %s', async (granted) => {
  jest.spyOn(ExpoCamera, 'requestCameraPermissionsAsync').mockResolvedValue({ granted });

  expect(await camera.requestPermission()).toBe(granted);
});

test('taking a photo gives its URI', async () => {
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue({ uri: 'file:///a.jpg' });
  const { ref } = openViewfinder();

  expect(await ref.current.takePhoto()).toBe('file:///a.jpg');
});

test('the viewfinder says when the camera is ready', () => {
  const { view, onReady } = openViewfinder();

  fireEvent(view, 'cameraReady');

  expect(onReady).toHaveBeenCalledTimes(1);
});

test('the viewfinder says when the camera does not start', () => {
  const { view, onError } = openViewfinder();

  fireEvent(view, 'mountError', { message: 'In use' });

  expect(onError).toHaveBeenCalledTimes(1);
});
