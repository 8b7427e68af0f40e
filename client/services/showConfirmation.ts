import Toast from 'react-native-toast-message';

/** A toast only confirms. An error stays on the screen, beside its cause. */
export function showConfirmation(text: string): void {
  Toast.show({ type: 'success', text1: text });
}
