import type { Scene } from '../scene.ts';
import type { Stage } from '../stage.ts';

const STRASBOURG = { lat: 48.58, lng: 7.74 };
const KILBURN = { lat: 51.537, lng: -0.192 };

async function openCountry({ tap }: Stage, country: 'DE' | 'FI' | 'GB'): Promise<void> {
  await tap('onboarding.chooseManually');
  await tap(`country.${country}`);
}

async function enterPostcode(stage: Stage, postcode: string): Promise<void> {
  await openCountry(stage, 'GB');
  await stage.fill('postcode.label', postcode);
  await stage.tap('postcode.submit');
}

const firstLaunches: Scene[] = [
  { name: 'onboarding', play: ({ waitFor }) => waitFor('onboarding.title') },
  {
    name: 'onboarding-offline',
    position: KILBURN,
    async play({ goOffline, tap, waitFor }) {
      await goOffline();
      await tap('region.useLocation');
      await waitFor('failure.offline.title');
    },
  },
  {
    name: 'region-near-border',
    position: KILBURN,
    async play({ tap, waitFor }) {
      await tap('region.useLocation');
      await waitFor('border.neighbours');
    },
  },
  {
    name: 'region-not-covered',
    position: STRASBOURG,
    async play({ tap, waitFor }) {
      await tap('region.useLocation');
      await waitFor('region.problem.not_covered');
    },
  },
  {
    name: 'region-guessed-country',
    async play({ page, tap, waitFor }) {
      const json = { countryCode: 'DE', region: null, nearby: [] };
      await page.route('**/regions/lookup', (request) => request.fulfill({ json }));
      await tap('region.useLocation');
      await waitFor('region.guessedCountry');
    },
  },
  {
    name: 'region-search',
    async play(stage) {
      await openCountry(stage, 'FI');
      await stage.fill('region.search', 'kau');
    },
  },
  {
    name: 'region-no-match',
    async play(stage) {
      await openCountry(stage, 'DE');
      await stage.fill('region.search', 'Atlantis');
      await stage.waitFor('region.showAll');
    },
  },
  {
    name: 'region-offline',
    async play(stage) {
      await stage.goOffline();
      await openCountry(stage, 'DE');
      await stage.waitFor('common.retry');
    },
  },
  {
    name: 'region-postcode-invalid',
    async play(stage) {
      await enterPostcode(stage, '12345');
      await stage.waitFor('postcode.invalid');
    },
  },
  {
    name: 'region-saved',
    async play(stage) {
      await enterPostcode(stage, 'LS1 1UR');
      await stage.waitFor('region.saved', { region: 'Leeds' });
    },
  },
  {
    name: 'region-postcode-several',
    async play(stage) {
      await enterPostcode(stage, 'NW6');
      await stage.waitFor('postcode.several');
    },
  },
];

export const scenes: Scene[] = firstLaunches.map((scene) => ({ ...scene, regionId: null }));
