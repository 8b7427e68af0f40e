import type { Settings } from '../../settings.ts';
import { doubtIfUnclear } from './clarity.ts';
import { readPhraseBook } from './phraseBook.ts';
import { scorePhoto } from './scoring.ts';
import type { LoadModel } from './supervisor.ts';
import { startThread } from './thread/thread.ts';
import type { VisionSettings } from './thread/visionWorker.ts';
import type { Vector } from './vectors.ts';
import { createProgressBar } from './weights/progressBar.ts';
import { obtainVisionWeights } from './weights/visionWeights.ts';

const VISION_WORKER = new URL('./thread/visionWorker.ts', import.meta.url);

/** SigLIP 2 turns a photo into a vector, which is compared with the vectors of each item's phrases. */
export function siglipModel({ modelDir, modelThreads, hubUrl }: Settings): LoadModel {
  return async (signal, report) => {
    const progress = createProgressBar((percent) =>
      report(`The photo model is downloading (${percent}%).`),
    );
    const weightsFile = await obtainVisionWeights({ modelDir, hubUrl, progress, signal });

    report('The photo model is loading.');
    const phraseBook = readPhraseBook();
    const settings: VisionSettings = { weightsFile, threads: modelThreads };
    const vision = await startThread<Uint8Array, Vector>(VISION_WORKER, settings, signal);

    return {
      async identify(photo) {
        const vector = await vision.ask(photo.pixels);
        return doubtIfUnclear(scorePhoto(vector, phraseBook), photo);
      },
      ended: vision.ended,
    };
  };
}
