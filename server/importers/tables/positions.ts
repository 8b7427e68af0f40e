import type { Position } from '@binocle/common';
import { ImportError } from '../ImportError.ts';
import type { Options } from '../options.ts';
import type { Terms } from '../words/terms.ts';
import { HEADINGS } from '../words/vocabulary.ts';
import { chooseGrid } from './chooseGrid.ts';
import { isGeometry, parseCoordinate, parsePair, toPair, type Pair } from './coordinates.ts';
import { cellOf, listHeadings, requireColumn, sample, sampleCells, shareOf } from './table.ts';
import type { Column, Field, Table, TableContext } from './table.ts';

type Candidate = Field<Pair | undefined> & { isOrdered: boolean; crs?: string };

const MAX_LINE_LENGTH = 400;

const GEOMETRY: Candidate = { from: 'the geometry', isOrdered: true, read: (row) => row.geometry };

/** Takes the first columns whose coordinates have one clear meaning. */
export function findPositions(table: Table, context: TableContext): Field<Position | undefined> {
  const { options, fileName, regions } = context;
  let firstFault: ImportError | undefined;

  for (const { from, read, isOrdered, crs } of listCandidates(table, options)) {
    const samples = sample(table.rows.filter(read)).flatMap((row) => {
      const pair = read(row);
      return pair ? { pair, text: row.cells.join(' ') } : [];
    });
    if (samples.length === 0) continue;

    const grid = chooseGrid({
      samples,
      isOrdered,
      crs: options.crs ?? crs ?? table.crs,
      titles: `${fileName} ${from}`,
      regions,
    });
    if (grid instanceof ImportError) {
      firstFault ??= grid;
      continue;
    }
    return {
      from: `${from}, in ${grid.name}`,
      read(row) {
        const pair = read(row);
        return pair && grid.toPosition(pair);
      },
    };
  }
  throw firstFault ?? noCoordinates(table);
}

function listCandidates(table: Table, { lat, lng, position }: Options): Candidate[] {
  if (position) return [inOneColumn(table, requireColumn(table, position))];
  if (lat && lng) return [inTwoColumns(requireColumn(table, lng), requireColumn(table, lat), true)];

  const mostly = (column: Column, parse: (cell: string) => unknown): boolean =>
    shareOf(sampleCells(table, column), (cell) => parse(cell) !== undefined) >= 0.5;
  const numbers = (terms: Terms): Column[] =>
    table.columns.filter((column) => terms.isIn(column.heading) && mostly(column, parseCoordinate));
  const pairUp = (firsts: Column[], seconds: Column[], isOrdered: boolean): Candidate[] =>
    firsts.flatMap((first, index) => {
      const second = seconds[index];
      return second ? inTwoColumns(first, second, isOrdered) : [];
    });

  return [
    GEOMETRY,
    ...pairUp(numbers(HEADINGS.lng), numbers(HEADINGS.lat), true),
    ...pairUp(numbers(HEADINGS.east), numbers(HEADINGS.north), true),
    ...pairUp(numbers(HEADINGS.x), numbers(HEADINGS.y), false),
    ...table.columns
      .filter((column) =>
        mostly(column, HEADINGS.position.isIn(column.heading) ? parsePair : parseClearPair),
      )
      .map((column) => inOneColumn(table, column)),
  ];
}

/** Under an unknown heading, "48,16" is likelier to be one number than a place in Austria. */
function parseClearPair(cell: string): Pair | undefined {
  const pair = parsePair(cell);
  return isGeometry(cell) || !pair?.some(Number.isInteger) ? pair : undefined;
}

function inTwoColumns(first: Column, second: Column, isOrdered: boolean): Candidate {
  return {
    from: listHeadings([first, second]),
    isOrdered,
    read: (row) => toPair(cellOf(row, first), cellOf(row, second)),
  };
}

function inOneColumn(table: Table, column: Column): Candidate {
  const [example = ''] = sampleCells(table, column);
  return {
    from: column.heading,
    isOrdered: isGeometry(example),
    crs: /^SRID=(\d+)/i.exec(example)?.[1],
    read: (row) => parsePair(cellOf(row, column)),
  };
}

function noCoordinates({ columns, rows }: Table): ImportError {
  return new ImportError(
    [
      'The file has no coordinates that can be read, and Binocle does not look up addresses.',
      `Its columns: ${listHeadings(columns)}`,
      `Its first row: ${rows[0]?.cells.join(', ')}`,
      'If some columns do hold coordinates, name them with --lat and --lng, or with --position.',
    ]
      .map((line) => line.slice(0, MAX_LINE_LENGTH))
      .join('\n'),
  );
}
