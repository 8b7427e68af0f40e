import {
  CATEGORY_IDS,
  type Bin,
  type CategoryId,
  type ItemRule,
  type Language,
} from '@binocle/common';
import type { ItemName } from '../models/itemModel.ts';
import type { RegionBin } from '../models/ruleModel.ts';
import type { Placement } from './placeItems.ts';
import { translate, type Vocabulary } from './vocabulary.ts';

// The server matches on every term. A rule set has each item's first few, to stay under 100 KB.
const SPELLINGS_IN_ONE_LANGUAGE = 7;
const SPELLINGS_IN_TWO_LANGUAGES = { reader: 4, region: 2 };

type ItemWording = Pick<ItemRule, 'name' | 'terms' | 'broadTerms' | 'reason' | 'tips'>;

/** Who a rule set is worded for. */
export type Reader = {
  vocabulary: Vocabulary;
  language: Language;
  regionLanguage: Language | null;
  /** What has been worded so far, by item and category. Regions share it. */
  wordings: Map<string, ItemWording>;
};

export function wordItemRule(placement: Placement, reader: Reader): ItemRule {
  const { item, categoryId, bin } = placement;
  const key = `${item.itemKey} ${categoryId}`;
  const wording = reader.wordings.get(key) ?? wordItem(placement, reader);
  reader.wordings.set(key, wording);
  return {
    itemKey: item.itemKey,
    name: wording.name,
    terms: wording.terms,
    broadTerms: wording.broadTerms,
    states: item.states,
    rank: item.rank,
    kindId: item.kindId,
    categoryId,
    binId: bin.id,
    reason: wording.reason,
    exceptions: placement.exceptions.map((exception) => ({
      when: sentence(`condition.${exception.conditionId}`, reader),
      categoryId: exception.categoryId,
      binId: exception.bin.id,
    })),
    tips: wording.tips,
  };
}

function wordItem(placement: Placement, reader: Reader): ItemWording {
  const { item, categoryId } = placement;
  return {
    // A console edit can send a kind to a category that it has no reason of its own for.
    reason:
      sentence(`reason.${item.kindId}.${categoryId}`, reader) ||
      sentence(`category_reason.${categoryId}`, reader),
    tips: chooseTips(placement, reader.vocabulary).map((id) => sentence(`tip.${id}`, reader)),
    ...nameAndTerms(item.itemKey, reader),
  };
}

/** The bins that some item goes in: those at home first, each group in the order of categories. */
export function wordBins(placements: Placement[], reader: Reader): Bin[] {
  const categoriesByBin = new Map<RegionBin, Set<CategoryId>>();
  for (const placement of placements) {
    for (const { bin, categoryId } of [placement, ...placement.exceptions]) {
      const categoryIds = categoriesByBin.get(bin) ?? new Set([bin.categoryId]);
      categoriesByBin.set(bin, categoryIds.add(categoryId));
    }
  }
  return [...categoriesByBin]
    .sort(
      ([a], [b]) =>
        a.requiresDropoff - b.requiresDropoff ||
        CATEGORY_IDS.indexOf(a.categoryId) - CATEGORY_IDS.indexOf(b.categoryId),
    )
    .map(([bin, categoryIds]) => ({
      id: bin.id,
      categoryId: bin.categoryId,
      categoryIds: [...categoryIds],
      localName: bin.localName,
      colourHex: bin.colourHex,
      requiresDropoff: bin.requiresDropoff === 1,
      confirmed: bin.sourceUrl !== null,
      note: bin.noteId && sentence(`note.${bin.noteId}`, reader),
    }));
}

function sentence(id: string, { vocabulary, language }: Reader): string {
  return translate(vocabulary.sentences, language, id) ?? '';
}

/** People type both their own words and those on the packaging, which are the region's. */
function nameAndTerms(
  itemKey: string,
  { vocabulary, language, regionLanguage }: Reader,
): Pick<ItemRule, 'name' | 'terms' | 'broadTerms'> {
  const own = translate(vocabulary.names, language, itemKey);
  const local =
    regionLanguage && regionLanguage !== language
      ? vocabulary.names[regionLanguage].get(itemKey)
      : undefined;
  const first = (count: number, names?: ItemName): string[] =>
    names ? [names.name, ...names.terms].slice(0, count) : [];

  const [name = itemKey, ...terms] = new Set([
    ...first(local ? SPELLINGS_IN_TWO_LANGUAGES.reader : SPELLINGS_IN_ONE_LANGUAGE, own),
    ...first(SPELLINGS_IN_TWO_LANGUAGES.region, local),
  ]);
  const broadTerms = own?.broadTerms ?? [];
  return { name, terms, broadTerms: broadTerms.length > 0 ? broadTerms : undefined };
}

/** The item's own tips that suit its category, or failing that its kind's. */
function chooseTips({ item, categoryId }: Placement, vocabulary: Vocabulary): string[] {
  const suits = (tipId: string): boolean =>
    vocabulary.tipCategories.get(tipId)?.includes(categoryId) ?? true;
  const own = item.tipIds.filter(suits);
  return own.length > 0 ? own : item.kindTipIds.filter(suits);
}
