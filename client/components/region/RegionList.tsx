import type { CountryCode, Region } from '@binocle/common';
import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useListTop } from '../../hooks/useListTop.ts';
import { useRegionsOf } from '../../hooks/useRegionLists.ts';
import { useSetting } from '../../hooks/useSettings.ts';
import { createRegionSearch, type RegionMatch } from '../../utils/regionSearch.ts';
import { Button } from '../base/Button.tsx';
import { CardSlice } from '../base/CardSlice.tsx';
import { EmptyState } from '../base/EmptyState.tsx';
import { SearchField } from '../base/Field.tsx';
import { Pinned, useScrollProps } from '../base/Page.tsx';
import { Pending } from '../base/Pending.tsx';
import { ChoiceRow } from '../base/Row.tsx';
import { PostcodeFinder } from './PostcodeFinder.tsx';

type Props = {
  countryCode: CountryCode;
  chosenId: string | null;
  onChoose: (region: Region, source: 'manual' | 'postcode') => void;
  /** Scrolls with the list, and makes way for the results of a search. */
  intro?: ReactNode;
};

/** A country's regions under a pinned search field. It fills the rest of a page. */
export function RegionList(props: Props): ReactNode {
  const { data, error, refetch } = useRegionsOf(props.countryCode);
  return data ? (
    <SearchableRegions regions={data} {...props} />
  ) : (
    <Pending error={error} onRetry={refetch} />
  );
}

function SearchableRegions({
  countryCode,
  regions,
  chosenId,
  onChoose,
  intro,
}: Props & { regions: Region[] }): ReactNode {
  const { t } = useTranslation();
  const scrollProps = useScrollProps();
  const language = useSetting('language');

  const [query, setQuery] = useState('');
  const searched = useDeferredValue(query);
  const search = useMemo(() => createRegionSearch(regions, language), [regions, language]);
  const matches = useMemo(() => search(searched), [search, searched]);
  const list = useListTop<RegionMatch>(searched);

  const byName = (
    <>
      <Pinned>
        <SearchField label={t('region.search')} value={query} onChangeText={setQuery} />
      </Pinned>
      <FlashList
        {...scrollProps}
        ref={list}
        data={matches}
        keyExtractor={({ region }) => region.id}
        renderItem={({ item: { region, alias }, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === matches.length - 1}>
            <ChoiceRow
              title={region.name}
              caption={alias && t('region.foundAs', { alias })}
              isChosen={region.id === chosenId}
              onPress={() => onChoose(region, 'manual')}
            />
          </CardSlice>
        )}
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={intro && !searched ? <View style={styles.intro}>{intro}</View> : null}
        ListEmptyComponent={
          <EmptyState
            picture="search-outline"
            text={t('region.noMatch', { query: searched.trim() })}
          >
            <Button variant="second" label={t('region.showAll')} onPress={() => setQuery('')} />
          </EmptyState>
        }
      />
    </>
  );

  if (countryCode !== 'GB') return byName;
  return (
    <PostcodeFinder isHidden={query !== ''} onChoose={(region) => onChoose(region, 'postcode')}>
      {byName}
    </PostcodeFinder>
  );
}

const styles = StyleSheet.create({ intro: { gap: 12, paddingBottom: 16 } });
