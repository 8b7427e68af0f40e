import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { saveContactSheets } from '../../screenshots/contactSheets.ts';
import type { Result } from './results.ts';

const TILE_PX = 280;
const CAPTION_ROOM_PX = 32;

/** Saves each miss under a name that says what went wrong, and contact sheets of them all. */
export async function writeMissSheets(results: Result[], folder: string): Promise<void> {
  const mostConfidentFirst = results
    .filter(({ right }) => !right)
    .sort((a, b) => b.answer.confidence - a.answer.confidence);
  await mkdir(folder, { recursive: true });

  const tiles: string[] = [];
  for (const { label, answer } of mostConfidentFirst) {
    const caption = `${path.parse(label.file).name} is ${label.categories.join(' or ')}, got ${answer.itemKey} at ${answer.confidence}`;
    const tile = path.join(folder, `${caption}.png`);
    await sharp(label.file, { autoOrient: true })
      .resize(TILE_PX, TILE_PX, { fit: 'contain', background: 'white' })
      .extend({ top: CAPTION_ROOM_PX, background: 'white' })
      .toFile(tile);
    tiles.push(tile);
  }
  await saveContactSheets(tiles, TILE_PX);
}
