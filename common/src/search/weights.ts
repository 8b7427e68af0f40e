/** The matcher's calibration. docs/text.md says how it is measured. */

/** How often a word that was recognised in each way leads to the right bin. */
export const CERTAINTY = {
  /** Authorities disagree on a few items, so even a known term is not certain. */
  term: 0.94,
  foreign: 0.85,
  shortForeign: 0.55,
  compound: 0.95,
  typo: 0.85,
  doubtfulCompound: 0.7,
  halfKnownCompound: 0.8,
  shortHead: 0.7,
  lastResort: 0.6,
  doubtfulTypo: 0.55,
  likeness: 0.5,
  unknownContents: 0.5,
};

/** A mention's weight, by its place in the description. */
export const WEIGHT = {
  /** The BOX of "shoe box". */
  head: 1,
  /** The SHOE of "shoe box" and of "box for shoes". */
  detail: 0.12,
  /** The PAINT of "paint bucket", which must keep a harmless answer unsure. */
  harmfulDetail: 0.4,
  /** A noun that matches nothing could change what the item is. */
  unknownWord: 0.2,
};

/** No reading of an ambiguous word such as "bottle" is sure. */
export const MOST_CERTAIN_WHEN_AMBIGUOUS = 0.58;

/** Each step of rank makes an item this much less likely to be the one that is meant. */
export const RANK_FACTOR = 0.5;

/** How much likelier a word's item is when it goes with another item in the description. */
export const CONTEXT_FACTOR = 4;

/** How often a named substance decides the bin, by what the item is usually made of. */
export const LAST_RESORT_SHARE = { otherSubstance: 0.85, mixedSubstances: 0.45 };

/** Weights of the interface's language, the region's and any other, when they fit equally well. */
export const LANGUAGE_WEIGHT = { interface: 1, region: 0.15, other: 0.02 };

/** The least fit at which a reading counts. Below it, the text is taken for nonsense. */
export const LEAST_FIT = { preferred: 0.15, other: 0.9 };

/** How strongly a better fit outweighs a preferred language. */
export const FIT_EXPONENT = 12;
