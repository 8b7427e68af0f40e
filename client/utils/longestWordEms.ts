/** An average letter of Inter's heavy weights, with a little to spare. */
const LETTER_EMS = 0.6;

/** About how wide a line must be to break no word of the text, in multiples of the font size. */
export function longestWordEms(text: string): number {
  return LETTER_EMS * Math.max(...text.split(/[\s-]/).map((word) => word.length));
}
