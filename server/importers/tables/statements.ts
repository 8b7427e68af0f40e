import type { MaterialId } from '@binocle/common';
import { takesMaterials, type Takes } from '../site.ts';
import { materialsIn } from '../words/materialsIn.ts';
import { HEADINGS, SITE_WORDS, VALUES } from '../words/vocabulary.ts';
import { parseAnswer } from './answers.ts';
import { cellOf, isSameText, listHeadings, requireColumn, sampleCells, shareOf } from './table.ts';
import type { Column, Field, Row, Table } from './table.ts';

/** What the columns about materials say of one row. */
export type Statement = {
  takes: Takes;
  /** What is answered with a plain no. */
  refuses: Takes;
  /** The words that may name the kind of site. */
  kind: string;
};

const MIN_SHARE_OF_MATERIALS = 0.7;

/** Reads the yes-or-no columns that a material heads, and the columns that list materials. */
export function findStatements(table: Table, namedHeadings: string[]): Field<Statement> {
  const flags = table.columns.filter((column) => isFlag(table, column));
  const lists =
    namedHeadings.length > 0
      ? namedHeadings.map((heading) => requireColumn(table, heading))
      : table.columns.filter((column) => isList(table, column));
  const columns = [...new Set([...lists, ...flags])];

  function state(row: Row): Statement {
    const answered = (answer: boolean): string[] =>
      flags.filter((flag) => parseFlag(flag, cellOf(row, flag)) === answer).map(subjectOf);
    const texts = [...lists.map((list) => cellOf(row, list)), ...answered(true)];
    return {
      takes: takesMaterials(texts.flatMap(materialsIn)),
      refuses: takesMaterials(answered(false).flatMap(materialsIn)),
      kind: texts.join(', '),
    };
  }

  // Most rows repeat another's answers.
  const stated = new Map<string, Statement>();
  return {
    from: listHeadings(columns),
    read(row) {
      const key = columns.map((column) => cellOf(row, column)).join('\n');
      const statement = stated.get(key) ?? state(row);
      stated.set(key, statement);
      return statement;
    },
  };
}

/** The "No" of "No of glass banks" denies nothing. */
const subjectOf = ({ heading }: Column): string => heading.replace(/^no[\s_.]+of/i, '');

/** Some files answer the column "Glass" with "Glass". */
function parseFlag(flag: Column, cell: string): boolean | undefined {
  return isSameText(cell, flag.heading) || parseAnswer(cell);
}

function isFlag(table: Table, column: Column): boolean {
  const subject = subjectOf(column);
  return (
    (materialsIn(subject).length > 0 || SITE_WORDS.centre.is(subject)) &&
    shareOf(sampleCells(table, column), (cell) => parseFlag(column, cell) !== undefined) >= 0.5
  );
}

function isList(table: Table, column: Column): boolean {
  const { heading } = column;
  if (VALUES.negation.isIn(heading)) return false;

  const cells = sampleCells(table, column);
  if (HEADINGS.materials.is(heading)) return cells.some(namesMaterialOrKind);
  const { name, address, place, street } = HEADINGS;
  return (
    ![name, address, place, street].some((terms) => terms.is(heading)) && areListsOfMaterials(cells)
  );
}

function namesMaterialOrKind(cell: string): boolean {
  return (
    materialsIn(cell).length > 0 || Object.values(SITE_WORDS).some((terms) => terms.isIn(cell))
  );
}

/** Under an unknown heading, nearly all must be materials, and not all the same: that is a firm. */
function areListsOfMaterials(cells: string[]): boolean {
  const parts: MaterialId[][] = cells.flatMap((cell) => cell.split(/[,;|]/)).map(materialsIn);
  const share = shareOf(parts, (materials) => materials.length > 0);
  return share >= MIN_SHARE_OF_MATERIALS && new Set(parts.flat()).size > 1;
}
