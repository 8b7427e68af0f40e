import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, MIN_TARGET } from '../../constants/theme.ts';
import type { MapViewProps } from '../../device/types.ts';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import type { DropOffSearch } from '../../hooks/useDropOffSearch.ts';
import { useMapCamera } from '../../hooks/useMapCamera.ts';
import { useTheme } from '../../hooks/useTheme.ts';
import { Button } from '../base/Button.tsx';
import { IconButton } from '../base/IconButton.tsx';
import { useMarkers } from './Markers.tsx';
import { PlaceSheet } from './PlaceSheet.tsx';
import { PullUpSheet } from './PullUpSheet.tsx';
import { Results } from './Results.tsx';
import { Sheet } from './Sheet.tsx';

const BAR_PADDING = 12;
/** How much of the screen's height the list takes at rest. */
const LIST_SHARE = 0.46;
/** The most that a place's sheet can take and leave its pin in view. */
const PLACE_SHARE = 0.58;
/** The strip of map that the tallest sheet leaves, for the logo and attribution. */
const CREDITS_HEIGHT = 48;

type Props = {
  search: DropOffSearch;
  chips: ReactNode;
  MapView: ComponentType<MapViewProps>;
  onLoadError: () => void;
};

export function MapPage({ search, chips, MapView, onLoadError }: Props): ReactNode {
  const { t } = useTranslation();
  const { dark } = useTheme();
  const navigation = useAppNavigation();
  const { width, height } = useSafeAreaFrame();
  const barTop = useSafeAreaInsets().top + BAR_PADDING;
  const insets = { top: barTop + MIN_TARGET + BAR_PADDING, bottom: height * LIST_SHARE };
  const heightBelowBar = height - insets.top;

  const reachPx = (Math.min(width, heightBelowBar - insets.bottom) - MIN_TARGET) / 2;
  const camera = useMapCamera(search, reachPx);
  const markers = useMarkers(search, camera);
  const [fittedHeight, setFittedHeight] = useState(insets.bottom);

  const { places, chosen } = search;
  const hasList = places ? places.length > 0 : !search.error;

  return (
    <View style={styles.page}>
      <View style={StyleSheet.absoluteFill}>
        <MapView
          viewport={camera.target}
          insets={insets}
          sheetHeight={hasList && !chosen ? insets.bottom : fittedHeight}
          markers={markers}
          dark={dark}
          onViewportChange={camera.noteViewport}
          onLoadError={onLoadError}
        />
      </View>

      <View style={[styles.bar, { top: barTop }]}>
        <IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />
        <View style={styles.chips}>{chips}</View>
      </View>
      {camera.hasLeftOrigin && !chosen && (
        <Button
          variant="second"
          icon="search"
          label={t('map.searchHere')}
          onPress={() => search.origin.moveTo(camera.viewport.centre)}
          style={[styles.searchHere, { top: insets.top }]}
        />
      )}

      {hasList ? (
        <PullUpSheet
          restHeight={insets.bottom}
          fullHeight={heightBelowBar}
          isHidden={chosen !== null}
        >
          {(grip) => <Results search={search} hasMap wrapHeading={grip} />}
        </PullUpSheet>
      ) : (
        <Sheet maxHeight={heightBelowBar - CREDITS_HEIGHT} onHeight={setFittedHeight}>
          <Results search={search} hasMap />
        </Sheet>
      )}
      <PlaceSheet search={search} heightShare={PLACE_SHARE} onHeight={setFittedHeight} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'flex-end' },
  bar: {
    position: 'absolute',
    zIndex: 1,
    left: GUTTER,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
  },
  // The chips scroll away under the back button.
  chips: { flex: 1, marginLeft: -12, zIndex: -1 },
  searchHere: { position: 'absolute', alignSelf: 'center', minHeight: MIN_TARGET, maxWidth: '90%' },
});
