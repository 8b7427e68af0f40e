import { readFileSync, statSync } from 'node:fs';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { ImportError } from '../ImportError.ts';

const MAX_BYTES = 200e6;

/** What spreadsheets write in the covered countries. */
const ENCODINGS = [
  'utf-8',
  'utf-16',
  'utf-16-le',
  'windows-1252',
  'windows-1257',
  'mac-roman',
  'cp850',
];

export function readText(file: string, givenEncoding: string | undefined): string {
  if (statSync(file).size > MAX_BYTES) {
    throw new ImportError(
      `A CSV or JSON file may have ${MAX_BYTES / 1e6} MB at most. Split it, or use an .osm.pbf extract.`,
    );
  }
  const bytes = readFileSync(file);
  const encoding =
    givenEncoding ??
    chardet.detect(bytes, { includeEncodings: ENCODINGS, maxBytes: MAX_BYTES }).encoding;
  if (!encoding || !iconv.encodingExists(encoding)) {
    throw new ImportError(
      'The file is not text in a known encoding. --encoding can name one, such as windows-1257.',
    );
  }
  return iconv.decode(bytes, encoding);
}
