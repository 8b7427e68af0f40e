import { HEADINGS, VALUES } from '../words/vocabulary.ts';
import {
  cellOf,
  findColumns,
  listHeadings,
  requireColumn,
  type Field,
  type Table,
} from './table.ts';

/** Reads opening hours as the file words them. Several columns give "Monday: 9-17; Tuesday: …". */
export function findHours(table: Table, namedHeadings: string[]): Field<string | null> {
  const columns =
    namedHeadings.length > 0
      ? namedHeadings.map((heading) => requireColumn(table, heading))
      : [...findColumns(table, HEADINGS.hours), ...findColumns(table, HEADINGS.weekday)];
  return {
    from: listHeadings(columns),
    read: (row) =>
      columns
        .map((column) => ({ heading: column.heading, hours: cellOf(row, column) }))
        .filter(({ hours }) => hours && !isAnswer(hours))
        .map(({ heading, hours }) => (columns.length > 1 ? `${heading}: ${hours}` : hours))
        .join('; ') || null,
  };
}

/** A column called "Open" may say whether, rather than when. */
const isAnswer = (cell: string): boolean =>
  /^[01]$/.test(cell) || VALUES.yes.is(cell) || VALUES.no.is(cell);
