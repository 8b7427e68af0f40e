import { useWindowDimensions } from 'react-native';
import { MAX_PAGE_WIDTH } from '../constants/theme.ts';

/** An average letter of Inter's heavy weights, with a little to spare. */
const LETTER_EMS = 0.6;
const WIDE_LETTER_EMS = 0.95;

const emsOf = (word: string): number =>
  [...word].reduce(
    (sum, letter) => sum + (/[mwæ]/i.test(letter) ? WIDE_LETTER_EMS : LETTER_EMS),
    0,
  );

/**
 * About the largest font size at which no word of the text breaks, given the user's text size.
 * `inset` is the page's width that the text cannot use: gutters, padding and neighbours.
 */
export function useFittingFontSize(text: string, inset: number): number {
  const { width, fontScale } = useWindowDimensions();
  const widestEms = Math.max(...text.split(/[\s-]/).map(emsOf));
  return (Math.min(width, MAX_PAGE_WIDTH) - inset) / (widestEms * fontScale);
}
