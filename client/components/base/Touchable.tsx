import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  /** Gets no event, so that a function with optional parameters can be passed as it is. */
  onPress: () => void;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** Everything that can be tapped is built on this, so that it shows the press. */
export function Touchable({
  onPress,
  isBusy,
  disabled,
  style,
  ...props
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
