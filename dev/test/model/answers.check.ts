import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { findRule, NO_ITEM, SURE_CONFIDENCE } from '@binocle/common';
import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';
import { residentMegabytes } from '../../benchmarks/memory.ts';
import { everyNth } from '../../evaluation/photos/labels.ts';
import { collectResults } from '../../evaluation/photos/results.ts';
import { summarise } from '../../evaluation/photos/tables.ts';
import { percent } from '../../evaluation/scoring.ts';
import { identifyPhoto, postPhoto, startPhotoServer } from '../../support/photoServer.ts';
import { formatsDir, hasSamples, labels } from './samples.ts';

const VILNIUS = 'LT-13';
const DRAWN_JAR = readFileSync(new URL('../fixtures/drawn-jar.png', import.meta.url));

const server = await startPhotoServer();
afterAll(server.stop);

async function identifyFiles(files) {
  const answers = [];
  for (const file of files) answers.push(await identifyPhoto(server, readFileSync(file), VILNIUS));
  return answers;
}

const frame = (background, noise) =>
  sharp({ create: { width: 768, height: 1024, channels: 3, background, noise } });

test('a drawn jar is a jar', async () => {
  expect((await identifyPhoto(server, DRAWN_JAR, VILNIUS)).itemKey).toMatch(/^(glass|jam)_jar$/);
});

test.each([
  ['black', frame('black')],
  ['white', frame('white')],
  ['plain brown', frame('#a67c52')],
  ['dark and grainy', frame('black', { type: 'gaussian', mean: 20, sigma: 20 })],
  ['badly blurred', sharp(DRAWN_JAR).resize(1024).blur(14)],
])('a %s frame gets no confident bin', async (_, image) => {
  const { confidence } = await identifyPhoto(server, await image.jpeg().toBuffer(), VILNIUS);
  expect(confidence).toBeLessThan(SURE_CONFIDENCE);
});

describe.skipIf(!hasSamples)('on the sample photos', () => {
  const formatFiles = (pattern) =>
    readdirSync(formatsDir)
      .filter((name) => pattern.test(name))
      .map((name) => path.join(formatsDir, name));

  test("85% of glass jars get Vilnius's glass bin, with a reason and a tip", async () => {
    const ruleSet = await (await server.call(`/rulesets/${VILNIUS}`)).json();
    const jars = labels.filter(({ item }) => item === 'glass jar');

    const answers = await identifyFiles(jars.map(({ file }) => file));

    const rules = answers.map(({ itemKey }) => findRule(ruleSet, itemKey));
    const isExplainedGlass = (rule) => rule?.categoryId === 'glass' && rule.reason && rule.tips[0];
    expect(percent(rules, isExplainedGlass)).toBeGreaterThanOrEqual(85);
  });

  test('a landscape is no item', async () => {
    expect(await identifyFiles(formatFiles(/^gps_exif/))).toMatchObject([{ itemKey: NO_ITEM }]);
  });

  test('every JPEG, PNG and WebP file is identified', async () => {
    expect(await identifyFiles(formatFiles(/\.(jpg|png|webp)$/))).toHaveLength(18);
  });

  test('the eight orientations get the same answer', async () => {
    const answers = await identifyFiles(formatFiles(/^orientation/));
    expect(answers).toEqual(Array(8).fill(answers[0]));
  });

  test('HEIC is refused by name', async () => {
    const send = async (file) => (await postPhoto(server, readFileSync(file), VILNIUS)).json();
    const refusal = {
      error: { code: 'photo_format_unsupported', message: expect.stringContaining('HEIC') },
    };
    expect(await Promise.all(formatFiles(/\.hei[cf]$/).map(send))).toEqual(Array(3).fill(refusal));
  });

  // On about 400 photos chance moves a share by a point, so the floor lies under the full figures.
  test('every sixth photo holds the accuracy floor', async () => {
    const summary = summarise(await collectResults(server, everyNth(labels, 6)));
    console.table(summary);

    expect(summary.rightBin).toBeGreaterThanOrEqual(94);
    expect(summary.confidentlyWrong).toBeLessThanOrEqual(3.5);
    expect(summary.rightName).toBeGreaterThanOrEqual(85);
    expect(summary.nonWasteRefused).toBeGreaterThanOrEqual(90);
    expect(summary.dangerous).toBe(0);
  });
});

test('the server stays under 1 GB', () => {
  expect(residentMegabytes(server.pid)).toBeLessThan(1000);
});
