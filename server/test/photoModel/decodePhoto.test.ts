import sharp from 'sharp';
import { expect, test } from 'vitest';
import { decodePhoto } from '../../photos/decodePhoto.ts';

const plain = (background) => sharp({ create: { width: 60, height: 40, channels: 4, background } });

test.each([
  ['a greyscale JPEG', plain('white').toColourspace('b-w').jpeg()],
  ['a CMYK JPEG', plain('white').toColourspace('cmyk').jpeg()],
  ['a 16-bit PNG', plain('white').toColourspace('rgb16').png()],
  ['a transparent PNG', plain('transparent').png()],
])('%s becomes a white square of RGB pixels', async (_, image) => {
  const { pixels } = await decodePhoto(await image.toBuffer());
  expect(pixels.filter((value) => value > 245).length).toBe(224 * 224 * 3);
});

test('a photo stored upside down is turned upright', async () => {
  const blackAtBottom = plain('white').extend({ bottom: 40, background: 'black' });
  const upload = await blackAtBottom.withMetadata({ orientation: 3 }).jpeg().toBuffer();
  expect((await decodePhoto(upload)).pixels[0]).toBeLessThan(10);
});
