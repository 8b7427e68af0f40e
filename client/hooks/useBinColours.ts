import type { ViewStyle } from 'react-native';
import { inkOn } from '../utils/contrast.ts';
import { useTheme } from './useTheme.ts';

/** The real bin's colour in both themes, ringed so that black shows on dark and white on light. */
export function useBinColours(colourHex: string | null): { fill: ViewStyle; ink: string } {
  const { colours } = useTheme();
  return {
    fill: {
      backgroundColor: colourHex ?? colours.well,
      borderColor: colours.outline,
      borderWidth: 1,
    },
    ink: colourHex ? inkOn(colourHex) : colours.ink,
  };
}
