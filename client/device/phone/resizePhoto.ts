import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.8;

export async function resizePhoto(uri: string, longEdgePx: number): Promise<string> {
  // Loading turns the photo upright, so only then is it known which edge is the long one.
  const upright = await render(uri);
  // With one edge given, the other keeps the proportions.
  const size =
    upright.width >= upright.height
      ? { width: Math.min(upright.width, longEdgePx) }
      : { height: Math.min(upright.height, longEdgePx) };

  // A camera's bitmap is tens of megabytes, too much to leave to the garbage collector.
  const resized = await render(upright, size).finally(() => upright.release());
  // Saving encodes the pixels anew, which drops EXIF and with it the photo's position.
  const saved = await resized
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    .finally(() => resized.release());
  return saved.uri;
}

function render(
  source: string | ImageRef,
  size?: { width: number } | { height: number },
): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  if (size) context.resize(size);
  return context.renderAsync().finally(() => context.release());
}
