import { expect, test } from 'vitest';
import { findDescriptionFault } from '../src/index.ts';

test.each([
  [' x ', 'too_short'],
  ['jam jar'.padEnd(121, ' and lids'), 'too_long'],
  ['aa', 'repetitive'],
  ['A a A a', 'repetitive'],
  ['asdasdasd', 'repetitive'],
  ['????', 'repetitive'],
])('"%s" is %s', (text, fault) => {
  expect(findDescriptionFault(text)).toBe(fault);
});

test.each(['CD', 'couscous', 'Bonbon', 'AAA battery', 'jam jar'.padEnd(120, ' and lids')])(
  '"%s" is accepted',
  (text) => {
    expect(findDescriptionFault(text)).toBeNull();
  },
);
