import { Delaunay } from 'd3-delaunay';
import { reshape, saveLayer, toArea, type Area } from './mapshaper.ts';
import { drawUkLand } from './pieces.ts';
import type { ListedPostcode } from './postcodeDirectory.ts';

const NATIONAL_GRID =
  '+proj=tmerc +lat_0=49 +lon_0=-2 +k=0.9996012717 +x_0=400000 +y_0=-100000 +ellps=airy ' +
  '+towgs84=446.448,-125.157,542.06,0.15,0.247,0.842,-20.489 +units=m';
const GRID_BOUNDS_M: Delaunay.Bounds = [-50_000, -50_000, 750_000, 1_300_000];

// Together these boxes hold Northern Ireland and its half of the North Channel.
const NORTHERN_IRELAND = ['-11,53.9,-5.3,55.15', '-11,55,-5.95,55.45'];

/**
 * No open package draws Great Britain's councils, so each is drawn as the ground that is nearer to
 * one of its postcodes than to any other. The areas run out to the edge of the UK's waters.
 */
export function drawBritishCouncils(postcodes: ListedPostcode[], countries: Area[]): Area[] {
  const sites = keepThoseOnBorders(postcodes.filter(({ easting }) => easting > 0));
  const voronoi = triangulate(sites).voronoi(GRID_BOUNDS_M);
  const cells = sites.map(({ regionId }, index) =>
    toArea(regionId, { type: 'Polygon', coordinates: [voronoi.cellPolygon(index)] }),
  );
  const uk = countries.filter(({ properties }) => properties.id === 'GB');
  return reshape(
    cells,
    `snap-interval=0.01
     -dissolve id
     -simplify dp interval=15
     -proj init='${NATIONAL_GRID}' crs=wgs84
     -clean
     -clip ${saveLayer('uk', uk)}
     ${NORTHERN_IRELAND.map((box) => `-erase bbox=${box}`).join(' ')}`,
  );
}

export function trimToLand(councils: Area[]): Area[] {
  return reshape(councils, `-clip ${saveLayer('land', drawUkLand())}`);
}

/** A postcode whose neighbours are all in its own council moves no border, and most are such. */
function keepThoseOnBorders(postcodes: ListedPostcode[]): ListedPostcode[] {
  const triangles = triangulate(postcodes);
  return postcodes.filter(({ regionId }, index) =>
    [...triangles.neighbors(index)].some((other) => postcodes[other]?.regionId !== regionId),
  );
}

function triangulate(postcodes: ListedPostcode[]): Delaunay<ListedPostcode> {
  return Delaunay.from(
    postcodes,
    ({ easting }) => easting,
    ({ northing }) => northing,
  );
}
