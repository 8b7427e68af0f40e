import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlaceWords } from '../../hooks/usePlaceWords.ts';
import { themedStyles, useTheme } from '../../hooks/useTheme.ts';
import type { Place } from '../../utils/places.ts';
import { Badge } from '../base/Badge.tsx';
import { Row } from '../base/Row.tsx';
import { Text } from '../base/Text.tsx';
import { BinTile } from '../bins/BinTile.tsx';

export function PlaceRow({ place, onPress }: { place: Place; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const styles = useStyles();
  const words = usePlaceWords();

  return (
    <Row
      title={words.name(place)}
      leading={<BinTile bin={place.look} />}
      onPress={onPress}
      style={styles.row}
    >
      <Text variant="note" colour="inkSoft" numberOfLines={1}>
        <Text variant="label">{words.distance(place)}</Text>
        {!place.checkFirst && ` · ${words.takes(place)}`}
      </Text>
      {place.checkFirst && (
        <Badge
          label={t('map.checkFirst.title')}
          picture="help-circle-outline"
          fill={styles.doubt}
          ink={colours.caution}
        />
      )}
    </Row>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  row: { paddingHorizontal: 0, paddingVertical: 10 },
  doubt: { marginTop: 4, backgroundColor: colours.cautionWash },
}));
