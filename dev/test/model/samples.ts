import { existsSync } from 'node:fs';
import path from 'node:path';
import { readLabels } from '../../evaluation/photos/labels.ts';

const samplesDir = process.env.SAMPLES_DIR ?? '';

export const formatsDir = path.join(samplesDir, 'photo-formats');
export const hasSamples = existsSync(path.join(samplesDir, 'photos', 'labels.csv'));
export const labels = hasSamples ? readLabels(path.join(samplesDir, 'photos')) : [];
