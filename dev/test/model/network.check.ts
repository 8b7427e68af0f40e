import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { openSafetensors } from '../../../server/identification/photo/network/safetensors.ts';
import { loadNetwork } from '../../../server/identification/photo/network/session.ts';
import { describeVisionNetwork } from '../../../server/identification/photo/network/visionNetwork.ts';
import { dot } from '../../../server/identification/photo/vectors.ts';
import { createProgressBar } from '../../../server/identification/photo/weights/progressBar.ts';
import { obtainVisionWeights } from '../../../server/identification/photo/weights/visionWeights.ts';
import { decodePhoto } from '../../../server/photos/decodePhoto.ts';
import { readSettings } from '../../../server/settings.ts';
import pytorch from '../fixtures/pytorch-vectors.json';

const weightsFile = await obtainVisionWeights({
  ...readSettings(process.env),
  progress: createProgressBar(),
  signal: new AbortController().signal,
});

test("the int8 network gives PyTorch's vector for a picture", async () => {
  const run = await loadNetwork(describeVisionNetwork(openSafetensors(weightsFile)), 1);
  const picture = readFileSync(new URL('../fixtures/drawn-jar.png', import.meta.url));
  const { pixels, sizePx } = await decodePhoto(picture);

  const vector = await run(new Float32Array(pixels), [1, sizePx, sizePx, 3]);

  expect(dot(vector, pytorch.photoVector)).toBeGreaterThan(0.985);
});
