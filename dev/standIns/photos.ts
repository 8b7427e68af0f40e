import type { Photos } from '../../client/device/types.ts';

// Object URLs stand in for the phone's cache files, and stop working once discarded, as those do.
const heldUris = new Set<string>();

export const photos: Photos = {
  pickFromGallery() {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    return new Promise((resolve) => {
      input.onchange = () => resolve(input.files?.[0] ? holdPhoto(input.files[0]) : null);
      input.oncancel = () => resolve(null);
      input.click();
    });
  },

  async resize(uri, longEdgePx) {
    const upright = await createImageBitmap(await readPhoto(uri));
    const scale = Math.min(1, longEdgePx / Math.max(upright.width, upright.height));
    const scaled = (edgePx: number): number => Math.max(1, Math.round(edgePx * scale));
    return saveAsJpeg(upright, scaled(upright.width), scaled(upright.height));
  },

  uploadPart: readPhoto,
  discard: async (uri) => releasePhoto(uri),
  discardAll: async () => heldUris.forEach(releasePhoto),
};

export function holdPhoto(photo: Blob): string {
  const uri = URL.createObjectURL(photo);
  heldUris.add(uri);
  return uri;
}

function releasePhoto(uri: string): void {
  URL.revokeObjectURL(uri);
  heldUris.delete(uri);
}

export async function readPhoto(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export async function saveAsJpeg(
  source: CanvasImageSource,
  width: number,
  height: number,
): Promise<string> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('This browser cannot draw on a canvas.');
  // JPEG would turn a transparent background black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, width, height);
  return holdPhoto(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 }));
}
