import { CATEGORY_IDS, DROPOFF_CATEGORY_IDS, type CategoryId } from '@binocle/common';
import type { ReactNode } from 'react';
import type { DropOffSearch } from '../../hooks/useDropOffSearch.ts';
import { CategoryChips } from '../bins/CategoryChips.tsx';

type Props = { search: DropOffSearch; firstId?: CategoryId };

/** The category that the map opened on stands in view, followed by those that are brought most. */
export function MapChips({ search, firstId = 'glass' }: Props): ReactNode {
  const ids = new Set<CategoryId>([firstId, 'glass', ...DROPOFF_CATEGORY_IDS, ...CATEGORY_IDS]);
  return (
    <CategoryChips
      categoryIds={[...ids]}
      chosenId={search.categoryId}
      onChoose={search.chooseCategory}
    />
  );
}
