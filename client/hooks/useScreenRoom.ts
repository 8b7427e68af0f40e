import { useWindowDimensions } from 'react-native';

type ScreenRoom = 'cramped' | 'short' | 'tall';

/** How much fits down the screen at the user's text size. Only large text is "cramped". */
export function useScreenRoom(): ScreenRoom {
  const { height, fontScale } = useWindowDimensions();
  const room = height / fontScale;
  if (room >= 760) return 'tall';
  if (room >= 520) return 'short';
  return 'cramped';
}
