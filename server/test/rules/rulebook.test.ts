import { LANGUAGES } from '@binocle/common';
import { expect, test } from 'vitest';
import { openBundledDatabase } from '../../database/open.ts';
import { watchRulebook } from '../../rules/rulebook.ts';
import { readRecipes } from '../support/recipes.ts';

const recipes = readRecipes('maintainer.md');

function languagesIndexedAgainAfter(heading) {
  const database = openBundledDatabase();
  const currentRulebook = watchRulebook(database);
  const lexiconOf = (language) => currentRulebook().textIndex.lexiconOf(language);
  const before = LANGUAGES.map(lexiconOf);
  database.exec(recipes.get(heading));
  return LANGUAGES.filter((language) => !before.includes(lexiconOf(language)));
}

test('an edit of a rule indexes no terms again', () => {
  expect(languagesIndexedAgainAfter('End a collection')).toEqual([]);
});

test('an edit of a term indexes its language alone again', () => {
  expect(languagesIndexedAgainAfter('Add a search term')).toEqual(['en']);
});
