import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactElement } from 'react';
import type { Camera, ViewfinderProps } from '../../client/device/types.ts';
import { saveAsJpeg } from './photos.ts';

export const webcam: Camera = {
  async hasPermission() {
    const { state } = await navigator.permissions.query({ name: 'camera' });
    return state === 'granted';
  },
  async requestPermission() {
    try {
      closeStream(await openStream());
      return true;
    } catch {
      // This is how a browser says no.
      return false;
    }
  },
  Viewfinder,
};

function openStream(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment' } });
}

function closeStream(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

function Viewfinder({ ref, onReady, onError }: ViewfinderProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const opening = openStream().catch(() => reportError());
    opening.then((stream) => {
      if (stream && video.current) video.current.srcObject = stream;
    });
    return () => {
      opening.then((stream) => stream && closeStream(stream));
    };
  }, []);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!video.current) throw new Error('The webcam has closed.');
      return saveAsJpeg(video.current, video.current.videoWidth, video.current.videoHeight);
    },
  }));

  return <video ref={video} className="viewfinder" autoPlay muted onPlaying={onReady} />;
}
