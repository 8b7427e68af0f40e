import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Caption, Text } from './Text.tsx';

type Props = { title?: string; caption?: string; action?: ReactNode; children: ReactNode };

/** Parts that belong together, under a heading if they need one. */
export function Section({ title, caption, action, children }: Props): ReactNode {
  return (
    <View style={styles.section}>
      {title ? (
        <View style={styles.heading}>
          <View style={styles.words}>
            <Text role="heading" variant="section">
              {title}
            </Text>
            <Caption text={caption} />
          </View>
          {action}
        </View>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 12 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  words: { flexShrink: 1, gap: 2 },
});
