import type { Answer } from '@binocle/common';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Picture } from '../base/Icons.tsx';
import { Caption } from '../base/Text.tsx';
import { WebLink } from '../base/WebLink.tsx';

/** Whether the bin is confirmed locally or follows national rules, and where to check. */
export function Provenance({ bin, authority }: Pick<Answer, 'bin' | 'authority'>): ReactNode {
  const { t } = useTranslation();
  const text = t(bin.confirmed ? 'answer.confirmed' : 'answer.national');

  return (
    <View style={styles.line}>
      <Picture
        name={bin.confirmed ? 'shield-checkmark-outline' : 'globe-outline'}
        size={20}
        colour="inkSoft"
      />
      <View style={styles.words}>
        {authority ? (
          <WebLink caption={text} label={authority.name} url={authority.url} />
        ) : (
          <Caption text={text} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 12, paddingHorizontal: 16 },
  words: { flex: 1 },
});
