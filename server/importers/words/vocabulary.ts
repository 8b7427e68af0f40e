import { COUNTRY_CODES } from '@binocle/common';
import { z } from 'zod';
import { readWordFile, termsSchema, type Terms } from './terms.ts';

function readLists<const Key extends string>(
  file: string,
  keys: readonly Key[],
): Record<Key, Terms> {
  return readWordFile(file, z.record(z.literal(keys), termsSchema));
}

export const HEADINGS = readLists('headings.yaml', [
  'lat',
  'lng',
  'north',
  'east',
  'x',
  'y',
  'position',
  'name',
  'address',
  'place',
  'street',
  'streetSide',
  'houseNumber',
  'hours',
  'weekday',
  'materials',
  'public',
  'private',
  'access',
  'active',
  'closed',
  'status',
]);

export const VALUES = readLists('values.yaml', [
  'yes',
  'no',
  'private',
  'closed',
  'negation',
  'conjunction',
]);

export const SITE_WORDS = readLists('sites.yaml', ['centre', 'packagingStation', 'litterBin']);

export const STREET_WORDS = readLists('streets.yaml', COUNTRY_CODES);
