import { expect, test } from 'vitest';
import { scorePhoto } from '../../identification/photo/scoring.ts';

const PHOTO = Float32Array.of(1);

const phrase = (itemKey, cosine, rank = 1) => ({ itemKey, rank, vector: Float32Array.of(cosine) });
const score = (...phrases) => Object.fromEntries(scorePhoto(PHOTO, phrases));

test('the item whose phrase is most like the photo is likeliest', () => {
  expect(score(phrase('jar', 0.15), phrase('mug', 0.1)).jar).toBeGreaterThan(0.95);
});

test('of two items that match alike, the commoner is likelier', () => {
  const { jar, vase } = score(phrase('jar', 0.1, 1), phrase('vase', 0.1, 4));
  expect(jar).toBeGreaterThan(2 * vase);
});

test("an item's phrases add up", () => {
  const { jar } = score(phrase('jar', 0.1), phrase('jar', 0.1), phrase('mug', 0.1));
  expect(jar).toBeCloseTo(2 / 3);
});

test('a thousand rare items that match a little worse do not outvote a common one', () => {
  const rare = Array.from({ length: 1000 }, (_, index) => phrase(`rare_${index}`, 0.12, 4));
  expect(score(phrase('jar', 0.15), ...rare).jar).toBeGreaterThan(0.6);
});
