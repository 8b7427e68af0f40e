import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Look } from '../../constants/icons.ts';
import { cardSurface, GUTTER, TYPE } from '../../constants/theme.ts';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useFittingFontSize } from '../../hooks/useFittingFontSize.ts';
import { themedStyles } from '../../hooks/useTheme.ts';
import { RowGroup } from '../base/Card.tsx';
import { IconTile } from '../base/Icons.tsx';
import { Row } from '../base/Row.tsx';
import { Text } from '../base/Text.tsx';
import { Touchable } from '../base/Touchable.tsx';

const SPACE = 12;
const INSET = 2 * GUTTER + 3 * SPACE;

type Tile = Look & { label: string; open: () => void };

/** Equal tiles side by side, or rows where a word would break. */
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

  if (!fitsTwice) {
    return (
      <RowGroup hasTiles>
        {tiles.map(({ label, picture, hue, open }) => (
          <Row
            key={label}
            leading={<IconTile name={picture} hue={hue} />}
            title={label}
            onPress={open}
          />
        ))}
      </RowGroup>
    );
  }
  return (
    <View style={styles.tiles}>
      {tiles.map(({ label, picture, hue, open }) => (
        <Touchable key={label} onPress={open} style={styles.tile}>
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
  tiles: { flexDirection: 'row', gap: SPACE },
  tile: {
    ...cardSurface(theme),
    flex: 1,
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SPACE / 2,
    paddingVertical: 16,
  },
  label: { textAlign: 'center' },
}));
