import { MAX_RADIUS_KM } from '@binocle/common';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CATEGORY_PICTURES } from '../../constants/icons.ts';
import type { DropOffSearch } from '../../hooks/useDropOffSearch.ts';
import { usualPlaceFor } from '../../utils/usualPlace.ts';
import { Button } from '../base/Button.tsx';
import { Notice } from '../base/Notice.tsx';
import { Caption } from '../base/Text.tsx';
import { WebLink } from '../base/WebLink.tsx';
import { OriginNotice } from './OriginNotice.tsx';
import { SheetBody } from './Sheet.tsx';

/** The ways on from an empty search: further afield, the usual place, and the authority. */
export function NoPlaces({ search }: { search: DropOffSearch }): ReactNode {
  const { t } = useTranslation();
  const { categoryId, answer, region } = search;
  const authority = answer?.authority ?? region.authority;

  const widenButton = search.radiusKm < MAX_RADIUS_KM && (
    <Button
      icon="maximize-2"
      label={t('map.widen', { radiusKm: MAX_RADIUS_KM })}
      onPress={search.widen}
    />
  );

  return (
    <SheetBody action={widenButton}>
      <OriginNotice search={search} />
      <Notice
        hue="info"
        picture={categoryId ? CATEGORY_PICTURES[categoryId] : 'map-outline'}
        title={answer?.bin.localName}
        text={t(`map.usually.${usualPlaceFor(categoryId, answer)}`)}
      />
      {authority ? (
        <WebLink caption={t('map.askAuthority')} label={authority.name} url={authority.url} />
      ) : (
        <Caption text={t('map.askAuthority')} />
      )}
    </SheetBody>
  );
}
