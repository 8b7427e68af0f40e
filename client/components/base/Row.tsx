import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ControlIconName } from '../../constants/icons.ts';
import { GUTTER, type ColourName } from '../../constants/theme.ts';
import { useIsLargeText } from '../../hooks/useIsLargeText.ts';
import { FittedText } from './FittedText.tsx';
import { ControlIcon } from './Icons.tsx';
import { Caption, Text } from './Text.tsx';
import { Touchable, type TouchableProps } from './Touchable.tsx';

const PADDING = 16;

export type RowProps = Omit<TouchableProps, 'children'> & {
  title: string;
  titleColour?: ColourName;
  caption?: string | null;
  /** A picture. Like the chevron, it gives way to large text. */
  leading?: ReactNode;
  endIcon?: ControlIconName | null;
  /** Shown last, across the whole row. */
  footnote?: string | null;
  /** Shown under the title. */
  children?: ReactNode;
};

export function Row({
  title,
  titleColour,
  caption,
  leading,
  endIcon = 'chevron-right',
  footnote,
  children,
  style,
  ...props
}: RowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const icon = isLargeText && endIcon === 'chevron-right' ? null : endIcon;

  return (
    <Touchable style={[styles.row, style]} {...props}>
      <View style={styles.line}>
        {!isLargeText && leading}
        <View style={styles.words}>
          <FittedText variant="row" colour={titleColour} growsFully inset={2 * (GUTTER + PADDING)}>
            {title}
          </FittedText>
          <Caption text={caption} />
          {children}
        </View>
        {icon && <ControlIcon name={icon} colour={titleColour ?? 'inkSoft'} />}
      </View>
      {footnote ? (
        <Text variant="caption" colour="inkSoft">
          {footnote}
        </Text>
      ) : null}
    </Touchable>
  );
}

/** One of several rows, of which the chosen one is ticked. */
export function ChoiceRow({ isChosen, ...props }: RowProps & { isChosen: boolean }): ReactNode {
  return (
    <Row
      role="radio"
      aria-checked={isChosen}
      titleColour={isChosen ? 'action' : 'ink'}
      endIcon={isChosen ? 'check' : null}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: PADDING,
    paddingVertical: 12,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1 },
});
