import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PictureName } from '../../constants/icons.ts';
import { RADIUS, type Hue } from '../../constants/theme.ts';
import { useAnnouncement } from '../../hooks/useAnnouncement.ts';
import { useTheme } from '../../hooks/useTheme.ts';
import { Picture } from './Icons.tsx';
import { Text } from './Text.tsx';

type Words = { title?: string; text: string };

export function Notice({
  hue,
  picture,
  title,
  text,
}: Words & { hue: Hue; picture: PictureName }): ReactNode {
  const backgroundColor = useTheme().colours[`${hue}Wash`];
  return (
    <View accessible style={[styles.notice, { backgroundColor }]}>
      <Picture name={picture} size={20} colour={hue} />
      <View style={styles.words}>
        {title ? (
          <Text variant="label" colour={hue}>
            {title}
          </Text>
        ) : null}
        <Text variant="note">{text}</Text>
      </View>
    </View>
  );
}

/** Says that what the user just did has failed. */
export function ErrorNotice(words: Words): ReactNode {
  useAnnouncement(words.text);
  return <Notice hue="danger" picture="alert-circle-outline" {...words} />;
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 12, padding: 16, borderRadius: RADIUS.field },
  words: { flex: 1, gap: 2 },
});
