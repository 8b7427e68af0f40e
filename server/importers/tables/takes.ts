import type { Options } from '../options.ts';
import {
  asCentre,
  shareCategory,
  TAKES_NOTHING,
  takesAll,
  takesMaterials,
  takesSomething,
} from '../site.ts';
import type { Takes } from '../site.ts';
import { materialsIn, materialsInName } from '../words/materialsIn.ts';
import { HEADINGS, SITE_WORDS, VALUES } from '../words/vocabulary.ts';
import { findStatements, type Statement } from './statements.ts';
import {
  cellOf,
  findColumns,
  type Field,
  type Row,
  type Table,
  type TableContext,
} from './table.ts';

const PACKAGING_STATION: Takes = { categories: ['recycling', 'glass', 'paper'], materials: [] };

export function takesFromOptions({ category, material }: Options): Takes {
  return takesAll([{ categories: category, materials: [] }, takesMaterials(material)]);
}

/**
 * Reads what each site takes. Its own columns count first, then the options or else the file's name,
 * and its own name where nothing else speaks.
 */
export function findTakes(table: Table, context: TableContext): Field<Takes | 'litterBin'> {
  const statements = findStatements(table, context.options.materials);
  const nameColumns = [HEADINGS.name, HEADINGS.address].flatMap((terms) =>
    findColumns(table, terms),
  );

  const given = takesFromOptions(context.options);
  // "Glass and clothes" does not say which site takes which.
  const title =
    takesSomething(given) || VALUES.conjunction.isIn(context.fileName) ? '' : context.fileName;
  const assumed = takesSomething(given) ? given : takesFromTitle(title);
  const titleKind = withKind(TAKES_NOTHING, title);

  // A list of bottle banks may have a column for clothes and none for glass.
  const inColumns = takesAll([...new Set(table.rows.map(statements.read))].flatMap(mentionedIn));
  const isAssumedOfAll = takesSomething(assumed) && !shareCategory(assumed, inColumns);

  function read(row: Row): Takes | 'litterBin' {
    const { takes, refuses, kind } = statements.read(row);
    const name = nameColumns.map((column) => cellOf(row, column)).find(Boolean) ?? '';
    const words = `${kind}, ${name}`;
    const takesOnlyRefuse = takes.materials.every((id) => id === 'general');
    if (takesOnlyRefuse && SITE_WORDS.litterBin.isIn(words)) return 'litterBin';

    if (takesSomething(takes))
      return withKind(isAssumedOfAll ? takesAll([takes, assumed]) : takes, words);
    if (takesSomething(assumed))
      return withKind(shareCategory(assumed, refuses) ? TAKES_NOTHING : assumed, words);
    const named = withKind(takesMaterials(materialsInName(name)), words);
    return takesSomething(named) ? named : titleKind;
  }

  const fallback = takesAll([assumed, titleKind]).categories.join(', ');
  const origin = takesSomething(given) ? 'the options' : "the file's name";
  const from = [statements.from, fallback && `${origin} (${fallback})`]
    .filter(Boolean)
    .join('; then ');
  return { from: from || "the sites' names", read };
}

const mentionedIn = ({ takes, refuses }: Statement): Takes[] => [takes, refuses];

function takesFromTitle(title: string): Takes {
  // Towns have such names: Wood Green, Welwyn Garden City.
  const materials = materialsIn(title.replace(/wood|garden(?!.?waste)/gi, ''));
  return new Set(materials).size === 1 ? takesMaterials(materials) : TAKES_NOTHING;
}

/** Adds what follows from the kind of site that the words name. */
function withKind(takes: Takes, words: string): Takes {
  if (SITE_WORDS.centre.isIn(words)) return asCentre(takes);
  const isStation = takes.materials.length === 0 && SITE_WORDS.packagingStation.isIn(words);
  return isStation ? takesAll([takes, PACKAGING_STATION]) : takes;
}
