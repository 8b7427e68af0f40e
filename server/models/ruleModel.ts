import type { CategoryId } from '@binocle/common';
import type { Database } from '../database/connect.ts';

export type Stream = { id: string; categoryId: CategoryId; fallbackId: string | null };

export type RegionBin = {
  id: string;
  categoryId: CategoryId;
  localName: string;
  colourHex: string | null;
  requiresDropoff: 0 | 1;
  noteId: string | null;
  sourceUrl: string | null;
  unlessConditionId: string | null;
  unlessBinId: string | null;
};

export type RegionRule = {
  subject: 'kind' | 'item';
  subjectId: string;
  streamId: string;
  /** Stream ids by condition id. */
  exceptions: Record<string, string>;
  /** How many layers above the region the rule was written. */
  distance: number;
};

/** What applies in one region, the nearest layer having won. */
export type RegionRules = {
  checkedOn: string;
  streams: Stream[];
  bins: RegionBin[];
  binIdByStream: Map<string, string | null>;
  rules: RegionRule[];
};

type RuleRow = Omit<RegionRule, 'exceptions'> & { exceptions: string };

export function getRulesVersion(database: Database): number {
  return Number(database.prepare('SELECT version FROM rules_version').pluck().get());
}

/** Every edited row adds one, so a bulk edit can have put the version ahead of the clock. */
export function raiseRulesVersion(database: Database): void {
  database.exec("UPDATE rules_version SET version = max(version + 1, unixepoch('now', '+1 hour'))");
}

export function getRegionRules(database: Database, regionId: string): RegionRules {
  const checkedOn = database.prepare(
    'SELECT max(checked_on) FROM layers WHERE id IN (SELECT layer_id FROM chains WHERE id = ?)',
  );
  const streams = database.prepare<[], Stream>(
    'SELECT id, category_id AS categoryId, fallback_id AS fallbackId FROM streams',
  );
  const bins = database.prepare<[string], RegionBin>(
    `SELECT bin_id AS id, category_id AS categoryId, local_name AS localName,
       colour_hex AS colourHex, requires_dropoff AS requiresDropoff, note_id AS noteId,
       source_url AS sourceUrl, unless_condition_id AS unlessConditionId,
       unless_bin_id AS unlessBinId
     FROM region_bins WHERE region_id = ?`,
  );
  const routes = database.prepare<[string], [string, string | null]>(
    'SELECT stream_id, bin_id FROM region_routes WHERE region_id = ?',
  );
  const rules = database.prepare<[string], RuleRow>(
    `SELECT subject, subject_id AS subjectId, stream_id AS streamId, exceptions, distance
     FROM region_rules WHERE region_id = ?`,
  );
  return {
    checkedOn: String(checkedOn.pluck().get(regionId)),
    streams: streams.all(),
    bins: bins.all(regionId),
    binIdByStream: new Map(routes.raw().all(regionId)),
    rules: rules.all(regionId).map((row) => ({ ...row, exceptions: JSON.parse(row.exceptions) })),
  };
}
