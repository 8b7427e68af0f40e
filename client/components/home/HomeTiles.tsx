import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Look } from '../../constants/icons.ts';
import { cardSurface, GUTTER, TYPE } from '../../constants/theme.ts';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useFittingFontSize } from '../../hooks/useFittingFontSize.ts';
import { themedStyles } from '../../hooks/useTheme.ts';
import { IconTile } from '../base/Icons.tsx';
import { Text } from '../base/Text.tsx';
import { Touchable } from '../base/Touchable.tsx';

const SPACE = 12;
const INSET = 2 * GUTTER + 3 * SPACE;

type Tile = Look & { label: string; open: () => void };

/** Equal tiles side by side, or stacked where a word would break. */
export function HomeTiles(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const styles = useStyles();

  const tiles: Tile[] = [
    {
      label: t('map.title'),
      picture: 'map-outline',
      hue: 'info',
      open: () => navigation.navigate('Map'),
    },
    {
      label: t('guide.title'),
      picture: 'trash-outline',
      hue: 'action',
      open: () => navigation.navigate('Bins'),
    },
  ];
  const labels = tiles.map(({ label }) => label).join(' ');
  const fitsTwice = useFittingFontSize(labels, INSET) >= 2 * TYPE.label.fontSize;

  return (
    <View style={[styles.tiles, fitsTwice && styles.sideBySide]}>
      {tiles.map(({ label, picture, hue, open }) => (
        <Touchable key={label} onPress={open} style={[styles.tile, fitsTwice && styles.half]}>
          <IconTile name={picture} hue={hue} />
          <Text variant="label" style={styles.label}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  tiles: { gap: SPACE },
  sideBySide: { flexDirection: 'row' },
  tile: {
    ...cardSurface(theme),
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SPACE / 2,
    paddingVertical: 16,
  },
  half: { flex: 1 },
  label: { textAlign: 'center' },
}));
