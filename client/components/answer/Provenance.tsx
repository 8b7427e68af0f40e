import type { Answer } from '@binocle/common';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ControlIcon, Picture } from '../base/Icons.tsx';
import { Text } from '../base/Text.tsx';
import { LinkArea } from '../base/WebLink.tsx';

/** Whether the bin is confirmed locally or follows national rules, and where to check. */
export function Provenance({ bin, authority }: Pick<Answer, 'bin' | 'authority'>): ReactNode {
  const { t } = useTranslation();

  const line = (
    <View style={styles.line}>
      <Picture
        name={bin.confirmed ? 'shield-checkmark-outline' : 'globe-outline'}
        size={16}
        colour="inkSoft"
      />
      <View style={styles.words}>
        <Text variant="caption" colour="inkSoft">
          {t(bin.confirmed ? 'answer.confirmed' : 'answer.national')}
        </Text>
        {authority && (
          <Text variant="caption" colour="inkSoft" style={styles.authority}>
            {authority.name}
          </Text>
        )}
      </View>
      {authority && <ControlIcon name="external-link" size={16} colour="inkSoft" />}
    </View>
  );
  return authority ? <LinkArea url={authority.url}>{line}</LinkArea> : line;
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  words: { flex: 1, gap: 2 },
  authority: { textDecorationLine: 'underline' },
});
