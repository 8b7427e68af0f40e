import { useEffect, useImperativeHandle, useState, type ReactElement } from 'react';
import type { Camera, ViewfinderProps } from '../../client/device/types.ts';
import { holdPhoto, photos } from './photos.ts';

/** For a computer with no webcam: the camera is pointed at a picture file. */
export const fileCamera: Camera = {
  hasPermission: async () => true,
  requestPermission: async () => true,
  Viewfinder,
};

function Viewfinder({ ref, onReady }: ViewfinderProps): ReactElement {
  const [shownUri, setShownUri] = useState<string>();

  useEffect(() => onReady(), [onReady]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const uri = shownUri ?? (await photos.pickFromGallery());
      if (!uri) throw new Error('No picture was chosen.');
      return uri;
    },
  }));

  if (shownUri) return <img className="viewfinder" src={shownUri} alt="The chosen picture" />;

  return (
    <label className="viewfinder">
      <span>No webcam here. The shutter takes a picture file instead.</span>
      <input
        type="file"
        accept="image/*"
        hidden
        onChange={({ target }) => setShownUri(target.files?.[0] && holdPhoto(target.files[0]))}
      />
    </label>
  );
}
