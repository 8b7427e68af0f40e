import { existsSync } from 'node:fs';
import path from 'node:path';
import { ModelError } from '../ModelError.ts';
import { ensureDownloaded, type Source } from './download.ts';
import { holdsParts, MODEL_NAME, type HubFile } from './hubFile.ts';

/** The header and the vision weights. The 1.1 GB between them is only needed to embed phrases. */
export const VISION_WEIGHTS: HubFile = {
  name: 'model.safetensors',
  savedAs: 'siglip2-base-vision.weights',
  parts: [
    {
      start: 0,
      bytes: 49_024,
      sha256: '167617e55db5fb474d2078c2644c8cf53bc326a7a79b738054dd1f6acdd00777',
    },
    {
      start: 1_129_264_008,
      bytes: 371_536_896,
      sha256: '18961e504f32bb65c0c1bb0ae3d0b23b7b2d587c733644d3df1be655b4a52fb5',
    },
  ],
};

/** The publisher's whole file, if it has been put in the folder. It is checked and never replaced. */
export async function findPublishedFile(file: HubFile, modelDir: string): Promise<string | null> {
  const published = path.join(modelDir, file.name);
  if (!existsSync(published)) return null;
  if (await holdsParts(published, file.parts)) return published;
  throw new ModelError(
    `The ${file.name} in MODEL_DIR does not match the checksum of ${MODEL_NAME}. Replace or remove it.`,
  );
}

export async function obtainVisionWeights(source: Source): Promise<string> {
  const published = await findPublishedFile(VISION_WEIGHTS, source.modelDir);
  return published ?? ensureDownloaded(VISION_WEIGHTS, source);
}
