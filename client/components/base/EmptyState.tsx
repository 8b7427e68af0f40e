import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PictureName } from '../../constants/icons.ts';
import { GUTTER } from '../../constants/theme.ts';
import { FittedText } from './FittedText.tsx';
import { Picture } from './Icons.tsx';
import { Text } from './Text.tsx';

type Props = {
  picture: PictureName;
  title?: string;
  text: string;
  /** The button that fixes it. */
  children?: ReactNode;
};

export function EmptyState({ picture, title, text, children }: Props): ReactNode {
  return (
    <View style={styles.frame}>
      <View style={styles.message}>
        <Picture name={picture} size={56} colour="inkSoft" />
        {title ? (
          <FittedText
            role="heading"
            variant="section"
            growsFully
            inset={2 * GUTTER}
            style={styles.centred}
          >
            {title}
          </FittedText>
        ) : null}
        <Text colour="inkSoft" style={styles.centred}>
          {text}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, justifyContent: 'center', gap: 12, paddingTop: 16, paddingBottom: 8 },
  message: { alignItems: 'center', gap: 8, paddingBottom: 12 },
  centred: { alignSelf: 'stretch', textAlign: 'center' },
});
