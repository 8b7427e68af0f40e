import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDates } from '../../hooks/useDates.ts';
import { useHistoryFilter } from '../../hooks/useHistoryFilter.ts';
import { useListTop } from '../../hooks/useListTop.ts';
import type { ScanSummary } from '../../storage/scanTable.ts';
import type { HistoryRow } from '../../utils/historyRows.ts';
import { Button } from '../base/Button.tsx';
import { EmptyState } from '../base/EmptyState.tsx';
import { SearchField } from '../base/Field.tsx';
import { Pinned, useScrollProps } from '../base/Page.tsx';
import { Text } from '../base/Text.tsx';
import { CategoryChips } from '../bins/CategoryChips.tsx';
import { DeletableScanRow } from './DeletableScanRow.tsx';

type Props = { scans: ScanSummary[]; onDelete: (scanId: string) => void };

export function HistoryList({ scans, onDelete }: Props): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const scrollProps = useScrollProps();
  const filter = useHistoryFilter(scans);
  const list = useListTop<HistoryRow>(`${filter.categoryId} ${filter.query}`);

  function renderRow({ type, scan }: HistoryRow): ReactElement {
    if (type === 'scan') return <DeletableScanRow scan={scan} onDelete={() => onDelete(scan.id)} />;
    return (
      <Text role="heading" variant="label" colour="inkSoft" style={styles.day}>
        {dates.day(scan.createdAt)}
      </Text>
    );
  }

  return (
    <>
      <Pinned>
        <SearchField
          label={t('history.search')}
          value={filter.query}
          onChangeText={filter.setQuery}
        />
      </Pinned>
      <CategoryChips
        categoryIds={filter.categoryIds}
        chosenId={filter.categoryId}
        onChoose={filter.setCategoryId}
      />
      <FlashList
        {...scrollProps}
        ref={list}
        data={filter.rows}
        keyExtractor={({ type, scan }) => `${type} ${scan.id}`}
        getItemType={({ type }) => type}
        renderItem={({ item }) => renderRow(item)}
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <EmptyState picture="search-outline" text={t('history.noMatch')}>
            <Button variant="second" label={t('history.showAll')} onPress={filter.reset} />
          </EmptyState>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ day: { paddingVertical: 8 } });
