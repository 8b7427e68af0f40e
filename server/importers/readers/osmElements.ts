import type { Position } from '@binocle/common';
import { middleOf, type Pair } from '../tables/coordinates.ts';
import { isDropOff, type OsmPlace, type Tags } from './osmTags.ts';

/** A node has its own coordinates. A way or relation has them too, or names its parts. */
export type OsmElement = { label: string; tags: Tags; pairs: Pair[]; parts: string[] };

/** The drop-off points among the elements, each in the middle of its outline. */
export function toOsmPlaces(elements: OsmElement[]): OsmPlace[] {
  const byLabel = new Map(elements.map((element) => [element.label, element]));
  const partsOf = ({ parts }: OsmElement): OsmElement[] =>
    parts.flatMap((label) => byLabel.get(label) ?? []);

  function locate(element: OsmElement): Position | undefined {
    const parts = partsOf(element);
    const outline = [element, ...parts, ...parts.flatMap(partsOf)].flatMap(({ pairs }) => pairs);
    const middle = middleOf(outline);
    return middle && { lng: middle[0], lat: middle[1] };
  }

  return elements
    .filter(({ tags }) => isDropOff(tags))
    .map((element) => ({ label: element.label, tags: element.tags, position: locate(element) }));
}
