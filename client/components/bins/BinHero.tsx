import type { Answer } from '@binocle/common';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CATEGORY_PICTURES, type PictureName } from '../../constants/icons.ts';
import { GUTTER, RADIUS } from '../../constants/theme.ts';
import { useBinColours } from '../../hooks/useBinColours.ts';
import { FittedText } from '../base/FittedText.tsx';

const PADDING = 24;
const INSET = 2 * (GUTTER + PADDING);
const ICON_SIZE = 36;

export function BinHero({
  bin,
  categoryId,
  regionName,
}: Pick<Answer, 'bin' | 'categoryId' | 'regionName'>): ReactNode {
  const { t } = useTranslation();
  const { fill, ink } = useBinColours(bin.colourHex);

  return (
    <View accessible style={[styles.hero, fill]}>
      <View style={styles.line}>
        <FittedText variant="row" inset={INSET + ICON_SIZE} style={[styles.words, { color: ink }]}>
          {t(`category.${categoryId}`)}
        </FittedText>
        <Ionicons aria-hidden name={CATEGORY_PICTURES[categoryId]} size={ICON_SIZE} color={ink} />
      </View>
      <FittedText variant="display" inset={INSET} style={[styles.name, { color: ink }]}>
        {bin.localName}
      </FittedText>
      {bin.requiresDropoff ? (
        <Fact picture="walk-outline" text={t('answer.brought')} ink={ink} />
      ) : (
        <Fact picture="home-outline" text={t('answer.collected')} ink={ink} />
      )}
      <Fact picture="location-outline" text={regionName} ink={ink} />
    </View>
  );
}

function Fact({
  picture,
  text,
  ink,
}: {
  picture: PictureName;
  text: string;
  ink: string;
}): ReactNode {
  return (
    <View style={styles.line}>
      <Ionicons aria-hidden name={picture} size={16} color={ink} />
      <FittedText variant="label" inset={INSET + ICON_SIZE} style={[styles.words, { color: ink }]}>
        {text}
      </FittedText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 4, padding: PADDING, paddingTop: 20, borderRadius: RADIUS.hero },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  words: { flex: 1 },
  name: { marginBottom: 12 },
});
