import { MAX_DROPOFF_POINTS, MAX_RADIUS_KM } from '@binocle/common';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '../../constants/theme.ts';
import type { DropOffSearch } from '../../hooks/useDropOffSearch.ts';
import { useListTop } from '../../hooks/useListTop.ts';
import { themedStyles } from '../../hooks/useTheme.ts';
import type { Place } from '../../utils/places.ts';
import { Button } from '../base/Button.tsx';
import { useScrollProps } from '../base/Page.tsx';
import { Credits, creditsOf, namesOpenStreetMap } from './Credits.tsx';
import { OriginNotice } from './OriginNotice.tsx';
import { PlaceRow } from './PlaceRow.tsx';

type Props = {
  search: DropOffSearch;
  places: Place[];
  /** With no map to credit OpenStreetMap, its credit stays in view under the list. */
  hasMap: boolean;
};

export function PlaceList({ search, places, hasMap }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const scrollProps = useScrollProps();
  const list = useListTop<Place>(search.origin.problem ?? '');
  const canWiden = search.radiusKm < MAX_RADIUS_KM && places.length < MAX_DROPOFF_POINTS;
  const credits = creditsOf(places);
  const pinned = hasMap ? [] : credits.filter(namesOpenStreetMap);

  return (
    <>
      <FlashList
        {...scrollProps}
        ref={list}
        data={places}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <PlaceRow place={item} onPress={() => search.choosePlace(item)} />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={RowDivider}
        ListHeaderComponent={<OriginNotice search={search} />}
        ListFooterComponent={
          <View style={styles.end}>
            {canWiden && (
              <Button
                variant="second"
                icon="maximize-2"
                label={t('map.widen', { radiusKm: MAX_RADIUS_KM })}
                onPress={search.widen}
              />
            )}
            <Credits credits={credits.filter((credit) => !pinned.includes(credit))} />
          </View>
        }
      />
      {pinned.length > 0 && (
        <View style={[styles.pinned, { paddingBottom: bottom }]}>
          <Credits credits={pinned} />
        </View>
      )}
    </>
  );
}

function RowDivider(): ReactNode {
  return <Divider bold style={useStyles().pastTile} />;
}

const useStyles = themedStyles(({ colours }) => ({
  end: { gap: 16, paddingTop: 12 },
  pastTile: { marginLeft: 60 },
  pinned: {
    paddingHorizontal: GUTTER,
    paddingTop: 12,
    borderTopWidth: 1,
    borderColor: colours.hairline,
  },
}));
