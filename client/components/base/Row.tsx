import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ControlIconName } from '../../constants/icons.ts';
import type { ColourName } from '../../constants/theme.ts';
import { ControlIcon } from './Icons.tsx';
import { Caption, Text } from './Text.tsx';
import { Touchable, type TouchableProps } from './Touchable.tsx';

export type RowProps = Omit<TouchableProps, 'children'> & {
  title: string;
  titleColour?: ColourName;
  caption?: string | null;
  leading?: ReactNode;
  endIcon?: ControlIconName | null;
  /** Shown under the title. */
  children?: ReactNode;
};

export function Row({
  title,
  titleColour,
  caption,
  leading,
  endIcon = 'chevron-right',
  children,
  style,
  ...props
}: RowProps): ReactNode {
  return (
    <Touchable style={[styles.row, style]} {...props}>
      {leading}
      <View style={styles.words}>
        <Text variant="row" colour={titleColour}>
          {title}
        </Text>
        <Caption text={caption} />
        {children}
      </View>
      {endIcon && <ControlIcon name={endIcon} colour={titleColour ?? 'inkSoft'} />}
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
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  words: { flex: 1 },
});
