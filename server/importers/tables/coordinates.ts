/** Two coordinates as a file gives them, before it is known which grid they are in. */
export type Pair = [x: number, y: number];

const PLAIN_NUMBER = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

// "434,694" is thousands, because no latitude or longitude in Europe has three whole digits.
const WHOLE_THOUSANDS = /^[+-]?([1-9]\d\d[.,]\d{3}|\d{1,3}([.,])\d{3}(\2\d{3})+)$/;
const THOUSANDS_MARK = /[.,](?=\d{3}[.,])/g;

const PART = String.raw`\d+(?:[.,]\d+)?`;
const COMPASS_DEGREES = new RegExp(
  `^(?<before>[-NSEOW])?(?<degrees>${PART})[°º]?` +
    `(?:(?<=[°º])(?<minutes>${PART})['′’](?:(?<seconds>${PART})(?:["″”]|'')?)?)?(?<after>[NSEOW])?$`,
  'i',
);

const WELL_KNOWN_TEXT =
  /^(SRID=\d+;)?\s*(MULTI)?(POINT|LINESTRING|POLYGON)\s*Z?M?\s*(?<list>\(.*\))$/i;
const GEOJSON_TEXT = /"coordinates":\s*(?<list>\[[-\d\s.,[\]]*\])/;

// In order, so that "47,4; 9,3" and "47,4, 9,3" keep their decimal commas.
const PAIR_SEPARATORS = [
  /[;/|]/,
  /,\s/,
  /(?<=[NS])\s(?=.*[EOW]$)/,
  /\s/,
  /,/,
  /(?<=^[^,]*,[^,]*),/,
];

/** Reads a coordinate as people write it: 51.94, "51,94", "5 339 334,09" or 51°56'24"N. */
export function parseCoordinate(cell: string): number | undefined {
  const text = cell.replace(/^'|(?<![.,])\s/g, '').replace(/^[−–]/, '-');
  if (/[°º]|^[NSEOW]|[NSEOW]$/i.test(text)) return parseCompassDegrees(text);

  const digits = text.replace(/['’]/g, '');
  if (WHOLE_THOUSANDS.test(digits)) return Number(digits.replace(/[.,]/g, ''));
  const plain = digits.replace(THOUSANDS_MARK, '').replace(',', '.');
  return PLAIN_NUMBER.test(plain) && Number.isFinite(Number(plain)) ? Number(plain) : undefined;
}

function parseCompassDegrees(text: string): number | undefined {
  const parts = COMPASS_DEGREES.exec(text)?.groups;
  if (!parts) return undefined;
  const read = (part = '0'): number => Number(part.replace(',', '.'));
  const size = read(parts.degrees) + read(parts.minutes) / 60 + read(parts.seconds) / 3600;
  return /[-SW]/i.test(parts.before ?? parts.after ?? '') ? -size : size;
}

/** Exports write 0 for a coordinate that is not known, so "0, 0" is no position. */
export function toPair(first: string, second: string): Pair | undefined {
  const [x, y] = [parseCoordinate(first), parseCoordinate(second)];
  return x === undefined || y === undefined || (x === 0 && y === 0) ? undefined : [x, y];
}

/** Whether the cell is a geometry, whose coordinates are in a set order: east, then north. */
export const isGeometry = (cell: string): boolean =>
  WELL_KNOWN_TEXT.test(cell) || GEOJSON_TEXT.test(cell);

/** Reads a cell that holds both coordinates: "47.40, 9.31", "POINT (9.31 47.40)" or GeoJSON. */
export function parsePair(cell: string): Pair | undefined {
  const wellKnown = WELL_KNOWN_TEXT.exec(cell)?.groups?.list;
  if (wellKnown) return middleOfList(wellKnown.split(','));
  const geoJson = GEOJSON_TEXT.exec(cell)?.groups?.list;
  if (geoJson) return middleOfList(geoJson.split(']'));

  const text = cell.replace(/^[([]|[)\]]$/g, '').trim();
  for (const separator of PAIR_SEPARATORS) {
    const [first = '', second = '', ...rest] = text.split(separator);
    const pair = rest.length === 0 && toPair(first, second);
    if (pair) return pair;
  }
  return undefined;
}

function middleOfList(corners: string[]): Pair | undefined {
  return middleOfCoordinates(corners.map((corner) => corner.match(/[-+\d.e]+/gi)?.map(Number)));
}

/** The middle of GeoJSON coordinates of any depth, from a point's to a multipolygon's. */
export function middleOfCoordinates(coordinates: unknown): Pair | undefined {
  return middleOf(listPairs(coordinates));
}

function listPairs(coordinates: unknown): Pair[] {
  if (!Array.isArray(coordinates)) return [];
  if (coordinates.some(Array.isArray)) return coordinates.flatMap(listPairs);
  const pair = toPair(String(coordinates[0]), String(coordinates[1]));
  return pair ? [pair] : [];
}

/** The middle of the box around the pairs. */
export function middleOf(pairs: Pair[]): Pair | undefined {
  if (pairs.length <= 1) return pairs[0];
  const middle = (axis: 0 | 1): number => {
    const values = pairs.map((pair) => pair[axis]).sort((a, b) => a - b);
    return (Number(values[0]) + Number(values.at(-1))) / 2;
  };
  return [middle(0), middle(1)];
}
