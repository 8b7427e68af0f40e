import sharp from 'sharp';

/** A picture of random grain, ready for a format to be chosen. */
export function picture(width = 320, height = 240) {
  const noise = { type: 'gaussian', mean: 128, sigma: 40 };
  return sharp({ create: { width, height, channels: 3, background: 'grey', noise } });
}

export const createJpeg = () => picture().jpeg().toBuffer();

export function photoForm(bytes, regionId = 'LT-13') {
  const form = new FormData();
  form.set('regionId', regionId);
  form.set('photo', new Blob([bytes], { type: 'image/jpeg' }), 'holiday.jpg');
  return form;
}
