import Papa from 'papaparse';
import { ImportError } from '../ImportError.ts';
import type { Ending } from '../reading.ts';
import { isSameText, tidy, type Row, type Table } from '../tables/table.ts';
import { HEADINGS } from '../words/vocabulary.ts';

// The empty one asks the parser to guess, which a title row or decimal commas can mislead.
const DELIMITERS = ['', ',', ';', '\t', '|'];

const MAX_ROWS_ABOVE_HEADER = 30;
const PREVIEW_CHARACTERS = 64 * 1024;
const MAX_HEADING_LENGTH = 60;

// Degrees or metres, which no header holds. A date such as 7.1.2027 is neither.
const COORDINATE = /(?<![\d.])\d+[.,]\d{3}|(?<![\w.])\d{6,7}\b/;

type Layout = { delimiter: string; headerIndex: number };

/** `namedHeadings` are those that the maintainer has given in options. */
export function readCsv(content: string, namedHeadings: string[]): Table {
  const text = content.replace(/\r\n?/g, '\n');
  const { delimiter, headerIndex } = findLayout(text, namedHeadings);

  const { data, errors } = Papa.parse<string[]>(text, { delimiter, transform: tidy });
  const openQuote = errors.find(({ type }) => type === 'Quotes');
  if (openQuote) {
    throw new ImportError(
      `Row ${Number(openQuote.row) + 1} has a stray quotation mark, or the file is cut off there.`,
    );
  }

  const headings = data[headerIndex] ?? [];
  const rows: Row[] = data
    .map((cells, index) => ({ label: `row ${index + 1}`, cells }))
    .slice(headerIndex + 1)
    .filter(({ cells }) => cells.some(Boolean));
  return {
    columns: headings.map((heading, index) => ({ heading, index })),
    rows,
    ending: text.endsWith('\n') ? 'whole' : judgeEnding(rows, headings.length),
  };
}

/** The header is the row, and the delimiter the one, that give the most known headings. */
function findLayout(text: string, namedHeadings: string[]): Layout {
  const isKnown = (cell: string): boolean =>
    namedHeadings.some((heading) => isSameText(heading, cell)) || isUsualHeading(cell);

  const layouts = DELIMITERS.flatMap((delimiter) => {
    const { data, meta } = Papa.parse<string[]>(text.slice(0, PREVIEW_CHARACTERS), {
      delimiter,
      preview: MAX_ROWS_ABOVE_HEADER,
    });
    return data
      .map((cells, headerIndex) => ({ cells: cells.filter(tidy), headerIndex }))
      .filter(({ cells }) => cells.length > 1 && !cells.some((cell) => COORDINATE.test(cell)))
      .map(({ cells, headerIndex }) => ({
        delimiter: meta.delimiter,
        headerIndex,
        known: new Set(cells.filter(isKnown)).size,
      }));
  });
  const [best] = layouts.sort((a, b) => b.known - a.known || a.headerIndex - b.headerIndex);
  return best ?? { delimiter: '', headerIndex: 0 };
}

function isUsualHeading(cell: string): boolean {
  const { lat, lng, north, east, x, y, position, name, address, place, street } = HEADINGS;
  return (
    cell.length <= MAX_HEADING_LENGTH &&
    ([lat, lng, north, east, x, y, position].some((terms) => terms.isIn(cell)) ||
      [name, address, place, street].some((terms) => terms.is(cell)))
  );
}

/** Some programs leave out a row's empty last cells, so only a row that alone is short counts. */
function judgeEnding(rows: Row[], width: number): Ending {
  const firstShort = rows.find(({ cells }) => cells.length < width);
  return firstShort && firstShort === rows.at(-1) ? 'cut' : 'unsure';
}
