import { readFileSync } from 'node:fs';
import { COUNTRY_CODES } from '@binocle/common';
import Papa from 'papaparse';
import { toAddressBytes } from '../../server/geography/addresses.ts';
import { ADDRESSES_FILE } from '../../server/geography/files.ts';
import { writeCompressed } from './output.ts';
import { sourcePath } from './sources.ts';

type Range = { first: bigint; last: bigint; country: string };

const ELSEWHERE = '--';

export function writeAddressTable(): void {
  // A range that follows another with no gap overwrites the entry that closed it.
  const countryFrom = new Map([[0n, ELSEWHERE]]);
  for (const { first, last, country } of [...readRanges('geoip'), ...readRanges('geoip6')]) {
    countryFrom.set(first, country).set(last + 1n, ELSEWHERE);
  }
  const records = [...countryFrom].flatMap(([first, country]) => [
    Buffer.from(first.toString(16).padStart(32, '0'), 'hex'),
    Buffer.from(country),
  ]);
  writeCompressed(ADDRESSES_FILE, Buffer.concat(records));
}

/** The covered countries' ranges, which the source lists in order of address. */
function readRanges(file: string): Range[] {
  const text = readFileSync(sourcePath('addresses', file), 'utf8');
  const { data } = Papa.parse<[string, string, string]>(text, { comments: '#', delimiter: ',' });
  return data
    .filter(([, , country]) => COUNTRY_CODES.some((code) => code === country))
    .map(([first, last, country]) => ({ first: toNumber(first), last: toNumber(last), country }));
}

function toNumber(address: string): bigint {
  return BigInt(`0x${toAddressBytes(address).toString('hex')}`);
}
