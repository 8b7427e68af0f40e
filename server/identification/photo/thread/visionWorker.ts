import { workerData } from 'node:worker_threads';
import { openSafetensors } from '../network/safetensors.ts';
import { loadNetwork } from '../network/session.ts';
import { describeVisionNetwork, PHOTO_SIZE_PX } from '../network/visionNetwork.ts';
import { answerRequests } from './thread.ts';

export type VisionSettings = { weightsFile: string; threads: number };

const { weightsFile, threads }: VisionSettings = workerData.settings;
const run = await loadNetwork(describeVisionNetwork(openSafetensors(weightsFile)), threads);

await answerRequests((pixels: Uint8Array) =>
  run(new Float32Array(pixels), [1, PHOTO_SIZE_PX, PHOTO_SIZE_PX, 3]),
);
