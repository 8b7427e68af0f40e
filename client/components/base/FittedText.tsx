import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { TYPE, type TypeVariant } from '../../constants/theme.ts';
import { useFittingFontSize } from '../../hooks/useFittingFontSize.ts';
import { Text, type TextProps } from './Text.tsx';

const SMALLEST_SIZE = 16;
/** Like the systems' own titles, a heading grows less than body text, or it would fill the page. */
const MAX_GROWTH = 1.35;

type Props = TextProps & {
  variant: TypeVariant;
  inset: number;
  /** For a small heading, which the text under it would otherwise outgrow. */
  growsFully?: boolean;
  children: string;
};

/** A heading that shrinks until its longest word fits, so "Wertstoffsammelstelle" stays whole. */
export function FittedText({ inset, growsFully, style, ...props }: Props): ReactNode {
  const { fontSize, lineHeight, letterSpacing } = TYPE[props.variant];
  const { fontScale } = useWindowDimensions();
  const restraint = growsFully ? 1 : Math.min(1, MAX_GROWTH / fontScale);
  const fitting = Math.max(useFittingFontSize(props.children, inset), SMALLEST_SIZE / fontScale);

  const scale = Math.min(restraint, fitting / fontSize);
  const size = {
    fontSize: fontSize * scale,
    lineHeight: Math.ceil(lineHeight * scale),
    letterSpacing: letterSpacing * scale,
  };
  return <Text style={[size, style]} {...props} />;
}
