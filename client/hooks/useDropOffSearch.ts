import {
  DEFAULT_RADIUS_KM,
  MAX_RADIUS_KM,
  type Answer,
  type CategoryId,
  type Region,
} from '@binocle/common';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useDevice } from '../device/DeviceProvider.tsx';
import { categoriesToSearch } from '../utils/dropOffMatch.ts';
import { toPlaces, type Place } from '../utils/places.ts';
import { useRuleSet } from './useRuleSet.ts';
import { useSearchOrigin, type SearchOrigin } from './useSearchOrigin.ts';
import { useServices } from './useServices.ts';
import { useRegion, useSetting } from './useSettings.ts';

export type DropOffSearch = {
  region: Region;
  origin: SearchOrigin;
  categoryId: CategoryId | null;
  /** The answer that the map was opened from, while its category is the chosen one. */
  answer: Answer | null;
  radiusKm: number;
  /** Null while loading and after a failure, so that neither passes for "no points". */
  places: Place[] | null;
  error: Error | null;
  chosen: Place | null;
  chooseCategory: (categoryId: CategoryId | null) => void;
  choosePlace: (place: Place) => void;
  closePlace: () => void;
  widen: () => void;
  retry: () => void;
};

export function useDropOffSearch(openedFrom: Answer | undefined): DropOffSearch {
  const { dropOff } = useServices();
  const { haptic } = useDevice();
  const region = useRegionOf(openedFrom);
  const bins = useRuleSet(region.ruleSetId).ruleSet?.bins;
  const origin = useSearchOrigin(region);
  const [categoryId, setCategoryId] = useState(openedFrom?.categoryId ?? null);
  const [radiusKm, setRadiusKm] = useState(DEFAULT_RADIUS_KM);
  const [chosenId, setChosenId] = useState<string | null>(null);

  const { centre } = origin;
  const answer = openedFrom?.categoryId === categoryId ? openedFrom : null;
  const chipIds = categoryId ? [categoryId] : [];
  const request = { centre, radiusKm, categoryIds: answer ? categoriesToSearch(answer) : chipIds };
  const { data, error, refetch } = useQuery({
    queryKey: ['dropOff', request],
    queryFn: ({ signal }) => dropOff.findPoints(request, signal),
    enabled: origin.isSettled,
    // No two positions are the same, so kept replies would only pile up.
    gcTime: 0,
  });
  const places = useMemo(
    () => (data ? toPlaces(data, { centre, categoryId, answer, region, bins: bins ?? [] }) : null),
    [data, centre, categoryId, answer, region, bins],
  );

  return {
    region,
    origin,
    categoryId,
    answer,
    radiusKm,
    places,
    error,
    chosen: places?.find(({ id }) => id === chosenId) ?? null,
    chooseCategory(id) {
      setChosenId(null);
      setCategoryId(id);
    },
    choosePlace({ id }) {
      haptic('choice');
      setChosenId(id);
    },
    closePlace: () => setChosenId(null),
    widen: () => setRadiusKm(MAX_RADIUS_KM),
    retry: () => void refetch(),
  };
}

/** An answer from History belongs to the region that it was given in. */
function useRegionOf(answer: Answer | undefined): Region {
  const current = useRegion();
  return useSetting('earlierRegions').find(({ id }) => id === answer?.regionId) ?? current;
}
