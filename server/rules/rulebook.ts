import type { Language, Region, RuleSet, TextIndex } from '@binocle/common';
import { LRUCache } from 'lru-cache';
import type { Database } from '../database/connect.ts';
import { createTextIndex } from '../identification/textIndex.ts';
import { getRegionLanguage, listRegions } from '../models/regionModel.ts';
import { getRegionRules, getRulesVersion } from '../models/ruleModel.ts';
import { placeItems } from './placeItems.ts';
import { loadVocabulary, type Vocabulary } from './vocabulary.ts';
import { wordBins, wordItemRule, type Reader } from './wordRules.ts';

const MAX_CACHED_RULE_SETS = 100;

/** The regions, items and rule sets of one rules version, held in memory. */
export type Rulebook = {
  version: number;
  regions: ReadonlyMap<string, Region>;
  vocabulary: Vocabulary;
  textIndex: TextIndex;
  getRuleSet: (region: Region, language: Language) => RuleSet;
};

/** Returns a function that gives the current rulebook, read again after any edit. */
export function watchRulebook(database: Database): () => Rulebook {
  let rulebook = loadRulebook(database);
  return () => {
    if (rulebook.version !== getRulesVersion(database)) rulebook = loadRulebook(database);
    return rulebook;
  };
}

export function loadRulebook(database: Database): Rulebook {
  const version = getRulesVersion(database);
  const regions = new Map(listRegions(database).map((region) => [region.id, region]));
  const vocabulary = loadVocabulary(database);
  const ruleSets = new LRUCache<string, RuleSet>({ max: MAX_CACHED_RULE_SETS });
  const readers = new Map<string, Reader>();

  function getReader(language: Language, regionLanguage: Language | null): Reader {
    const key = `${language} ${regionLanguage}`;
    const reader = readers.get(key) ?? {
      vocabulary,
      language,
      regionLanguage,
      wordings: new Map(),
    };
    readers.set(key, reader);
    return reader;
  }

  // In a transaction, so that a console edit is seen whole or not at all.
  const buildRuleSet = database.transaction((region: Region, language: Language): RuleSet => {
    const regionRules = getRegionRules(database, region.id);
    const placements = placeItems(vocabulary.items, regionRules);
    const reader = getReader(language, getRegionLanguage(database, region.id));
    const bins = wordBins(placements, reader);
    return {
      id: region.id,
      version,
      coverage: bins.some((bin) => bin.confirmed && !bin.requiresDropoff) ? 'local' : 'national',
      checkedOn: regionRules.checkedOn,
      authority: region.authority,
      language,
      regionLanguage: reader.regionLanguage,
      bins,
      kinds: vocabulary.kinds,
      itemRules: placements.map((placement) => wordItemRule(placement, reader)),
    };
  });

  function getRuleSet(region: Region, language: Language): RuleSet {
    const key = `${region.id} ${language}`;
    const ruleSet = ruleSets.get(key) ?? buildRuleSet(region, language);
    ruleSets.set(key, ruleSet);
    return ruleSet;
  }

  return { version, regions, vocabulary, textIndex: createTextIndex(vocabulary), getRuleSet };
}
