const WEEKDAYS = ['Su', 'Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa'];
const WORD = /24\/7|\p{L}+/gu;

type Words = { weekdaysFromSunday: string[]; always: string; closed: string; holidays: string };

/** Words OpenStreetMap's common notation, a rule to a line. Any other text stays as it is. */
export function wordOpeningHours(hours: string, words: Words): string {
  const translations = new Map([
    ...WEEKDAYS.map((code, day) => [code, words.weekdaysFromSunday[day]] as const),
    ['24/7', words.always],
    ['off', words.closed],
    ['PH', words.holidays],
  ]);
  if (hours.match(WORD)?.some((word) => !translations.has(word))) return hours;

  return hours
    .replaceAll('-', '–')
    .replace(/,\s*/g, ', ')
    .replace(/;\s*/g, '\n')
    .replace(WORD, (word) => translations.get(word) ?? word)
    .trim();
}
