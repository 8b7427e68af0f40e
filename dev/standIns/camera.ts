import type { Camera } from '../../client/device/types.ts';
import { fileCamera } from './fileCamera.tsx';
import { webcam } from './webcam.tsx';

export async function chooseCamera(): Promise<Camera> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices.some(({ kind }) => kind === 'videoinput') ? webcam : fileCamera;
}
