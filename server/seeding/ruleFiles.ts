import { readdirSync } from 'node:fs';
import path from 'node:path';
import { categoryIdSchema } from '@binocle/common';
import { z } from 'zod';
import { blankAsNull, readCsv } from './dataFiles.ts';
import { readLayerFile, type Layer } from './layerFile.ts';
import type { RegionRow } from './regionFiles.ts';
import type { Row, Tables } from './tables.ts';

const streamRow = z.object({
  stream: z.string(),
  category: categoryIdSchema,
  fallback: blankAsNull,
});

export function readRuleFiles(folder: string, regions: RegionRow[]): Tables {
  const layers = readdirSync(folder)
    .filter((file) => file.endsWith('.yaml'))
    .flatMap((file) => readLayerFile(path.join(folder, file)));
  const layerIds = new Set(layers.map(({ id }) => id));
  const unlistedRegions = regions.filter(({ id }) => !layerIds.has(id));

  return {
    streams: readCsv(path.join(folder, 'streams.csv'), streamRow).map((row) => ({
      id: row.stream,
      category_id: row.category,
      fallback_id: row.fallback,
    })),
    bundled_layers: [
      ...layers.map(layerRow),
      ...unlistedRegions.map(({ id, country_code }) => layerRow({ id, parent: country_code })),
    ],
    bundled_bins: layers.flatMap(binRows),
    bundled_routes: layers.flatMap(routeRows),
    bundled_rules: layers.flatMap((layer) => [
      ...ruleRows(layer.id, 'kind', layer.kinds),
      ...ruleRows(layer.id, 'item', layer.items),
    ]),
  };
}

function layerRow(layer: Pick<Layer, 'id' | 'parent' | 'checked' | 'authority'>): Row {
  return {
    id: layer.id,
    parent_id: layer.parent ?? null,
    checked_on: layer.checked ?? null,
    authority_name: layer.authority?.name ?? null,
    authority_url: layer.authority?.url ?? null,
  };
}

function binRows(layer: Layer): Row[] {
  return Object.entries(layer.bins).map(([binId, bin]) => ({
    layer_id: layer.id,
    bin_id: binId,
    category_id: bin.category,
    local_name: bin.name,
    colour_hex: bin.colour ?? null,
    requires_dropoff: bin.dropoff === undefined ? null : Number(bin.dropoff),
    note_id: bin.note ?? null,
    source_url: bin.source ?? null,
    unless_condition_id: bin.unless?.when ?? null,
    unless_bin_id: bin.unless?.bin ?? null,
  }));
}

function routeRows(layer: Layer): Row[] {
  const route = (streamId: string, binId: string | null): Row => ({
    layer_id: layer.id,
    stream_id: streamId,
    bin_id: binId,
  });
  return [
    ...Object.entries(layer.bins).flatMap(([binId, bin]) =>
      bin.takes.map((streamId) => route(streamId, binId)),
    ),
    ...layer.without.map((streamId) => route(streamId, null)),
  ];
}

function ruleRows(layerId: string, subject: 'kind' | 'item', rules: Layer['kinds']): Row[] {
  return Object.entries(rules).map(([subjectId, rule]) => ({
    layer_id: layerId,
    subject,
    subject_id: subjectId,
    stream_id: rule.stream,
    exceptions: JSON.stringify(rule.except),
  }));
}
