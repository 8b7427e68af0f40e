import { useTranslation } from 'react-i18next';
import { wordOpeningHours } from '../utils/openingHours.ts';
import type { Place } from '../utils/places.ts';

type PlaceWords = {
  name: (place: Place) => string;
  distance: (place: Place) => string;
  /** Its materials, or its categories where it lists none. */
  takes: (place: Place) => string;
  hours: (openingHours: string) => string;
};

export function usePlaceWords(): PlaceWords {
  const { t } = useTranslation();

  return {
    name: ({ name, type }) => name || t(`map.placeType.${type}`),

    distance({ distanceKm }) {
      const metres = Math.round(distanceKm * 100) * 10;
      if (metres < 1000) return t('map.metres', { distance: metres });
      return t('map.kilometres', { distance: Math.round(distanceKm * 10) / 10 });
    },

    takes: ({ materials, categories }) =>
      materials.length > 0
        ? materials.map((id) => t(`map.material.${id}`)).join(', ')
        : categories.map((id) => t(`category.${id}`)).join(', '),

    hours: (openingHours) =>
      wordOpeningHours(openingHours, t('map.hours.notation', { returnObjects: true })),
  };
}
