import { ImportError } from '../ImportError.ts';
import type { Options } from '../options.ts';
import type { Skipped, SkipReason } from '../reading.ts';
import { describeSkipped } from '../report.ts';
import type { Terms } from '../words/terms.ts';
import { HEADINGS, VALUES } from '../words/vocabulary.ts';
import { parseAnswer } from './answers.ts';
import { cellOf, findColumns, isSameText, requireColumn, type Row, type Table } from './table.ts';

type RowRule = { reason: SkipReason; applies: (row: Row) => boolean };

const isYes = (cell: string): boolean => parseAnswer(cell) === true;
const isNo = (cell: string): boolean => parseAnswer(cell) === false;

/** As in "Asda (closed)" or "Asda - closed". */
const isNamedClosed = (name: string): boolean =>
  name
    .split(/\(| [-–] /)
    .slice(1)
    .some(VALUES.closed.is);

const COLUMN_RULES: [headings: Terms, says: (cell: string) => boolean, reason: SkipReason][] = [
  [HEADINGS.public, isNo, 'private'],
  [HEADINGS.public, VALUES.private.is, 'private'],
  [HEADINGS.private, isYes, 'private'],
  [HEADINGS.access, VALUES.private.is, 'private'],
  [HEADINGS.status, VALUES.private.is, 'private'],
  [HEADINGS.active, isNo, 'closed'],
  [HEADINGS.closed, isYes, 'closed'],
  [HEADINGS.status, VALUES.closed.is, 'closed'],
  [HEADINGS.name, isNamedClosed, 'closed'],
];

/** Sets aside the rows that are broken, that --where leaves out, or that nobody may use. */
export function filterRows(table: Table, options: Options): { kept: Row[]; skipped: Skipped[] } {
  const rules = [...brokenRowRules(table), ...whereRules(table, options), ...columnRules(table)];
  const kept: Row[] = [];
  const skipped: Skipped[] = [];
  for (const row of table.rows) {
    const reason = rules.find(({ applies }) => applies(row))?.reason;
    if (reason) skipped.push({ label: row.label, reason });
    else kept.push(row);
  }
  if (kept.length === 0)
    throw new ImportError(['No row is left.', ...describeSkipped(skipped)].join('\n'));
  return { kept, skipped };
}

function brokenRowRules({ columns, rows, ending }: Table): RowRule[] {
  return [
    { reason: 'malformed', applies: ({ cells }) => cells.slice(columns.length).some(Boolean) },
    { reason: 'unfinished', applies: (row) => ending === 'cut' && row === rows.at(-1) },
  ];
}

function whereRules(table: Table, { where }: Options): RowRule[] {
  return where.map(({ column: heading, keeps, value }) => {
    const column = requireColumn(table, heading);
    const values = [value, ...value.split(',')];
    const matches = (row: Row): boolean =>
      values.some((one) => isSameText(one, cellOf(row, column)));
    return { reason: 'filtered', applies: (row) => matches(row) !== keeps };
  });
}

function columnRules(table: Table): RowRule[] {
  return COLUMN_RULES.flatMap(([headings, says, reason]) =>
    findColumns(table, headings).map((column) => ({
      reason,
      applies: (row: Row) => says(cellOf(row, column)),
    })),
  );
}
