import type { Position, Region } from '@binocle/common';
import proj4 from 'proj4';
import { findRegionId } from '../../geography/locate.ts';
import { ImportError } from '../ImportError.ts';
import { fold, parseTerms } from '../words/terms.ts';
import { STREET_WORDS } from '../words/vocabulary.ts';
import type { Pair } from './coordinates.ts';
import { GRIDS, GRIDS_WITH_X_EAST, requireGrid, type Grid } from './grids.ts';
import { shareOf } from './table.ts';

export type Projection = { name: string; toPosition: (pair: Pair) => Position };

export type Evidence = {
  /** Some rows' coordinates, each with all the text of its row. */
  samples: { pair: Pair; text: string }[];
  /** Whether the first of a pair is said to be the easting. X and Y leave that open. */
  isOrdered: boolean;
  /** The grid that the file or the maintainer declares. */
  crs: string | undefined;
  /** The file's name and the headings of the coordinates. */
  titles: string;
  regions: Region[];
};

/** A way to read the coordinates, and the region in which it puts each sample. */
type Trial = Projection & { grid: Grid; landings: { region?: Region; text: string }[] };

const MIN_SHARE_IN_COUNTRY = 0.6;
const SHARE_THAT_MAY_BE_TYPOS = 0.1;
const MIN_SHARE_OF_ROWS_AS_CLUE = 0.3;

// In every covered country the latitude is larger than the longitude, so their order is no riddle.
const DEGREES: Projection = {
  name: 'degrees',
  toPosition: ([x, y]) => ({ lat: Math.max(x, y), lng: Math.min(x, y) }),
};

/**
 * Finds the one grid that puts the points in its own country. Where several do, the file itself
 * must say which it means. The error is returned, since other columns may be clearer.
 */
export function chooseGrid(evidence: Evidence): Projection | ImportError {
  const { samples, crs, titles } = evidence;
  const example = `The coordinates, such as ${samples[0]?.pair.join(' and ')},`;
  const nowhere = `${example} lie in none of the countries that Binocle covers`;

  if (shareOf(samples, ({ pair }) => pair.every((value) => Math.abs(value) <= 180)) >= 0.5) {
    const isCovered = samples.some(({ pair }) => findRegionId(DEGREES.toPosition(pair)));
    return isCovered ? DEGREES : new ImportError(`${nowhere}.`);
  }

  const fitting = findFitting(crs ? [requireGrid(crs)] : GRIDS, evidence);
  const [chosen, ...rivals] = [namesGrid, namesRegion, hasLocalStreets].reduce((trials, clue) => {
    const backed = trials.filter((trial) => clue(trial, titles));
    return backed.length > 0 ? backed : trials;
  }, fitting);

  if (!chosen) {
    const advice =
      'Name their grid with --crs, or check that a spreadsheet kept the decimal marks.';
    return new ImportError(`${nowhere}, in ${crs ?? 'any known grid'}. ${advice}`);
  }
  if (rivals.length === 0) return chosen;
  return new ImportError(
    [
      `${example} can be read in several ways:`,
      ...[chosen, ...rivals].map(describe),
      'Name the grid with --crs, and the order with --lat NORTHING_COLUMN --lng EASTING_COLUMN.',
    ].join('\n'),
  );
}

function findFitting(grids: Grid[], evidence: Evidence): Trial[] {
  const swappable = grids.filter(({ id }) => !GRIDS_WITH_X_EAST.includes(id));
  const straight = grids.map((grid) => tryGrid(grid, false, evidence));
  const swapped = swappable.map((grid) => tryGrid(grid, true, evidence));
  const asOrdered = evidence.isOrdered ? keepBest(straight) : [];
  return asOrdered.length > 0 ? asOrdered : keepBest([...straight, ...swapped]);
}

function keepBest(trials: Trial[]): Trial[] {
  const fit = ({ landings }: Trial): number => shareOf(landings, ({ region }) => region);
  const best = Math.max(...trials.map(fit));
  const least = Math.max(MIN_SHARE_IN_COUNTRY, best - SHARE_THAT_MAY_BE_TYPOS);
  return trials.filter((trial) => fit(trial) >= least);
}

function tryGrid(grid: Grid, isNorthingFirst: boolean, { samples, regions }: Evidence): Trial {
  const converter = proj4(grid.definition, 'WGS84');
  const toPosition = ([x, y]: Pair): Position => {
    const [lng, lat] = converter.forward<Pair>(isNorthingFirst ? [y, x] : [x, y]);
    return { lat, lng };
  };
  const ownRegions = regions.filter(({ id }) => grid.areas.some((area) => id.startsWith(area)));
  const landings = samples.map(({ pair, text }) => {
    const position = toPosition(pair);
    const regionId = Number.isFinite(position.lat + position.lng) && findRegionId(position);
    return { text, region: ownRegions.find(({ id }) => id === regionId) };
  });
  const name = `${grid.id} (${grid.name}${isNorthingFirst ? ', northing first' : ''})`;
  return { name, toPosition, grid, landings };
}

function namesGrid({ grid }: Trial, titles: string): boolean {
  const names = [grid.id.replace('EPSG:', ''), grid.aliases].filter(Boolean);
  return parseTerms(names.join()).isIn(titles);
}

function namesRegion(trial: Trial, titles: string): boolean {
  return holdsInManyRows(trial, (region, text) => {
    const words = ` ${fold(`${titles} ${text}`)} `;
    return [region.name, ...region.aliases].some((name) => words.includes(` ${fold(name)} `));
  });
}

function hasLocalStreets(trial: Trial): boolean {
  return holdsInManyRows(trial, (region, text) => STREET_WORDS[region.countryCode].isIn(text));
}

function holdsInManyRows(
  { landings }: Trial,
  clue: (region: Region, text: string) => boolean,
): boolean {
  const share = shareOf(landings, ({ region, text }) => region && clue(region, text));
  return share >= MIN_SHARE_OF_ROWS_AS_CLUE;
}

function describe({ name, landings }: Trial): string {
  const region = landings.find((landing) => landing.region)?.region;
  return `  ${name} puts them in ${region?.name}, ${region?.countryCode}`;
}
