import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../device/DeviceProvider.tsx';
import { DATE_LOCALES } from '../locales/languages.ts';
import { useSetting } from './useSettings.ts';

const NAMED_DAYS = ['today', 'yesterday'] as const;

type Dates = Record<'time' | 'day' | 'dayAndTime' | 'brief', (isoTime: string) => string>;

/** Dates in the interface's language. `brief` is the time for today, and otherwise the day. */
export function useDates(): Dates {
  const { t } = useTranslation();
  const { now } = useDevice();
  const locale = DATE_LOCALES[useSetting('language')];

  const daysAgo = (isoTime: string): number => differenceInCalendarDays(now(), isoTime);
  const time = (isoTime: string): string => format(isoTime, 'p', { locale });

  function day(isoTime: string, pattern: string): string {
    const name = NAMED_DAYS[daysAgo(isoTime)];
    return name ? t(`history.${name}`) : format(isoTime, pattern, { locale });
  }

  return {
    time,
    day: (isoTime) => day(isoTime, 'PPP'),
    dayAndTime: (isoTime) => `${day(isoTime, 'PPP')} · ${time(isoTime)}`,
    brief: (isoTime) => (daysAgo(isoTime) === 0 ? time(isoTime) : day(isoTime, 'P')),
  };
}
