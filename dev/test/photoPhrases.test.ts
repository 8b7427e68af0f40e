import { NO_ITEM } from '@binocle/common';
import { expect, test } from 'vitest';
import { readPhraseBook } from '../../server/identification/photo/phraseBook.ts';
import { decodeVectors, encodeVectors } from '../../server/identification/photo/phraseVectors.ts';
import { scorePhoto } from '../../server/identification/photo/scoring.ts';
import { dot } from '../../server/identification/photo/vectors.ts';
import { loadBundledRulebook } from '../support/bundledRulebook.ts';
import pytorch from './fixtures/pytorch-vectors.json';

const { items, kinds } = loadBundledRulebook().vocabulary;
const keysWithPhrases = () => new Set(readPhraseBook().map(({ itemKey }) => itemKey));

test('every phrase has a vector', () => {
  expect(readPhraseBook).not.toThrow();
});

test('every key with phrases is an item, or no item', () => {
  const strangers = [...keysWithPhrases()].filter(
    (key) => !items.some(({ itemKey }) => itemKey === key),
  );
  expect(strangers).toEqual([NO_ITEM]);
});

test('every kind has phrases, but for states that a photo does not settle', () => {
  const keys = keysWithPhrases();
  const shown = items.filter(({ itemKey }) => keys.has(itemKey)).map(({ kindId }) => kindId);
  const unshown = kinds.map(({ id }) => id).filter((id) => !shown.includes(id));
  expect(unshown.sort()).toEqual(['soiled_packaging', 'worn_accessory']);
});

test("a committed vector is PyTorch's for the same caption", () => {
  const cosines = readPhraseBook().map(({ vector }) => dot(vector, pytorch.captionVector));
  expect(Math.max(...cosines)).toBeGreaterThan(0.999);
});

test("PyTorch's vector for a drawn jar is read as a jar", () => {
  const chances = scorePhoto(pytorch.photoVector, readPhraseBook());
  expect(chances.get('glass_jar') + chances.get('jam_jar')).toBeGreaterThan(0.5);
});

test('a phrase that was edited has no vector', () => {
  const findVector = decodeVectors(encodeVectors(new Map([['a jar', pytorch.captionVector]])));
  expect(findVector('a jar')).toBeDefined();
  expect(findVector('a glass jar')).toBeUndefined();
});
