import { SURE_CONFIDENCE } from '@binocle/common';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { doubtIfUnclear } from '../../identification/photo/clarity.ts';
import { decodePhoto } from '../../photos/decodePhoto.ts';

function discOnTable({ radius = 200, blur = '0', table = '#eee' }) {
  return `<svg width="1024" height="768">
    <filter id="blur" filterUnits="userSpaceOnUse"><feGaussianBlur stdDeviation="${blur}"/></filter>
    <rect width="100%" height="100%" fill="${table}"/>
    <circle cx="50%" cy="50%" r="${radius}" filter="url(#blur)"/>
  </svg>`;
}

async function chanceLeft(scene) {
  const upload = await sharp(Buffer.from(discOnTable(scene)))
    .jpeg()
    .toBuffer();
  return doubtIfUnclear(new Map([['coin', 1]]), await decodePhoto(upload)).get('coin');
}

test('a small, sharp thing on a bare table is believed', async () => {
  expect(await chanceLeft({ radius: 40 })).toBe(1);
});

test.each([
  ['blank', { radius: 0 }],
  ['dark', { table: '#0c0c0c' }],
  ['blurred', { blur: '12' }],
  ['shaken', { blur: '30 0' }],
])('nothing is sure in a %s frame', async (_, scene) => {
  expect(await chanceLeft(scene)).toBeLessThan(SURE_CONFIDENCE);
});
