import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeProps } from 'react-native';
import { TYPE, type ColourName, type TypeVariant } from '../../constants/theme.ts';
import { useTheme } from '../../hooks/useTheme.ts';

export type TextProps = NativeProps & { variant?: TypeVariant; colour?: ColourName };

export function Text({ variant = 'body', colour = 'ink', style, ...props }: TextProps): ReactNode {
  const color = useTheme().colours[colour];
  return <NativeText style={[TYPE[variant], { color, minWidth: 0 }, style]} {...props} />;
}

/** A quiet line beside a title, or nothing. */
export function Caption({ text }: { text: string | null | undefined }): ReactNode {
  if (!text) return null;
  return (
    <Text variant="note" colour="inkSoft">
      {text}
    </Text>
  );
}
