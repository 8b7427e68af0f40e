import type { Postcode } from '@binocle/common';
import { loadOnce, POSTCODES_FILE } from './files.ts';

export type PostcodeTable = {
  /** The councils of each outcode ("SW1A") and each sector ("SW1A 1"), likeliest first. */
  councils: Record<string, string[]>;
  /** For a sector that spans councils, each council's incodes: "1AA 1AB". */
  incodes: Record<string, Record<string, string>>;
};

const table = loadOnce(POSTCODES_FILE, (bytes): PostcodeTable => JSON.parse(bytes.toString()));

export const sectorOf = (outcode: string, incode: string): string => `${outcode} ${incode[0]}`;

/** The councils that a postcode could be in: one if it is listed, none if its outcode is not. */
export function findCouncilIds({ outcode, incode }: Postcode): string[] {
  const { councils, incodes } = table();
  const ofOutcode = councils[outcode] ?? [];
  if (!incode) return ofOutcode;

  const sector = sectorOf(outcode, incode);
  const candidates = councils[sector] ?? ofOutcode;
  const listed = candidates.find((id) => incodes[sector]?.[id]?.includes(incode));
  return listed ? [listed] : candidates;
}
