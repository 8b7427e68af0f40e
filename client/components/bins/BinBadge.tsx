import type { Bin } from '@binocle/common';
import type { ReactNode } from 'react';
import { CATEGORY_PICTURES } from '../../constants/icons.ts';
import { useBinColours } from '../../hooks/useBinColours.ts';
import { Badge } from '../base/Badge.tsx';

export function BinBadge({
  bin,
}: {
  bin: Pick<Bin, 'localName' | 'colourHex' | 'categoryId'>;
}): ReactNode {
  const colours = useBinColours(bin.colourHex);
  return <Badge label={bin.localName} picture={CATEGORY_PICTURES[bin.categoryId]} {...colours} />;
}
