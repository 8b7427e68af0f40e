import type { ReactNode } from 'react';
import { OPEN_STREET_MAP } from '../../constants/credits.ts';
import type { Place } from '../../utils/places.ts';
import { Text } from '../base/Text.tsx';
import { WebLink } from '../base/WebLink.tsx';

/** Each source once. A point that was merged from several has their credits joined by "; ". */
export function creditsOf(places: Place[]): string[] {
  return [...new Set(places.flatMap(({ credit }) => (credit ? credit.split('; ') : [])))];
}

export const namesOpenStreetMap = (credit: string): boolean => credit.includes('OpenStreetMap');

export function Credits({ credits }: { credits: string[] }): ReactNode {
  return credits.map((credit) =>
    namesOpenStreetMap(credit) ? (
      <WebLink key={credit} label={credit} url={OPEN_STREET_MAP.url} />
    ) : (
      <Text key={credit} variant="caption" colour="inkSoft">
        {credit}
      </Text>
    ),
  );
}
