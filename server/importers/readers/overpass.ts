import { z } from 'zod';
import { ImportError } from '../ImportError.ts';
import type { Pair } from '../tables/coordinates.ts';
import { checkShape } from './json.ts';
import { toOsmPlaces, type OsmElement } from './osmElements.ts';
import type { OsmPlace } from './osmTags.ts';

const pointSchema = z.object({ lat: z.number().optional(), lon: z.number().optional() });

const elementSchema = pointSchema.extend({
  type: z.string(),
  id: z.number(),
  tags: z.record(z.string(), z.coerce.string()).default({}),
  center: pointSchema.default({}),
  bounds: z.record(z.string(), z.number()).default({}),
  nodes: z.array(z.number()).default([]),
  members: z.array(z.object({ type: z.string(), ref: z.number() })).default([]),
});

const replySchema = z.object({ elements: z.array(elementSchema), remark: z.string().default('') });

export function readOverpass(json: unknown): OsmPlace[] {
  const { elements, remark } = checkShape(json, replySchema, 'an Overpass reply');
  if (remark.includes('error')) {
    throw new ImportError(`Overpass did not finish the query, so points are missing: ${remark}`);
  }
  return toOsmPlaces(elements.map(toOsmElement));
}

function toOsmElement(element: z.infer<typeof elementSchema>): OsmElement {
  const { type, id, tags, center, bounds, nodes, members } = element;
  const pairs = [
    [element.lon, element.lat],
    [center.lon, center.lat],
    [bounds.minlon, bounds.minlat],
    [bounds.maxlon, bounds.maxlat],
  ];
  const parts = [...nodes.map((ref) => ({ type: 'node', ref })), ...members];
  return {
    label: `${type}/${id}`,
    tags,
    pairs: pairs.filter((pair): pair is Pair => !pair.includes(undefined)),
    parts: parts.map((part) => `${part.type}/${part.ref}`),
  };
}
