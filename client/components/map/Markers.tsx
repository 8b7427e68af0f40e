import Ionicons from '@expo/vector-icons/Ionicons';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import { CATEGORY_PICTURES } from '../../constants/icons.ts';
import { MIN_TARGET } from '../../constants/theme.ts';
import type { MapMarker } from '../../device/types.ts';
import { useBinColours } from '../../hooks/useBinColours.ts';
import type { DropOffSearch } from '../../hooks/useDropOffSearch.ts';
import type { MapCamera } from '../../hooks/useMapCamera.ts';
import { usePlaceWords } from '../../hooks/usePlaceWords.ts';
import { themedStyles } from '../../hooks/useTheme.ts';
import { createClusterer, type Spot } from '../../utils/clusters.ts';
import type { Place } from '../../utils/places.ts';
import { Text } from '../base/Text.tsx';
import { Touchable } from '../base/Touchable.tsx';

/** A map that comes to rest a hair short of a whole zoom level would keep the cluster together. */
const ZOOM_MARGIN = 0.25;

/** The pins, the clusters and the user's dot, for whichever map draws them. */
export function useMarkers(search: DropOffSearch, camera: MapCamera): MapMarker[] {
  const spotsAround = useMemo(() => createClusterer(search.places ?? []), [search.places]);
  const { viewport } = camera;
  const spots = useMemo(() => spotsAround(viewport), [spotsAround, viewport]);

  function toMarker(spot: Spot): MapMarker {
    const { id, position } = spot;
    const isChosen = id === search.chosen?.id;
    const view =
      spot.type === 'pin' ? (
        <Pin
          place={spot.place}
          isChosen={isChosen}
          onPress={() => search.choosePlace(spot.place)}
        />
      ) : (
        <Cluster
          count={spot.count}
          onPress={() => camera.moveTo({ centre: position, zoom: spot.splitsAtZoom + ZOOM_MARGIN })}
        />
      );
    return { id, position, isOnTop: isChosen, view };
  }

  const markers = spots.map(toMarker);
  const { userPosition } = search.origin;
  if (!userPosition) return markers;
  return [{ id: 'user', position: userPosition, isOnTop: false, view: <UserDot /> }, ...markers];
}

type PinProps = { place: Place; isChosen: boolean; onPress: () => void };

function Pin({ place, isChosen, onPress }: PinProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fill, ink } = useBinColours(place.look.colourHex);

  return (
    <Touchable
      aria-label={t('map.pin', { name: usePlaceWords().name(place) })}
      aria-selected={isChosen}
      onPress={onPress}
      style={[styles.target, isChosen && styles.chosenRing]}
    >
      <View style={[styles.pin, fill, isChosen && styles.chosenPin]}>
        <Ionicons
          aria-hidden
          name={CATEGORY_PICTURES[place.look.categoryId]}
          size={isChosen ? 24 : 20}
          color={ink}
        />
      </View>
    </Touchable>
  );
}

function Cluster({ count, onPress }: { count: number; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable aria-label={t('map.cluster', { count })} onPress={onPress} style={styles.target}>
      <View style={styles.cluster}>
        <Text variant="label" colour="onAction" maxFontSizeMultiplier={1.2}>
          {count}
        </Text>
      </View>
    </Touchable>
  );
}

function UserDot(): ReactNode {
  const { t } = useTranslation();
  return <View accessible role="img" aria-label={t('map.you')} style={useStyles().userDot} />;
}

function disc(size: number): ViewStyle {
  return {
    minWidth: size,
    height: size,
    borderRadius: size / 2,
    alignItems: 'center',
    justifyContent: 'center',
  };
}

const useStyles = themedStyles(({ colours, shadows }) => ({
  target: disc(MIN_TARGET),
  pin: { ...disc(36), boxShadow: shadows.marker },
  chosenRing: {
    ...disc(56),
    borderWidth: 4,
    borderColor: colours.action,
    backgroundColor: colours.card,
  },
  chosenPin: { ...disc(42), boxShadow: [] },
  cluster: {
    ...disc(42),
    paddingHorizontal: 4,
    borderWidth: 3,
    borderColor: colours.card,
    backgroundColor: colours.action,
    boxShadow: shadows.marker,
  },
  userDot: {
    ...disc(22),
    borderWidth: 3,
    borderColor: colours.onScrim,
    backgroundColor: colours.info,
    boxShadow: shadows.marker,
  },
}));
