import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GUTTER, RADIUS } from '../../constants/theme.ts';
import { themedStyles } from '../../hooks/useTheme.ts';
import { FittedText } from '../base/FittedText.tsx';
import { Picture } from '../base/Icons.tsx';
import { Touchable } from '../base/Touchable.tsx';

const PADDING = 24;
const LENS_SIZE = 80;
const GAP = 12;
const INSET = 2 * (GUTTER + PADDING) + LENS_SIZE + GAP;

export function CameraHero({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Touchable aria-label={t('common.takePhoto')} onPress={onPress} style={styles.hero}>
      <View style={styles.words}>
        <FittedText variant="row" colour="onBrand" inset={INSET}>
          {t('home.question')}
        </FittedText>
        <FittedText variant="display" colour="onBrand" inset={INSET}>
          {t('common.takePhoto')}
        </FittedText>
      </View>
      <View style={styles.lens}>
        <Picture name="camera" size={36} colour="brand" />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colours, shadows }) => ({
  hero: {
    minHeight: 160,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    padding: PADDING,
    borderRadius: RADIUS.hero,
    backgroundColor: colours.brand,
    boxShadow: shadows.hero,
  },
  words: { flex: 1, gap: 4 },
  lens: {
    width: LENS_SIZE,
    height: LENS_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: LENS_SIZE / 2,
    backgroundColor: colours.onBrand,
  },
}));
