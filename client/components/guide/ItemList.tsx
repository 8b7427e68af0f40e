import type { Bin, RuleSet } from '@binocle/common';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useListTop } from '../../hooks/useListTop.ts';
import type { ItemListRow } from '../../utils/itemRows.ts';
import { CardSlice } from '../base/CardSlice.tsx';
import { useScrollProps } from '../base/Page.tsx';
import { Text } from '../base/Text.tsx';
import { ItemRow } from './ItemRow.tsx';
import { LetterStrip } from './LetterStrip.tsx';

type Props = {
  rows: ItemListRow[];
  ruleSet: RuleSet;
  exceptionBin?: Bin;
  /** The search that gave these rows. */
  query?: string;
};

const keyOf = (row: ItemListRow): string => (row.type === 'letter' ? row.letter : row.rule.itemKey);

/** Fills the rest of a page. Any letters in it also stand above it, to jump to. */
export function ItemList({ rows, ruleSet, exceptionBin, query = '' }: Props): ReactNode {
  const scrollProps = useScrollProps();
  const list = useListTop<ItemListRow>(query);
  const letters = rows.filter((row) => row.type === 'letter').map(keyOf);

  function jumpTo(letter: string): void {
    const index = rows.findIndex((row) => keyOf(row) === letter);
    void list.current?.scrollToIndex({ index, animated: false });
  }

  function renderRow(row: ItemListRow): ReactElement {
    return row.type === 'letter' ? (
      <Text role="heading" variant="section" style={styles.letter}>
        {row.letter}
      </Text>
    ) : (
      <CardSlice isFirst={row.isFirst} isLast={row.isLast}>
        <ItemRow rule={row.rule} ruleSet={ruleSet} exceptionBin={exceptionBin} />
      </CardSlice>
    );
  }

  return (
    <>
      {letters.length > 0 && <LetterStrip letters={letters} onPress={jumpTo} />}
      <FlashList
        {...scrollProps}
        ref={list}
        data={rows}
        keyExtractor={keyOf}
        getItemType={({ type }) => type}
        renderItem={({ item }) => renderRow(item)}
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </>
  );
}

const styles = StyleSheet.create({ letter: { paddingTop: 16, paddingBottom: 8, paddingLeft: 16 } });
