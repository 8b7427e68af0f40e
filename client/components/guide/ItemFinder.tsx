import type { RuleSet } from '@binocle/common';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useItemSearch } from '../../hooks/useItemSearch.ts';
import { toItemRows } from '../../utils/itemRows.ts';
import { Button } from '../base/Button.tsx';
import { EmptyState } from '../base/EmptyState.tsx';
import { SearchField } from '../base/Field.tsx';
import { Pinned, ScrollBody } from '../base/Page.tsx';
import { Spinner } from '../base/Spinner.tsx';
import { ItemList } from './ItemList.tsx';

const MAX_RESULTS = 50;

type Props = {
  ruleSet: RuleSet;
  firstQuery?: string;
  /** The rest of the page. It gives way to the results. */
  children: ReactNode;
};

/** Searches every item, wherever it stands: "not in this list" would leave the user with no bin. */
export function ItemFinder({ ruleSet, firstQuery = '', children }: Props): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState(firstQuery);
  const searched = useDeferredValue(query.trim());

  return (
    <>
      <Pinned>
        <SearchField label={t('guide.search')} value={query} onChangeText={setQuery} />
      </Pinned>
      {searched ? (
        <Results ruleSet={ruleSet} query={searched} onClear={() => setQuery('')} />
      ) : (
        children
      )}
    </>
  );
}

type ResultsProps = { ruleSet: RuleSet; query: string; onClear: () => void };

function Results({ ruleSet, query, onClear }: ResultsProps): ReactNode {
  const { t } = useTranslation();
  const search = useItemSearch(ruleSet);
  const rows = useMemo(() => search && toItemRows(search(query, MAX_RESULTS)), [search, query]);

  if (!rows) return <Spinner size="large" />;
  if (rows.length > 0) return <ItemList rows={rows} ruleSet={ruleSet} query={query} />;
  return (
    <ScrollBody>
      <EmptyState picture="search-outline" text={t('guide.noMatch', { query })}>
        <Button variant="second" label={t('guide.clearSearch')} onPress={onClear} />
      </EmptyState>
    </ScrollBody>
  );
}
