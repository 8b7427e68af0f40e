import { COUNTRY_CODES, type CountryCode } from '@binocle/common';
import ipaddr from 'ipaddr.js';
import { ADDRESSES_FILE, loadOnce } from './files.ts';

// The file is a sorted run of records: the first address of a range, then a country's two letters.
// A range lasts until the next begins, and the first begins at address zero.
const ADDRESS_BYTES = 16;
const RECORD_BYTES = ADDRESS_BYTES + 2;

const records = loadOnce(ADDRESSES_FILE, (bytes) => bytes);

/** Null for an address that is malformed, private or outside the covered countries. */
export function findCountryOfAddress(address: string): CountryCode | null {
  if (!ipaddr.isValid(address)) return null;
  const letters = findRecord(toAddressBytes(address)).toString('ascii', ADDRESS_BYTES);
  return COUNTRY_CODES.find((code) => code === letters) ?? null;
}

/** IPv4 is mapped into IPv6, so that one table serves both. */
export function toAddressBytes(address: string): Buffer {
  const parsed = ipaddr.parse(address);
  const ipv6 = parsed instanceof ipaddr.IPv4 ? parsed.toIPv4MappedAddress() : parsed;
  return Buffer.from(ipv6.toByteArray());
}

/** The last record that begins at or before the address. */
function findRecord(address: Buffer): Buffer {
  let low = 0;
  let high = records().length / RECORD_BYTES - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (address.compare(recordAt(middle), 0, ADDRESS_BYTES) >= 0) low = middle;
    else high = middle - 1;
  }
  return recordAt(low);
}

function recordAt(index: number): Buffer {
  return records().subarray(index * RECORD_BYTES, (index + 1) * RECORD_BYTES);
}
