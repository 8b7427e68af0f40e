import {
  chooseItem,
  findRule,
  LANGUAGES,
  matchText,
  SUBSTANCES,
  SURE_CONFIDENCE,
} from '@binocle/common';
import { describe, expect, test } from 'vitest';
import { rulebook, ruleSetOf } from '../support/bundledRules.ts';

const { items, kinds, names, sentences } = rulebook.vocabulary;
const kindOf = new Map(items.map(({ itemKey, kindId }) => [itemKey, kindId]));
const unknownItems = (itemKeys) => itemKeys.filter((itemKey) => !kindOf.has(itemKey));

test('there are at least 800 items', () => {
  expect(items.length).toBeGreaterThanOrEqual(800);
});

test('every kind has an item', () => {
  expect(new Set(kindOf.values())).toEqual(new Set(kinds.map(({ id }) => id)));
});

test('every state leads to an item', () => {
  expect(
    unknownItems([...items, ...kinds].flatMap(({ states = {} }) => Object.values(states))),
  ).toEqual([]);
});

test("the matcher's last resorts are items", () => {
  expect(unknownItems([...SUBSTANCES, 'electrical'].map((what) => `other_${what}`))).toEqual([]);
});

describe.each(LANGUAGES)('language %s:', (language) => {
  const claims = [...names[language]].flatMap(([itemKey, { name, terms }]) =>
    [name, ...terms].map((term) => ({
      itemKey,
      spelling: term.toLowerCase().replace(/[ -]/g, ''),
    })),
  );

  test('every item has a name', () => {
    expect([...kindOf.keys()].filter((itemKey) => !names[language].has(itemKey))).toEqual([]);
  });

  test('there are at least 2,500 terms', () => {
    expect(new Set(claims.map(({ spelling }) => spelling)).size).toBeGreaterThanOrEqual(2500);
  });

  test('no term is claimed by items of different kinds', () => {
    const lastClaimant = new Map(claims.map(({ spelling, itemKey }) => [spelling, itemKey]));
    const clashes = claims
      .filter(
        ({ spelling, itemKey }) => kindOf.get(itemKey) !== kindOf.get(lastClaimant.get(spelling)),
      )
      .map(({ spelling, itemKey }) => `${spelling}: ${itemKey}, ${lastClaimant.get(spelling)}`);
    expect(clashes).toEqual([]);
  });

  test("an item's name is a sure answer of that item", () => {
    const ruleSet = { ...ruleSetOf('DK-0751', language), regionLanguage: language };
    const misread = ruleSet.itemRules.filter((rule) => {
      const { itemKey, confidence } = chooseItem(
        matchText(rule.name, rulebook.textIndex, ruleSet),
        ruleSet,
      );
      return findRule(ruleSet, itemKey) !== rule || confidence < SURE_CONFIDENCE;
    });
    expect(misread.map(({ itemKey, name }) => `${itemKey}: ${name}`)).toEqual([]);
  });

  test('it has the same sentences as English', () => {
    expect([...sentences[language].keys()].sort()).toEqual([...sentences.en.keys()].sort());
  });
});
