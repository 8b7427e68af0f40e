import { createReadStream, statSync } from 'node:fs';
import { finished } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import { ImportError } from '../ImportError.ts';
import type { Progress } from '../progress.ts';
import { toOsmPlaces, type OsmElement } from './osmElements.ts';
import { isDropOff, USED_TAGS, type OsmPlace, type Tags } from './osmTags.ts';

type PbfElement = {
  type: 'node' | 'way' | 'relation';
  id: number;
  tags?: Tags;
  lat?: number;
  lon?: number;
  refs?: number[];
  members?: { type: string; ref: number }[];
};

/**
 * An extract lists nodes, then ways, then relations. To hold only what is needed, the first pass
 * finds the drop-off points and later passes fetch the parts of their outlines.
 */
export async function readOsmPbf(file: string, progress: Progress): Promise<OsmPlace[]> {
  const elements: OsmElement[] = [];
  for await (const block of readBlocks(file, USED_TAGS, (share) => progress('Reading', share))) {
    elements.push(...block.filter(({ tags }) => tags && isDropOff(tags)).map(toOsmElement));
  }
  const ways = await fetchParts(file, 'way', elements, progress);
  const nodes = await fetchParts(file, 'node', [...elements, ...ways], progress);
  return toOsmPlaces([...elements, ...ways, ...nodes]);
}

async function fetchParts(
  file: string,
  type: PbfElement['type'],
  wholes: OsmElement[],
  progress: Progress,
): Promise<OsmElement[]> {
  const labels = wholes.flatMap(({ parts }) => parts).filter((label) => label.startsWith(type));
  const wanted = new Set(labels.map((label) => Number(label.split('/')[1])));
  if (wanted.size === 0) return [];

  const found: OsmElement[] = [];
  for await (const block of readBlocks(file, [], (share) => progress(`Finding ${type}s`, share))) {
    const parts = block.filter((element) => element.type === type && wanted.has(element.id));
    found.push(...parts.map(toOsmElement));
    if (found.length >= wanted.size) break;
  }
  return found;
}

async function* readBlocks(
  file: string,
  tags: string[],
  onShare: (share: number) => void,
): AsyncGenerator<PbfElement[]> {
  const { size } = statSync(file);
  const bytes = createReadStream(file);
  const parser = new OSMTransform({ withTags: { node: tags, way: tags, relation: tags } });
  try {
    // The parser throws where a stream should emit an error, so in a pipe it would end the process.
    for await (const chunk of bytes) {
      parser.write(chunk);
      for (let block = parser.read(); block; block = parser.read()) yield block;
      onShare(bytes.bytesRead / size);
    }
    await finished(parser.end().resume());
  } catch (cause) {
    throw new ImportError('The extract is cut off or damaged. Download it again.', { cause });
  }
}

function toOsmElement({
  type,
  id,
  tags = {},
  lat,
  lon,
  refs = [],
  members = [],
}: PbfElement): OsmElement {
  return {
    label: `${type}/${id}`,
    tags,
    pairs: lat === undefined || lon === undefined ? [] : [[lon, lat]],
    parts: [
      ...refs.map((ref) => `node/${ref}`),
      ...members.map((part) => `${part.type}/${part.ref}`),
    ],
  };
}
