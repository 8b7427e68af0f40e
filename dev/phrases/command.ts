import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { captionOf, readPhrases } from '../../server/identification/photo/phrases.ts';
import {
  decodeVectors,
  encodeVectors,
  VECTORS_FILE,
} from '../../server/identification/photo/phraseVectors.ts';
import type { Vector } from '../../server/identification/photo/vectors.ts';
import { createProgressBar } from '../../server/identification/photo/weights/progressBar.ts';
import { readSettings } from '../../server/settings.ts';
import { obtainTextFiles } from './textFiles.ts';
import { loadTextNetwork, type EmbedCaption } from './textNetwork.ts';

// `npm run build:phrases` brings vectors.bin up to date with phrases.yaml. It embeds only new phrases.

async function loadEmbedder(): Promise<EmbedCaption> {
  const settings = readSettings(process.env);
  const { signal } = new AbortController();
  const files = await obtainTextFiles({ ...settings, progress: createProgressBar(), signal });
  return loadTextNetwork(files, settings.modelThreads);
}

let embedder: EmbedCaption | undefined;

async function embed(phrase: string): Promise<Vector> {
  embedder ??= await loadEmbedder();
  return embedder(captionOf(phrase));
}

const phrases = Object.values(readPhrases()).flat();
const findVector = decodeVectors(
  existsSync(VECTORS_FILE) ? readFileSync(VECTORS_FILE) : Buffer.of(),
);
const newCount = phrases.filter((phrase) => !findVector(phrase)).length;
console.log(`Embedding ${newCount} new phrases, of ${phrases.length}.`);

const vectors = new Map<string, Vector>();
for (const phrase of phrases) vectors.set(phrase, findVector(phrase) ?? (await embed(phrase)));
writeFileSync(VECTORS_FILE, encodeVectors(vectors));
