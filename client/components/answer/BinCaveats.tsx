import type { Answer } from '@binocle/common';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../base/Card.tsx';
import { ControlIcon, Picture } from '../base/Icons.tsx';
import { Text } from '../base/Text.tsx';
import { BinBadge } from '../bins/BinBadge.tsx';

/** The bin's note, and the cases in which the item goes elsewhere. */
export function BinCaveats({ bin, exceptions }: Pick<Answer, 'bin' | 'exceptions'>): ReactNode {
  const { t } = useTranslation();
  if (!bin.note && exceptions.length === 0) return null;

  return (
    <RowGroup>
      {bin.note ? (
        <View style={styles.note}>
          <Picture name="information-circle-outline" size={20} colour="info" />
          <Text variant="note" style={styles.shrinking}>
            {bin.note}
          </Text>
        </View>
      ) : null}
      {exceptions.map(({ when, categoryId, bin: otherBin }) => (
        <View
          key={when}
          accessible
          aria-label={t('answer.exception', { condition: when, bin: otherBin.localName })}
          style={styles.exception}
        >
          <Text variant="label" style={styles.shrinking}>
            {when}
          </Text>
          <View style={styles.destination}>
            <ControlIcon name="arrow-right" size={16} colour="inkSoft" />
            <BinBadge bin={{ ...otherBin, categoryId }} />
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: 12, paddingHorizontal: 16, paddingVertical: 12 },
  exception: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  destination: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 8 },
  shrinking: { flexShrink: 1 },
});
