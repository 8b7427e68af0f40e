import { POSTCODES_FILE } from '../../server/geography/files.ts';
import { sectorOf, type PostcodeTable } from '../../server/geography/postcodes.ts';
import { group, groupSort } from 'd3-array';
import { writeCompressed } from './output.ts';
import type { ListedPostcode } from './postcodeDirectory.ts';

/** `outcodes` gives the councils of outcodes whose whole postcodes may not be bundled. */
export function writePostcodeTable(
  postcodes: ListedPostcode[],
  outcodes: PostcodeTable['councils'],
): void {
  const table: PostcodeTable = { councils: { ...outcodes }, incodes: {} };

  for (const [outcode, rows] of group(postcodes, (row) => row.outcode)) {
    table.councils[outcode] = rankCouncils(rows);
  }
  for (const [sector, rows] of group(postcodes, (row) => sectorOf(row.outcode, row.incode))) {
    const councils = rankCouncils(rows);
    table.councils[sector] = councils;
    if (councils.length > 1) table.incodes[sector] = listIncodesByCouncil(rows);
  }

  writeCompressed(POSTCODES_FILE, JSON.stringify(table));
}

/** The council with the most rows comes first. */
export function rankCouncils(rows: { regionId: string }[]): string[] {
  return groupSort(
    rows,
    (ofCouncil) => -ofCouncil.length,
    ({ regionId }) => regionId,
  );
}

function listIncodesByCouncil(rows: ListedPostcode[]): Record<string, string> {
  const byCouncil = [...group(rows, ({ regionId }) => regionId)];
  return Object.fromEntries(
    byCouncil.map(([regionId, own]) => [regionId, own.map(({ incode }) => incode).join(' ')]),
  );
}
