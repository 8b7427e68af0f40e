import { expect, test } from 'vitest';
import { groupByLetter } from '../../src/guide/alphabet.ts';

const group = (names, language) =>
  groupByLetter(
    names.map((name) => ({ name })),
    language,
  ).map(({ letter, items }) => [letter, ...items.map(({ name }) => name)]);

const sort = (names, language) => group(names, language).flatMap(([, ...sorted]) => sorted);

test.each([
  ['en', ['apple', 'Tea towel', 'Teapot']],
  ['de', ['Apfel', 'Äste', 'Axt', 'Maßband', 'Matratze']],
  ['sv', ['Zink', 'Åra', 'Äpple', 'Ölburk']],
  ['fi', ['Vaippa', 'Wokkipannu', 'Ämpäri', 'Öljy']],
  ['da', ['Zink', 'Æble', 'Øldåse', 'Åre']],
  ['et', ['Sokk', 'Šampoon', 'Zombi', 'Žilett', 'Tass', 'Õun', 'Äratuskell', 'Ümbrik']],
  ['lt', ['Cukrus', 'Čekis', 'Įdėklas', 'Yla', 'Indas', 'Jogurtas', 'Žaislas']],
  ['lv', ['Ābols', 'Adata', 'Kurpes', 'Ķemme', 'Zeķes', 'Žurnāls']],
])('%s sorts by its own alphabet', (language, names) => {
  expect(sort(names.toReversed(), language)).toEqual(names);
});

test('a letter of the alphabet heads its own group', () => {
  expect(group(['Äpple', 'Aska'], 'sv')).toEqual([
    ['A', 'Aska'],
    ['Ä', 'Äpple'],
  ]);
});

test('a letter that the alphabet lacks is grouped under its plain form', () => {
  expect(group(['Öl', 'Obst'], 'de')).toEqual([['O', 'Obst', 'Öl']]);
});

test('an accent saved as a character of its own still makes one letter', () => {
  expect(group(['A\u0308pple'], 'sv')).toEqual([['Ä', 'A\u0308pple']]);
});

test('names that start with a digit come first, together', () => {
  expect(group(['Ash', '9 V battery', '3D print'], 'en')).toEqual([
    ['#', '3D print', '9 V battery'],
    ['A', 'Ash'],
  ]);
});
