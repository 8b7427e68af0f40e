import { useWindowDimensions } from 'react-native';

const LARGE_TEXT_SCALE = 1.5;

/** Whether the user's text is so large that words need the room which icons take. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_TEXT_SCALE;
}
