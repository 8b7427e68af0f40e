import finnish from '../../locales/fi/map.json';
import { wordOpeningHours } from '../../utils/openingHours.ts';

const FINNISH = finnish.map.hours.notation;

test.each([
  ['24/7', 'Aina avoinna'],
  ['Mo-Fr 09:00-18:00; Su,PH off', 'ma–pe 09:00–18:00\nsu, pyhäpäivät suljettu'],
])('the notation "%s" is put into words', (hours, worded) => {
  expect(wordOpeningHours(hours, FINNISH)).toBe(worded);
});

test.each(['Mo, Di 9-17 Uhr', 'We are open daily', 'Apr-Oct Sa 08:00-12:00'])(
  '"%s" holds other words, and stays as it is',
  (hours) => {
    expect(wordOpeningHours(hours, FINNISH)).toBe(hours);
  },
);
