import { createI18n } from '../locales/i18n.ts';
import { STRINGS } from '../locales/resources.ts';

const PLURAL_ENDING = /_(one|other)$/;

function flatten(strings, prefix = '') {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

const placeholdersOf = (text) => (text.match(/{{.*?}}/g) ?? []).sort();

/** English's keys and placeholders, with each plural in the forms that this language has. */
function requiredIn(language) {
  const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
  return flatten(STRINGS.en).flatMap(([key, text]) => {
    const isPlural = text.includes('{{count');
    const keys = isPlural ? forms.map((form) => key.replace(PLURAL_ENDING, `_${form}`)) : [key];
    return keys.map((requiredKey) => [requiredKey, placeholdersOf(text)]);
  });
}

describe.each(Object.keys(STRINGS))('%s', (language) => {
  const strings = flatten(STRINGS[language]);

  test('has the keys and placeholders of English, with its own plural forms', () => {
    const found = strings.map(([key, text]) => [key, placeholdersOf(text)]);

    expect(Object.fromEntries(found)).toEqual(Object.fromEntries(requiredIn(language)));
  });

  test('has no empty string', () => {
    expect(strings.filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

test.each([
  [21, 'one'],
  [2, 'few'],
  [11, 'other'],
])('Lithuanian counts %i with the form "%s" on an engine without plural rules', (count, form) => {
  const i18n = createI18n('lt');
  i18n.addResources('lt', 'plurals', { form_one: 'one', form_few: 'few', form_other: 'other' });

  expect(i18n.t('plurals:form', { count })).toBe(form);
});

test('a count is written in the number format of its language', () => {
  expect(createI18n('de').t('guide.itemCount', { count: 1179 })).toMatch(/^1\.179 /);
});
