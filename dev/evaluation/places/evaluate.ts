import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { lookupReplySchema, POSITION_DECIMALS, postcodeReplySchema } from '@binocle/common';
import { group } from 'd3-array';
import { z } from 'zod';
import { readCsv } from '../../../server/seeding/dataFiles.ts';
import { startProductionServer, type ProductionServer } from '../../support/productionServer.ts';

// A blank region_id labels a place that is not covered.
const pointRow = z.object({
  lat: z.coerce.number(),
  lng: z.coerce.number(),
  place: z.string().default(''),
  region_id: z.string(),
});
const postcodeRow = z.object({ postcode: z.string(), region_id: z.string() });

type Outcome = { set: string; input: string; expected: string; found: string; others: string[] };

/** Scores points.csv and postcodes.csv over HTTP. With --misses, it also lists each wrong row. */
export async function evaluate(target: string, options: string[]): Promise<void> {
  const { values } = parseArgs({ args: options, options: { misses: { type: 'boolean' } } });
  const postcodesFile = path.join(target, 'postcodes.csv');
  const server = await startProductionServer();
  try {
    report('Positions', await tryPoints(server, path.join(target, 'points.csv')), values.misses);
    if (existsSync(postcodesFile)) {
      report('Postcodes', await tryPostcodes(server, postcodesFile), values.misses);
    }
  } finally {
    await server.stop();
  }
}

async function tryPoints(server: ProductionServer, file: string): Promise<Outcome[]> {
  const outcomes: Outcome[] = [];
  for (const { lat, lng, place, region_id } of readCsv(file, pointRow)) {
    const query = `lat=${lat.toFixed(POSITION_DECIMALS)}&lng=${lng.toFixed(POSITION_DECIMALS)}`;
    const response = await server.call(`/regions/lookup?${query}`);
    const { region, nearby } = lookupReplySchema.parse(await response.json());
    outcomes.push({
      set: region_id.slice(0, 2) || 'Not covered',
      input: `${place} ${lat}, ${lng}`,
      expected: region_id,
      found: region?.id ?? '',
      others: nearby.map(({ id }) => id),
    });
  }
  return outcomes;
}

async function tryPostcodes(server: ProductionServer, file: string): Promise<Outcome[]> {
  const outcomes: Outcome[] = [];
  for (const { postcode, region_id } of readCsv(file, postcodeRow)) {
    const response = await server.call(`/regions/postcode/${encodeURIComponent(postcode)}`);
    const body: unknown = await response.json();
    const regions = response.ok ? postcodeReplySchema.parse(body).regions : [];
    const [found = '', ...others] = regions.map(({ id }) => id);
    const set = region_id.startsWith('GB-N') ? 'Northern Ireland' : 'Great Britain';
    outcomes.push({ set, input: postcode, expected: region_id, found, others });
  }
  return outcomes;
}

const isRight = ({ expected, found }: Outcome): boolean => found === expected;
const isOffered = (outcome: Outcome): boolean =>
  isRight(outcome) || outcome.others.includes(outcome.expected);

function report(title: string, outcomes: Outcome[], listMisses = false): void {
  const sets = group(outcomes, ({ set }) => set).set('All', outcomes);
  console.log(title);
  console.table(Object.fromEntries([...sets].map(([set, rows]) => [set, score(rows)])));
  if (listMisses) console.table(outcomes.filter((outcome) => !isRight(outcome)));
}

function score(outcomes: Outcome[]): Record<string, number> {
  const percent = (passes: (outcome: Outcome) => boolean): number =>
    Number(((100 * outcomes.filter(passes).length) / outcomes.length).toFixed(2));
  return { rows: outcomes.length, 'right %': percent(isRight), 'offered %': percent(isOffered) };
}
