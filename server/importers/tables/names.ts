import { HEADINGS, VALUES } from '../words/vocabulary.ts';
import { isGeometry } from './coordinates.ts';
import { cellOf, findColumns, listHeadings, requireColumn, sampleCells, shareOf } from './table.ts';
import type { Column, Field, Row, Table } from './table.ts';

// Below this, a column holds labels such as "Bottle bank", which tell no site from the next.
const MIN_SHARE_DISTINCT = 0.5;

/** Reads a site's name or, failing that, its address. */
export function findNames(table: Table, namedHeadings: string[]): Field<string> {
  const choices =
    namedHeadings.length > 0
      ? [namedHeadings.map((heading) => requireColumn(table, heading))]
      : listChoices(table);
  const join = (row: Row, columns: Column[] = []): string =>
    columns.flatMap((column) => cellOf(row, column) || []).join(' ');
  return {
    from: listHeadings(choices[0] ?? []),
    read: (row) =>
      join(
        row,
        choices.find((columns) => columns.some((column) => cellOf(row, column))),
      ),
  };
}

/** Each choice is the columns that together make a name, the best first. */
function listChoices(table: Table): Column[][] {
  const { name, address, place, street, streetSide, houseNumber } = HEADINGS;
  const afterStreet = [streetSide, houseNumber].flatMap(
    (terms) => findColumns(table, terms)[0] ?? [],
  );
  return [name, address, place, street]
    .flatMap((terms) => findColumns(table, terms))
    .filter(({ heading }) => !HEADINGS.materials.is(heading))
    .map((column) => ({ column, cells: sampleCells(table, column) }))
    .filter(({ cells }) => shareOf(cells, isWords) >= 0.5)
    .sort((a, b) => Number(areLabels(a.cells)) - Number(areLabels(b.cells)))
    .map(({ column }) => (street.is(column.heading) ? [column, ...afterStreet] : [column]));
}

function isWords(cell: string): boolean {
  const isAnswer = VALUES.yes.is(cell) || VALUES.no.is(cell);
  const isLink = /^(https?:|www\.)/.test(cell);
  return /\p{L}{3}|^\D+$/u.test(cell) && !isAnswer && !isLink && !isGeometry(cell);
}

const areLabels = (cells: string[]): boolean =>
  new Set(cells).size <= cells.length * MIN_SHARE_DISTINCT;
