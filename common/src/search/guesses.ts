import { HARMFUL_CATEGORY_IDS } from '../contracts/category.ts';
import type { MaterialId } from '../contracts/dropoff.ts';
import { STATES, SUBSTANCES, type State, type Substance } from '../contracts/ruleSet.ts';
import { MATERIAL_CATEGORIES } from '../materials.ts';
import type { Catalogue, CatalogueItem } from './catalogue.ts';
import type { Mention } from './mentions.ts';
import {
  CERTAINTY,
  CONTEXT_FACTOR,
  LAST_RESORT_SHARE,
  MOST_CERTAIN_WHEN_AMBIGUOUS,
  RANK_FACTOR,
} from './weights.ts';
import type { Word } from './words.ts';

const LARGE_MATERIALS: (MaterialId | null)[] = ['bulky', 'wood'];
const NATURAL_MATERIALS: (MaterialId | null)[] = ['food', 'garden'];

export type Guess = { item: CatalogueItem; probability: number };

/** The rest of a description: its words of substance and state, and the other items that it names. */
export type Surroundings = { qualifiers: Word[]; items: CatalogueItem[] };

export const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

export const isHarmful = ({ kind }: CatalogueItem): boolean =>
  kind.material !== null &&
  MATERIAL_CATEGORIES[kind.material].some((id) => HARMFUL_CATEGORY_IDS.includes(id));

export const isLastResort = ({ itemKey }: CatalogueItem): boolean =>
  SUBSTANCES.some((substance) => itemKey === `other_${substance}`);

export const scale = ({ item, probability }: Guess, factor: number): Guess => ({
  item,
  probability: probability * factor,
});

export function itemsOf({ terms }: Mention, catalogue: Catalogue): CatalogueItem[] {
  return [...new Set(terms.flatMap(({ itemKey }) => catalogue.get(itemKey) ?? []))];
}

/** The items that one mention may mean. */
export function guessItems(
  mention: Mention,
  catalogue: Catalogue,
  surroundings: Surroundings = { qualifiers: [], items: [] },
): Guess[] {
  const meanings = surroundings.qualifiers
    .filter((word) => !mention.words.includes(word))
    .map(({ meaning }) => meaning);
  const substances = meanings.flatMap((meaning) =>
    meaning?.role === 'substance' ? meaning.substance : [],
  );
  const states = meanings.flatMap((meaning) => (meaning?.role === 'state' ? meaning.state : []));

  const named = itemsOf(mention, catalogue);
  const isMadeSo = ({ kind }: CatalogueItem): boolean =>
    substances.some((substance) => substance === kind.madeOf);
  const items = named.some(isMadeSo)
    ? named.filter((item) => isMadeSo(item) || isHarmful(item))
    : named;

  const isAmbiguous =
    substances.length === 0 && items.length > 1 && mention.terms.some(({ broad }) => broad);
  const certainty = Math.min(mention.certainty, isAmbiguous ? MOST_CERTAIN_WHEN_AMBIGUOUS : 1);
  const priorOf = (item: CatalogueItem): number =>
    RANK_FACTOR ** item.rank *
    (surroundings.items.some((other) => goesWith(item, other)) ? CONTEXT_FACTOR : 1);
  const totalPrior = sum(items.map(priorOf));

  return items
    .map((item) => ({ item, probability: (certainty * priorOf(item)) / totalPrior }))
    .flatMap((guess) =>
      isMadeSo(guess.item) ? guess : applySubstance(guess, substances[0], catalogue),
    )
    .map(({ item, probability }) => ({
      item: applyStates(item, states, catalogue),
      probability: hasUnknownContents(item, states)
        ? probability * CERTAINTY.unknownContents
        : probability,
    }));
}

/** What is left in a pack may be hazardous, unless the vocabulary says what it is. */
function hasUnknownContents(item: CatalogueItem, states: State[]): boolean {
  return (
    states.includes('not_empty') &&
    item.kind.packaging &&
    !item.states.not_empty &&
    !isHarmful(item)
  );
}

/** An insulin needle is the medical needle, and a mustard glass is the glass that is packaging. */
function goesWith({ kind }: CatalogueItem, other: CatalogueItem): boolean {
  return other.kind.material === 'food'
    ? kind.packaging
    : kind.material !== null && kind.material === other.kind.material;
}

/** An item of an unusual substance is probably that substance's last resort: "something wooden". */
function applySubstance(
  guess: Guess,
  substance: Substance | undefined,
  catalogue: Catalogue,
): Guess[] {
  const share = lastResortShare(guess.item);
  const lastResort = substance && findLastResort(guess.item, substance, catalogue);
  if (!lastResort || share === 0) return [guess];
  return [scale({ ...guess, item: lastResort }, share), scale(guess, 1 - share)];
}

/** A kettle or a sofa goes to the same place whatever it is made of. */
function lastResortShare(item: CatalogueItem): number {
  const { madeOf, material } = item.kind;
  if (isHarmful(item)) return 0;
  if (madeOf !== null || NATURAL_MATERIALS.includes(material))
    return LAST_RESORT_SHARE.otherSubstance;
  return material === null ? LAST_RESORT_SHARE.mixedSubstances : 0;
}

function findLastResort(
  { kind }: CatalogueItem,
  substance: Substance,
  catalogue: Catalogue,
): CatalogueItem | undefined {
  const packaging = kind.packaging ? catalogue.get(`${substance}_packaging`) : undefined;
  const lastResort = packaging ?? catalogue.get(`other_${substance}`);
  const isLarge = LARGE_MATERIALS.includes(kind.material) || kind.madeOf === 'stone';
  return lastResort && isLarge ? applyStates(lastResort, ['large'], catalogue) : lastResort;
}

/** STATES lists the risky ones first, so "empty, with batteries" heeds the batteries. */
function applyStates(item: CatalogueItem, states: State[], catalogue: Catalogue): CatalogueItem {
  const variants = isHarmful(item) ? item.states : { powered: 'other_electrical', ...item.states };
  const [itemKey] = STATES.filter((state) => states.includes(state)).flatMap(
    (state) => variants[state] ?? [],
  );
  return (itemKey && catalogue.get(itemKey)) || item;
}
