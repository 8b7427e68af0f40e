import path from 'node:path';
import sharp from 'sharp';

const COLUMNS = 6;
const PER_SHEET = 12;
const CAPTION_PX = 28;
const BACKGROUND = '#94A3B8';

/** Puts pictures side by side under their file names. Returns the sheets' files. */
export async function saveContactSheets(pictures: string[], widthPx: number): Promise<string[]> {
  const sheets: string[] = [];
  for (let start = 0; start < pictures.length; start += PER_SHEET) {
    const files = pictures.slice(start, start + PER_SHEET);
    sheets.push(await saveSheet(files, widthPx, `sheet.${widthPx}.${sheets.length + 1}.png`));
  }
  return sheets;
}

async function saveSheet(files: string[], widthPx: number, name: string): Promise<string> {
  const [first = ''] = files;
  if (files.length === 1) return first;

  const tiles = await Promise.all(files.map((file) => drawTile(file, widthPx)));
  const join = { across: Math.min(COLUMNS, tiles.length), shim: 12, background: BACKGROUND };
  const sheet = path.join(path.dirname(first), name);
  await sharp(tiles, { join }).toFile(sheet);
  return sheet;
}

function drawTile(file: string, widthPx: number): Promise<Buffer> {
  const caption = { text: path.basename(file, '.png'), font: 'sans 15', rgba: true };
  return sharp(file)
    .resize(widthPx)
    .extend({ top: CAPTION_PX, background: BACKGROUND })
    .composite([{ input: { text: { ...caption, width: widthPx, wrap: 'char' } }, top: 7, left: 0 }])
    .toBuffer();
}
