import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { MAX_PAGE_WIDTH, TYPE, type TypeVariant } from '../../constants/theme.ts';
import { longestWordEms } from '../../utils/longestWordEms.ts';
import { Text, type TextProps } from './Text.tsx';

const SMALLEST_SIZE = 16;

type Props = TextProps & {
  variant: TypeVariant;
  /** The page's width that the text cannot use: gutters, padding and neighbours. */
  inset: number;
  children: string;
};

/** A heading that shrinks until its longest word fits a line, so "Wertstoffsammelstelle" stays whole. */
export function FittedText({ inset, style, ...props }: Props): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const { fontSize, lineHeight, letterSpacing } = TYPE[props.variant];

  const fittingSize = (Math.min(width, MAX_PAGE_WIDTH) - inset) / longestWordEms(props.children);
  const scale = Math.min(1, Math.max(fittingSize, SMALLEST_SIZE) / (fontSize * fontScale));
  const size = {
    fontSize: fontSize * scale,
    lineHeight: Math.ceil(lineHeight * scale),
    letterSpacing: letterSpacing * scale,
  };

  return <Text style={[size, style]} {...props} />;
}
