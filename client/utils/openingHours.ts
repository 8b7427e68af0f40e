const WORD = /24\/7|\p{L}+/gu;

/** Words OpenStreetMap's common notation, a rule to a line. Any other text stays as it is. */
export function wordOpeningHours(hours: string, notation: Record<string, string>): string {
  if (hours.match(WORD)?.some((word) => !Object.hasOwn(notation, word))) return hours;

  return hours
    .replaceAll('-', '–')
    .replace(/,\s*/g, ', ')
    .replace(/;\s*/g, '\n')
    .replace(WORD, (word) => notation[word] ?? word)
    .trim();
}
