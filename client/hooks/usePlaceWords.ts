import type { Day } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { DATE_LOCALES } from '../locales/languages.ts';
import { wordOpeningHours } from '../utils/openingHours.ts';
import type { Place } from '../utils/places.ts';
import { useSetting } from './useSettings.ts';

const DAYS: Day[] = [0, 1, 2, 3, 4, 5, 6];

type PlaceWords = {
  name: (place: Place) => string;
  distance: (place: Place) => string;
  /** Its materials, or its categories where it lists none. */
  takes: (place: Place) => string;
  hours: (openingHours: string) => string;
};

export function usePlaceWords(): PlaceWords {
  const { t } = useTranslation();
  const { localize } = DATE_LOCALES[useSetting('language')];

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
      wordOpeningHours(openingHours, {
        weekdaysFromSunday: DAYS.map((day) => localize.day(day, { width: 'abbreviated' })),
        always: t('map.hours.always'),
        closed: t('map.hours.closed'),
        holidays: t('map.hours.holidays'),
      }),
  };
}
