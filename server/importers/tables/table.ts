import { stripVTControlCharacters } from 'node:util';
import type { Region } from '@binocle/common';
import { ImportError } from '../ImportError.ts';
import type { Options } from '../options.ts';
import type { Ending } from '../reading.ts';
import type { Terms } from '../words/terms.ts';
import type { Pair } from './coordinates.ts';

export type Column = { heading: string; index: number };
export type Row = { label: string; cells: string[]; geometry?: Pair };

/** A council's or an operator's list, whether it came as CSV or as JSON. */
export type Table = { columns: Column[]; rows: Row[]; ending: Ending; crs?: string };

export type TableContext = { options: Options; fileName: string; regions: Region[] };

/** One thing that is read from every row, and the words for where it is read from. */
export type Field<Value> = { from: string; read: (row: Row) => Value };

const SAMPLE_SIZE = 100;

// What spreadsheets and databases write for a missing value.
const MISSING = /^(null|NULL|NA|N\/A|n\/a|#N\/A|NaN|nan|None|<Null>|[-–—])$/;

export function tidy(cell: string): string {
  const text = stripVTControlCharacters(cell)
    .trim()
    .replace(/[\s\p{Cc}]+/gu, (gap) => (gap.includes('\n') ? '; ' : ' '))
    .trim()
    .normalize();
  return MISSING.test(text) ? '' : text;
}

export const cellOf = (row: Row, column: Column): string => row.cells[column.index] ?? '';

export const isSameText = (a: string, b: string): boolean =>
  tidy(a).toLowerCase() === tidy(b).toLowerCase();

export const listHeadings = (columns: Column[]): string =>
  columns.flatMap(({ heading }) => heading || []).join(', ');

/** The column that an option names. */
export function requireColumn({ columns }: Table, heading: string): Column {
  const column = columns.find((candidate) => isSameText(candidate.heading, heading));
  if (column) return column;
  throw new ImportError(
    `There is no column "${heading}". The columns are: ${listHeadings(columns)}.`,
  );
}

/** The columns whose heading is one of the terms, in the terms' order. */
export function findColumns({ columns }: Table, terms: Terms): Column[] {
  return columns
    .filter(({ heading }) => terms.is(heading))
    .sort((a, b) => terms.rankOf(a.heading) - terms.rankOf(b.heading));
}

/** Up to a hundred of the items, evenly spread. */
export function sample<Item>(items: Item[]): Item[] {
  const step = Math.ceil(items.length / SAMPLE_SIZE);
  return items.filter((_item, index) => index % step === 0);
}

/** Some of the cells of a column that are not empty. */
export function sampleCells({ rows }: Table, column: Column): string[] {
  return sample(rows.filter((row) => cellOf(row, column))).map((row) => cellOf(row, column));
}

export function shareOf<Item>(items: Item[], holds: (item: Item) => unknown): number {
  return items.length === 0 ? 0 : items.filter((item) => holds(item)).length / items.length;
}
