import * as Haptics from 'expo-haptics';
import type { HapticKind } from '../types.ts';

const EFFECTS: Record<HapticKind, () => Promise<void>> = {
  shutter: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  choice: () => Haptics.selectionAsync(),
};

export function haptic(kind: HapticKind): void {
  EFFECTS[kind]().catch(() => {
    // A phone that cannot vibrate loses nothing: the screen says the same.
  });
}
