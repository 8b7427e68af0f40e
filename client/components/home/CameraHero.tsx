import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GUTTER, RADIUS, TYPE } from '../../constants/theme.ts';
import { useFittingFontSize } from '../../hooks/useFittingFontSize.ts';
import { themedStyles } from '../../hooks/useTheme.ts';
import { FittedText } from '../base/FittedText.tsx';
import { Picture } from '../base/Icons.tsx';
import { Touchable } from '../base/Touchable.tsx';

const PADDING = 24;
const LENS_SIZE = 80;
const GAP = 12;
const INSET = 2 * (GUTTER + PADDING);
const INSET_BESIDE_LENS = INSET + LENS_SIZE + GAP;

/** A long word, such as "Fotografuoti", goes under the lens and so stays large. */
export function CameraHero({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('common.takePhoto');
  const fitsBesideLens = useFittingFontSize(label, INSET_BESIDE_LENS) >= TYPE.headline.fontSize;

  const headline = (
    <FittedText
      variant="display"
      colour="onBrand"
      inset={fitsBesideLens ? INSET_BESIDE_LENS : INSET}
    >
      {label}
    </FittedText>
  );

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.hero}>
      <View style={styles.line}>
        <View style={[styles.words, !fitsBesideLens && styles.low]}>
          <FittedText variant="row" colour="onBrand" inset={INSET_BESIDE_LENS}>
            {t('home.question')}
          </FittedText>
          {fitsBesideLens && headline}
        </View>
        <View style={styles.lens}>
          <Picture name="camera" size={36} colour="brand" />
        </View>
      </View>
      {!fitsBesideLens && headline}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colours, shadows }) => ({
  hero: {
    minHeight: 160,
    justifyContent: 'center',
    gap: 4,
    padding: PADDING,
    borderRadius: RADIUS.hero,
    backgroundColor: colours.brand,
    boxShadow: shadows.hero,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  words: { flex: 1, gap: 4 },
  low: { alignSelf: 'flex-end' },
  lens: {
    width: LENS_SIZE,
    height: LENS_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: LENS_SIZE / 2,
    backgroundColor: colours.onBrand,
  },
}));
