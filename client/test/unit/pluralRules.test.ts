import '../../locales/i18n.ts';

test.each([
  ['lt', 1179, 'few'],
  ['lt', 1181, 'one'],
  ['lv', 1000, 'zero'],
])('in %s, a count as large as %i takes the form "%s"', (language, count, form) => {
  expect(new Intl.PluralRules(language).select(count)).toBe(form);
});
