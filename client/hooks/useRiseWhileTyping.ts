import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, type RefObject } from 'react';
import { Keyboard, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/**
 * Scrolls a field to the top of its page while the keyboard is up, so that what stands under it
 * stays in view. Returns the `onLayout` of the scroller's child that holds the field.
 */
export function useRiseWhileTyping(
  scroller: RefObject<ScrollView | null>,
): (event: LayoutChangeEvent) => void {
  const top = useRef(0);
  const animated = !useReducedMotion();
  const rise = useCallback(
    () => scroller.current?.scrollTo({ y: top.current, animated }),
    [scroller, animated],
  );

  useFocusEffect(
    useCallback(() => {
      const subscription = Keyboard.addListener('keyboardDidShow', rise);
      return () => subscription.remove();
    }, [rise]),
  );

  return ({ nativeEvent }) => {
    top.current = nativeEvent.layout.y;
    if (Keyboard.isVisible()) rise();
  };
}
