import type { CategoryId } from '@binocle/common';
import type { Item } from '../models/itemModel.ts';
import type { RegionBin, RegionRule, RegionRules, Stream } from '../models/ruleModel.ts';

export type Destination = { categoryId: CategoryId; bin: RegionBin };
export type Exception = Destination & { conditionId: string };
export type Placement = Destination & { item: Item; exceptions: Exception[] };

/**
 * Follows item → kind → stream → bin for every item. An item whose rule leads to no bin, which
 * only an override left dangling by a release can cause, is left out rather than guessed.
 */
export function placeItems(items: Item[], region: RegionRules): Placement[] {
  const destinations = new Map(
    region.streams.map((stream) => [stream.id, findDestination(stream, region)]),
  );
  const rulesOf = (subject: RegionRule['subject']): Map<string, RegionRule> =>
    new Map(
      region.rules.filter((rule) => rule.subject === subject).map((rule) => [rule.subjectId, rule]),
    );
  const itemRules = rulesOf('item');
  const kindRules = rulesOf('kind');
  const outcomes = new Map(
    region.rules.map((rule) => [rule, followRule(rule, destinations, region)]),
  );

  return items.flatMap((item) => {
    const rule = nearerRule(itemRules.get(item.itemKey), kindRules.get(item.kindId));
    const outcome = rule && outcomes.get(rule);
    return outcome ? { item, ...outcome } : [];
  });
}

function followRule(
  rule: RegionRule,
  destinations: Map<string, Destination | undefined>,
  region: RegionRules,
): Omit<Placement, 'item'> | undefined {
  const destination = destinations.get(rule.streamId);
  if (!destination) return undefined;

  const byState = Object.entries(rule.exceptions).flatMap(([conditionId, streamId]) => {
    const other = destinations.get(streamId);
    return other && other.bin !== destination.bin ? { conditionId, ...other } : [];
  });
  return { exceptions: [...byState, ...exceptionsByHome(destination, region)], ...destination };
}

/** The nearest layer wins, and within a layer an item's rule beats its kind's. */
function nearerRule(itemRule?: RegionRule, kindRule?: RegionRule): RegionRule | undefined {
  if (!itemRule || !kindRule) return itemRule ?? kindRule;
  return itemRule.distance <= kindRule.distance ? itemRule : kindRule;
}

/** A stream that no bin takes here goes where its fallback goes. */
function findDestination(stream: Stream, region: RegionRules): Destination | undefined {
  const bin = region.bins.find(({ id }) => id === region.binIdByStream.get(stream.id));
  if (bin) return { categoryId: stream.categoryId, bin };
  const fallback = region.streams.find(({ id }) => id === stream.fallbackId);
  return fallback && findDestination(fallback, region);
}

/** Some homes have another bin in this one's place. */
function exceptionsByHome({ bin, categoryId }: Destination, region: RegionRules): Exception[] {
  const other = region.bins.find(({ id }) => id === bin.unlessBinId);
  if (!other || !bin.unlessConditionId) return [];
  // Paper is still paper in a mixed recycling bin, but not in the general one.
  const sortedAs = other.categoryId === 'recycling' ? categoryId : other.categoryId;
  return [{ conditionId: bin.unlessConditionId, categoryId: sortedAs, bin: other }];
}
