import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { ControlIconName } from '../../constants/icons.ts';
import { MIN_TARGET, RADIUS, type ColourName } from '../../constants/theme.ts';
import { useIsLargeText } from '../../hooks/useIsLargeText.ts';
import { themedStyles } from '../../hooks/useTheme.ts';
import { ControlIcon } from './Icons.tsx';
import { Spinner } from './Spinner.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';

const INKS = {
  main: 'onAction',
  second: 'ink',
  quiet: 'action',
  danger: 'danger',
} satisfies Record<string, ColourName>;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  /** A screen has at most one main button. */
  variant?: keyof typeof INKS;
  icon?: ControlIconName;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'main',
  icon,
  isBusy,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const ink = INKS[variant];
  const picture = icon && !isLargeText && <ControlIcon name={icon} colour={ink} />;
  return (
    <Touchable
      aria-label={label}
      isBusy={isBusy}
      onPress={onPress}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy ? <Spinner colour={ink} /> : picture}
      <Text variant={variant === 'main' ? 'section' : 'row'} colour={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colours, shadows }) => ({
  button: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS.card,
  },
  main: { minHeight: 60, gap: 12, backgroundColor: colours.action, boxShadow: shadows.button },
  second: { backgroundColor: colours.card, borderWidth: 2, borderColor: colours.hairline },
  quiet: { minHeight: MIN_TARGET, minWidth: MIN_TARGET, paddingHorizontal: 0 },
  danger: { backgroundColor: colours.dangerWash },
  label: { flexShrink: 1, textAlign: 'center' },
}));
