import path from 'node:path';
import { z } from 'zod';
import { BUNDLED_DATA_DIR } from '../../paths.ts';
import { readYaml } from '../../seeding/dataFiles.ts';

const PHRASES_FILE = path.join(BUNDLED_DATA_DIR, 'photo', 'phrases.yaml');

/** What a photo of each item may show, by item key. NO_ITEM has phrases too. */
export function readPhrases(): Record<string, string[]> {
  return readYaml(PHRASES_FILE, z.record(z.string(), z.array(z.string().min(1))));
}

/** The wording that the model was trained on, which is all in lower case. */
export function captionOf(phrase: string): string {
  return `this is a photo of ${phrase}.`.toLowerCase();
}
