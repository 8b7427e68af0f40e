import { TEXT_MAX_LENGTH, TEXT_MIN_LENGTH } from './limits.ts';

export type DescriptionFault = 'too_short' | 'too_long' | 'repetitive';

// A longer run must come three times: "couscous" and "Bonbon" are real words.
const ONLY_REPEATS = /^(?:(.)\1+|(.{2,4})\2{2,})$/u;

/** Why a typed description cannot be identified, or null if it can. */
export function findDescriptionFault(text: string): DescriptionFault | null {
  const description = text.trim().normalize('NFC');
  const length = [...description].length;
  if (length < TEXT_MIN_LENGTH) return 'too_short';
  if (length > TEXT_MAX_LENGTH) return 'too_long';
  return ONLY_REPEATS.test(description.toLowerCase().replace(/\s/g, '')) ? 'repetitive' : null;
}
