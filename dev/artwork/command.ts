import path from 'node:path';
import sharp from 'sharp';
import { CLIENT_DIR } from '../support/paths.ts';
import { drawMark, MARK_UNITS } from './mark.ts';

// `npm run artwork` redraws every picture in client/assets.

const BRAND = '#22C55E';

const GLOW = `
  <linearGradient id="glow" x1="0" y1="0" x2="0" y2="1">
    <stop stop-color="#4ADE80" /><stop offset="0.7" stop-color="${BRAND}" />
  </linearGradient>`;

function tile(cornerRadius: number): string {
  return `${GLOW}<rect width="100%" height="100%" rx="${cornerRadius}" fill="url(#glow)" />`;
}

/** The mark, centred, taking `share` of the picture's side. */
function mark(share: number, lensColour: string): string {
  const margin = (MARK_UNITS * (1 - share)) / 2;
  return `<g transform="translate(${margin} ${margin}) scale(${share})">${drawMark(lensColour)}</g>`;
}

// Android crops an adaptive icon to any shape, and promises only a central circle of 61%.
// It crops a splash picture to a circle, so that one is drawn round.
const PICTURES = [
  { file: 'mark.png', sidePx: 256, content: mark(1, 'none') },
  { file: 'icon.png', sidePx: 1024, content: tile(0) + mark(0.68, 'white') },
  { file: 'adaptive-icon.png', sidePx: 1024, content: mark(0.46, 'white') },
  { file: 'monochrome-icon.png', sidePx: 1024, content: mark(0.46, 'none') },
  { file: 'splash.png', sidePx: 768, content: tile(MARK_UNITS / 2) + mark(0.6, 'white') },
];

for (const { file, sidePx, content } of PICTURES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sidePx}" height="${sidePx}"
    viewBox="0 0 ${MARK_UNITS} ${MARK_UNITS}">${content}</svg>`;
  await sharp(Buffer.from(svg))
    .png({ compressionLevel: 9, adaptiveFiltering: true })
    .toFile(path.join(CLIENT_DIR, 'assets', file));
  console.log(`Drew client/assets/${file}`);
}
