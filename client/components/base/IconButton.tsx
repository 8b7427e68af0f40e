import type { ReactNode } from 'react';
import type { ControlIconName } from '../../constants/icons.ts';
import { MIN_TARGET, RADIUS, type ColourName } from '../../constants/theme.ts';
import { themedStyles } from '../../hooks/useTheme.ts';
import { ControlIcon } from './Icons.tsx';
import { Spinner } from './Spinner.tsx';
import { Touchable } from './Touchable.tsx';

const INKS = {
  bordered: 'ink',
  filled: 'onAction',
  bare: 'inkSoft',
  overCamera: 'onScrim',
} satisfies Record<string, ColourName>;

type Props = {
  icon: ControlIconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof INKS;
  isBusy?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'bordered',
  isBusy,
}: Props): ReactNode {
  const styles = useStyles();
  const ink = INKS[variant];
  return (
    <Touchable
      aria-label={label}
      isBusy={isBusy}
      onPress={onPress}
      style={[styles.button, styles[variant]]}
    >
      {isBusy ? <Spinner colour={ink} /> : <ControlIcon name={icon} size={22} colour={ink} />}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  button: {
    width: MIN_TARGET,
    height: MIN_TARGET,
    borderRadius: RADIUS.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  bordered: { backgroundColor: colours.card, borderWidth: 1, borderColor: colours.hairline },
  filled: { backgroundColor: colours.action },
  bare: {},
  overCamera: { backgroundColor: colours.scrim },
}));
