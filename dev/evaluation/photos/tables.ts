import { NO_ITEM, SURE_CONFIDENCE } from '@binocle/common';
import { percent } from '../scoring.ts';
import type { Result } from './results.ts';

const BAND_FLOORS = [0, 0.4, SURE_CONFIDENCE, 0.7, 0.8, 0.9];

type Table<Row> = Record<string, Row>;

/** Shares are percentages, and null where no row counts towards them. */
export type Summary = {
  photos: number;
  rightBin: number | null;
  confidentlyWrong: number | null;
  rightName: number | null;
  nonWasteRefused: number | null;
  dangerous: number;
};

function share(results: Result[], passes: (result: Result) => boolean): number | null {
  return results.length > 0 ? percent(results, passes) : null;
}

export function summarise(results: Result[]): Summary {
  const named = results.filter(({ label }) => label.item);
  const nonWaste = results.filter(({ label }) => label.categories.includes(NO_ITEM));
  return {
    photos: results.length,
    rightBin: share(results, ({ right }) => right),
    confidentlyWrong: share(results, ({ confidentlyWrong }) => confidentlyWrong),
    rightName: share(named, ({ rightName }) => rightName),
    nonWasteRefused: share(nonWaste, ({ right }) => right),
    dangerous: results.filter(({ dangerous }) => dangerous).length,
  };
}

/** One row for each key, in alphabetical order. */
export function tabulate<Row>(
  results: Result[],
  keyOf: (result: Result) => string,
  toRow: (results: Result[]) => Row,
): Table<Row> {
  const keys = [...new Set(results.map(keyOf))].sort();
  return Object.fromEntries(
    keys.map((key) => [key, toRow(results.filter((result) => keyOf(result) === key))]),
  );
}

/** How often each label (a row) got each category (a column). */
export function confusionTable(results: Result[]): Table<Table<number>> {
  const countByCategory = (rows: Result[]): Table<number> =>
    tabulate(
      rows,
      ({ category }) => category,
      ({ length }) => length,
    );
  return tabulate(results, ({ label }) => label.categories.join('|'), countByCategory);
}

/** Of the answers given about 80%, about 80% should be right. */
export function calibrationTable(results: Result[]): Table<Table<number>> {
  const bandOf = ({ answer }: Result): string =>
    `from ${BAND_FLOORS.findLast((floor) => answer.confidence >= floor)}`;
  const answered = results.filter(({ category }) => category !== NO_ITEM);
  return tabulate(answered, bandOf, (rows) => {
    const claimed = rows.reduce((sum, { answer }) => sum + answer.confidence, 0) / rows.length;
    return {
      photos: rows.length,
      claimed: Math.round(1000 * claimed) / 10,
      right: percent(rows, ({ right }) => right),
    };
  });
}
