import { ruleSetSchema, type Language, type RuleSet } from '@binocle/common';
import type { Api } from '../api/createApi.ts';
import type { Connection } from '../storage/connection.ts';
import {
  deleteAllRuleSets,
  replaceRuleSet,
  selectRuleSet,
  selectRuleSetInAnyLanguage,
} from '../storage/ruleSetTable.ts';

const NOT_MODIFIED = 304;
/** Enough for a rule set of 100 KB on a weak signal. */
const DOWNLOAD_TIMEOUT_MS = 30_000;

/** Every rule set that was ever fetched stays cached, until all local data is deleted. */
export type RuleSetService = {
  readCached: (id: string, language: Language) => Promise<RuleSet | null>;
  readCachedInAnyLanguage: (id: string) => Promise<RuleSet | null>;
  /** The server's current rules. They are downloaded only if the cached ones are older. */
  refresh: (id: string, language: Language, signal: AbortSignal) => Promise<RuleSet>;
  clear: () => Promise<void>;
};

export function createRuleSetService(api: Api, connection: Connection): RuleSetService {
  // A rule set is large, so it is parsed once and keeps its identity until it changes.
  const parsed = new Map<string, Promise<RuleSet | null>>();
  const keyOf = (id: string, language: Language): string => `${id} ${language}`;

  function readCached(id: string, language: Language): Promise<RuleSet | null> {
    // A cache that cannot be read counts as empty, so the rules are downloaded.
    const ruleSet =
      parsed.get(keyOf(id, language)) ?? selectRuleSet(connection, id, language).catch(() => null);
    parsed.set(keyOf(id, language), ruleSet);
    return ruleSet;
  }

  return {
    readCached,
    readCachedInAnyLanguage: (id) => selectRuleSetInAnyLanguage(connection, id),

    async refresh(id, language, signal) {
      const cached = await readCached(id, language);
      const { status, data } = await api.get(`/rulesets/${encodeURIComponent(id)}`, {
        params: { language, since: cached?.version },
        validateStatus: (status) => status === 200 || status === NOT_MODIFIED,
        timeout: DOWNLOAD_TIMEOUT_MS,
        signal,
      });
      if (cached && status === NOT_MODIFIED) return cached;

      const ruleSet = ruleSetSchema.parse(data);
      parsed.set(keyOf(id, language), Promise.resolve(ruleSet));
      // On a full phone the rules still serve from memory, and are downloaded again next launch.
      await replaceRuleSet(connection, ruleSet, language).catch(() => {});
      return ruleSet;
    },

    async clear() {
      await deleteAllRuleSets(connection);
      parsed.clear();
    },
  };
}
