import {
  ensureDownloaded,
  type Source,
} from '../../server/identification/photo/weights/download.ts';
import type { HubFile } from '../../server/identification/photo/weights/hubFile.ts';
import { findPublishedFile } from '../../server/identification/photo/weights/visionWeights.ts';
import type { TextFiles } from './textNetwork.ts';

const wholeFile = (name: string, bytes: number, sha256: string): HubFile => ({
  name,
  savedAs: name,
  parts: [{ start: 0, bytes, sha256 }],
});

const WEIGHTS = wholeFile(
  'model.safetensors',
  1_500_800_904,
  '612923381c76ec5a9bed335d1c48827e3f2e506ac31b044b63b2031fadee6a0b',
);
const TOKENIZER = wholeFile(
  'tokenizer.json',
  34_363_039,
  'cb9140fae3ac5122c972d37adf83e1248471a38147ad76f8215c8872c6fd8322',
);

/** Finds or downloads the 1.5 GB that only the phrase builder needs. */
export async function obtainTextFiles(source: Source): Promise<TextFiles> {
  const obtain = async (file: HubFile): Promise<string> =>
    (await findPublishedFile(file, source.modelDir)) ?? ensureDownloaded(file, source);
  return { weightsFile: await obtain(WEIGHTS), tokenizerFile: await obtain(TOKENIZER) };
}
