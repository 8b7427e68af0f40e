import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement.ts';
import type { DropOffSearch } from '../../hooks/useDropOffSearch.ts';
import { IconButton } from '../base/IconButton.tsx';
import { Pending } from '../base/Pending.tsx';
import { NoPlaces } from './NoPlaces.tsx';
import { PlaceList } from './PlaceList.tsx';
import { SheetHeading } from './Sheet.tsx';

type Props = {
  search: DropOffSearch;
  hasMap: boolean;
  wrapHeading?: (heading: ReactNode) => ReactNode;
};

/** What the search found and where, with or without a map behind it. */
export function Results({ search, hasMap, wrapHeading = (heading) => heading }: Props): ReactNode {
  const { t } = useTranslation();
  const { places, origin, region, answer, radiusKm } = search;

  const outcome =
    places &&
    (places.length > 0 ? t('map.count', { count: places.length }) : t('map.none', { radiusKm }));
  useAnnouncement(outcome);

  const where = origin.isSettled
    ? t(`map.around.${origin.source}`, { region: region.name })
    : t('map.locating');

  return (
    <>
      {wrapHeading(
        <SheetHeading
          title={outcome ?? t('map.nearest')}
          caption={answer ? `${answer.itemName} · ${where}` : where}
          button={
            <IconButton
              icon="navigation"
              variant={origin.source === 'user' ? 'bordered' : 'filled'}
              label={t('region.useLocation')}
              isBusy={origin.isLocating}
              onPress={origin.moveToUser}
            />
          }
        />,
      )}
      {!places && <Pending error={search.error} onRetry={search.retry} />}
      {places?.length === 0 && <NoPlaces search={search} />}
      {places && places.length > 0 && <PlaceList search={search} places={places} hasMap={hasMap} />}
    </>
  );
}
