import { findPositions } from '../tables/positions.ts';
import { cellOf, type Row, type Table, type TableContext } from '../tables/table.ts';
import { isDropOff, type OsmPlace, type Tags } from './osmTags.ts';

const OSM_HEADING = /^(@id|osm_id|vending|recycling_type|recycling:.+)$/;

/** Whether the columns are OpenStreetMap's tags, as in an export from overpass turbo or osmium. */
export function hasOsmTags({ columns }: Table): boolean {
  const headings = columns.map(({ heading }) => heading);
  return headings.includes('amenity') && headings.some((heading) => OSM_HEADING.test(heading));
}

export function readOsmTable(table: Table, context: TableContext): OsmPlace[] {
  const positions = findPositions(table, context);
  const tagsOf = (row: Row): Tags =>
    Object.fromEntries(
      table.columns
        .filter((column) => cellOf(row, column))
        .map((column) => [column.heading, cellOf(row, column)]),
    );

  return table.rows.flatMap((row) => {
    const tags = tagsOf(row);
    const label = tags['@id'] ?? row.label;
    return isDropOff(tags) ? { label, tags, position: positions.read(row) } : [];
  });
}
