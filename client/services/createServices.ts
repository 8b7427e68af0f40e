import { QueryClient } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand';
import { createApi } from '../api/createApi.ts';
import { toFailure } from '../api/failure.ts';
import type { Device } from '../device/types.ts';
import { createI18n } from '../locales/i18n.ts';
import { connect } from '../storage/connection.ts';
import {
  createSettingsStore,
  firstSettings,
  type SettingsStore,
} from '../storage/settingsStore.ts';
import { createDropOffService, type DropOffService } from './dropOffService.ts';
import { createFeedbackService, type FeedbackService } from './feedbackService.ts';
import { createHistoryService, type HistoryService } from './historyService.ts';
import { createIdentify, type Identify } from './identifyService.ts';
import { createRegionService, type RegionService } from './regionService.ts';
import { createRuleSetService, type RuleSetService } from './ruleSetService.ts';

export type Services = {
  queryClient: QueryClient;
  i18n: I18n;
  settings: SettingsStore;
  /** The words in "Describe it". They outlast a failed attempt, but not the app. */
  draft: StoreApi<string>;
  regions: RegionService;
  ruleSets: RuleSetService;
  history: HistoryService;
  feedback: FeedbackService;
  dropOff: DropOffService;
  identify: Identify;
  deleteAllLocalData: () => Promise<void>;
};

/** Builds everything that lives as long as the app does. */
export function createServices(device: Device): Services {
  const settings = createSettingsStore(device);
  const draft = createStore(() => '');
  const queryClient = createQueryClient();
  const api = createApi(device, () => settings.getState().deviceId);
  const connection = connect(device.database);
  const ruleSets = createRuleSetService(api, connection);
  const history = createHistoryService(device, connection);

  const i18n = createI18n(settings.getState().language);
  settings.subscribe(({ language }) => {
    if (language !== i18n.language) void i18n.changeLanguage(language);
  });

  async function deleteAllLocalData(): Promise<void> {
    await queryClient.cancelQueries();
    await Promise.all([history.clear(), ruleSets.clear(), device.photos.discardAll()]);
    queryClient.removeQueries();
    draft.setState('');
    settings.setState(firstSettings(device));
  }

  return {
    queryClient,
    i18n,
    settings,
    draft,
    regions: createRegionService(api, device.location),
    ruleSets,
    history,
    feedback: createFeedbackService(api, connection, device.newUuid),
    dropOff: createDropOffService(api),
    identify: createIdentify({ api, photos: device.photos, ruleSets, history, i18n }),
    deleteAllLocalData,
  };
}

// Offline, work is not paused: local reads go ahead, and server calls fail with a message.
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        gcTime: Infinity,
        // Comparing a rule set or a full history with its last copy costs more than it saves.
        structuralSharing: false,
        retry: (failures, error) => failures === 0 && toFailure(error).kind === 'server',
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
