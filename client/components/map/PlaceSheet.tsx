import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { CATEGORY_PICTURES, type PictureName } from '../../constants/icons.ts';
import { useDevice } from '../../device/DeviceProvider.tsx';
import { useAnnouncement } from '../../hooks/useAnnouncement.ts';
import type { DropOffSearch } from '../../hooks/useDropOffSearch.ts';
import { usePlaceWords } from '../../hooks/usePlaceWords.ts';
import { themedStyles, useTheme } from '../../hooks/useTheme.ts';
import type { Place } from '../../utils/places.ts';
import { Badge } from '../base/Badge.tsx';
import { Button } from '../base/Button.tsx';
import { IconButton } from '../base/IconButton.tsx';
import { Picture } from '../base/Icons.tsx';
import { ErrorNotice, Notice } from '../base/Notice.tsx';
import { Caption, Text } from '../base/Text.tsx';
import { Credits, creditsOf } from './Credits.tsx';
import { Sheet, SheetBody, SheetHeading } from './Sheet.tsx';

type Props = {
  search: DropOffSearch;
  /** The most that it takes of the screen's height. */
  heightShare: number;
  onHeight?: (height: number) => void;
};

/** All that is known of the chosen place, if there is one. */
export function PlaceSheet({ search, heightShare, onHeight }: Props): ReactNode {
  const { t } = useTranslation();
  const { height } = useSafeAreaFrame();
  const words = usePlaceWords();
  const { chosen: place, origin } = search;
  useAnnouncement(place && words.name(place));

  if (!place) return null;
  return (
    <Sheet key={place.id} maxHeight={height * heightShare} onHeight={onHeight}>
      <SheetHeading
        title={words.name(place)}
        caption={t(`map.distanceFrom.${origin.source}`, { distance: words.distance(place) })}
        button={<IconButton icon="x" label={t('map.close')} onPress={search.closePlace} />}
      />
      <SheetBody action={<DirectionsButton place={place} />}>
        {place.checkFirst && (
          <Notice
            hue="caution"
            picture="help-circle-outline"
            title={t('map.checkFirst.title')}
            text={t(search.answer ? 'map.checkFirst.item' : 'map.checkFirst.unlisted')}
          />
        )}
        <CategoryBadges place={place} />
        {place.openingHours ? (
          <Fact
            picture="time-outline"
            label={t('map.hours.title')}
            text={words.hours(place.openingHours)}
          />
        ) : null}
        {place.materials.length > 0 && (
          <Fact
            picture="checkmark-circle-outline"
            label={t('map.takes')}
            text={words.takes(place)}
          />
        )}
        <Credits credits={creditsOf([place])} />
      </SheetBody>
    </Sheet>
  );
}

function CategoryBadges({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.badges}>
      {place.categories.map((id) => (
        <Badge
          key={id}
          label={t(`category.${id}`)}
          picture={CATEGORY_PICTURES[id]}
          fill={styles.badge}
          ink={colours.ink}
        />
      ))}
    </View>
  );
}

type FactProps = { picture: PictureName; label: string; text: string };

function Fact({ picture, label, text }: FactProps): ReactNode {
  const styles = useStyles();
  return (
    <View accessible style={styles.fact}>
      <Picture name={picture} size={20} colour="inkSoft" />
      <View style={styles.words}>
        <Text variant="label">{label}</Text>
        <Caption text={text} />
      </View>
    </View>
  );
}

function DirectionsButton({ place: { lat, lng } }: { place: Place }): ReactNode {
  const { t } = useTranslation();
  const { links } = useDevice();
  const opening = useMutation({ mutationFn: () => links.openDirections({ lat, lng }) });
  return (
    <>
      {opening.isError && <ErrorNotice text={t('map.directionsFailed')} />}
      <Button icon="corner-up-right" label={t('map.directions')} onPress={opening.mutate} />
    </>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  badge: { backgroundColor: colours.well },
  fact: { flexDirection: 'row', gap: 12 },
  words: { flex: 1 },
}));
