import {
  answerForReply,
  answerForRule,
  findRule,
  identificationSchema,
  IDENTIFY_TIMEOUT_MS,
  isUnsure,
  NO_ITEM,
  type Answer,
  type Identification,
  type Language,
  type Region,
  type RuleSet,
} from '@binocle/common';
import type { i18n as I18n } from 'i18next';
import type { Api } from '../api/createApi.ts';
import { Failure } from '../api/failure.ts';
import { withDeadline } from '../api/withDeadline.ts';
import type { Photos } from '../device/types.ts';
import type { Scan } from '../storage/scanTable.ts';
import type { HistoryService, Question } from './historyService.ts';
import type { RuleSetService } from './ruleSetService.ts';

/** How long an answer waits for newer rules when the cached ones would do. */
const OPTIONAL_REFRESH_MS = 3000;

export type Identified = {
  scan: Scan;
  isSaved: boolean;
  /** An unsure answer followed by its alternatives. Empty for a sure one. */
  candidates: Answer[];
};

type Attempt = { region: Region; language: Language; signal: AbortSignal };

/** Null, with nothing saved, when no item is recognised or the user has cancelled. */
export type Identify = (question: Question, attempt: Attempt) => Promise<Identified | null>;

type Parts = {
  api: Api;
  photos: Photos;
  ruleSets: RuleSetService;
  history: HistoryService;
  i18n: I18n;
};

export function createIdentify({ api, photos, ruleSets, history, i18n }: Parts): Identify {
  async function toBody(question: Question, { region, language }: Attempt): Promise<object> {
    if (question.type === 'text') return { text: question.text, regionId: region.id, language };

    const form = new FormData();
    form.append('regionId', region.id);
    form.append('language', language);
    form.append('photo', await photos.uploadPart(question.uri));
    return form;
  }

  async function askServer(question: Question, attempt: Attempt): Promise<Identification> {
    const post = question.type === 'photo' ? api.postForm : api.post;
    const { data } = await post('/identify', await toBody(question, attempt), {
      signal: attempt.signal,
      // The signal carries the deadline.
      timeout: 0,
    });
    return identificationSchema.parse(data);
  }

  async function getRulesFor(reply: Identification, attempt: Attempt): Promise<RuleSet> {
    const { region, language, signal } = attempt;
    const cached = await ruleSets.readCached(region.ruleSetId, language);
    if (cached && cached.version >= reply.rulesVersion) return cached;

    const refresh = (until: AbortSignal): Promise<RuleSet> =>
      ruleSets.refresh(region.ruleSetId, language, until);

    // The older rules know the item, so a failed refresh is silent.
    if (cached && findRule(cached, reply.itemKey)) {
      return withDeadline(OPTIONAL_REFRESH_MS, signal, refresh).catch(() => cached);
    }

    // Only current rules may say that an item has none, or a battery could go to general waste.
    const fetched = await refresh(signal);
    if (fetched.version < reply.rulesVersion && !findRule(fetched, reply.itemKey)) {
      throw new Failure('server');
    }
    return fetched;
  }

  /** The answer and its alternatives, or nothing when no item is recognised. */
  async function findAnswers(question: Question, attempt: Attempt): Promise<Answer[]> {
    const reply = await askServer(question, attempt);
    if (reply.itemKey === NO_ITEM) return [];

    const ruleSet = await getRulesFor(reply, attempt);
    const otherRules = reply.alternatives.flatMap(
      ({ itemKey }) => findRule(ruleSet, itemKey) ?? [],
    );
    return [
      answerForReply(reply, ruleSet, attempt.region, i18n.t('answer.noRuleReason')),
      ...otherRules.map((rule) => answerForRule(rule, ruleSet, attempt.region)),
    ];
  }

  return async (question, attempt) => {
    const answers = await withDeadline(IDENTIFY_TIMEOUT_MS, attempt.signal, (signal) =>
      findAnswers(question, { ...attempt, signal }),
    );

    const [answer] = answers;
    if (!answer || attempt.signal.aborted) return null;
    const { scan, isSaved } = await history.add(question, answer);
    return { scan, isSaved, candidates: isUnsure(answer) ? answers : [] };
  };
}
