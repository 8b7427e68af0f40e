import { hasSamples } from './samples.ts';

export function setup() {
  if (hasSamples) return;
  console.warn(
    'The sample photos are absent, so the checks on them are skipped. Set SAMPLES_DIR to the folder that holds photos/ and photo-formats/.',
  );
}
