import { PHOTO_MAX_PIXELS } from '@binocle/common';
import sharp from 'sharp';
import { PHOTO_SIZE_PX } from '../identification/photo/network/visionNetwork.ts';
import { ApiError } from '../utils/ApiError.ts';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];

// No photo is decoded twice, and the cache would keep each one's decoder: up to 100 MB apiece.
sharp.cache(false);

/** An upright square of RGB pixels, which is all that the server keeps of an upload. */
export type Photo = { pixels: Buffer; sizePx: number };

function refuseUnreadable(): never {
  throw new ApiError('photo_unreadable', 'The file is not a whole JPEG, PNG or WebP image.');
}

export async function decodePhoto(upload: Buffer): Promise<Photo> {
  if (upload.length === 0) refuseUnreadable();

  const image = sharp(upload, { limitInputPixels: false, autoOrient: true });
  const { format, compression, width, height } = await image.metadata().catch(refuseUnreadable);
  if (!ACCEPTED_FORMATS.includes(format)) {
    const name = compression === 'hevc' ? 'HEIC' : format.toUpperCase();
    throw new ApiError(
      'photo_format_unsupported',
      `${name} is not supported. Send JPEG, PNG or WebP.`,
    );
  }
  if (width * height > PHOTO_MAX_PIXELS) {
    throw new ApiError(
      'photo_too_large',
      `A photo may be at most ${PHOTO_MAX_PIXELS / 1e6} megapixels.`,
    );
  }

  const pixels = await image
    .flatten({ background: 'white' })
    .resize(PHOTO_SIZE_PX, PHOTO_SIZE_PX, { fit: 'fill' })
    .toColourspace('srgb')
    .raw()
    .toBuffer()
    .catch(refuseUnreadable);
  return { pixels, sizePx: PHOTO_SIZE_PX };
}
