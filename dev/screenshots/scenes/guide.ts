import type { CountryCode } from '@binocle/common';
import type { Scene } from '../scene.ts';
import type { Stage } from '../stage.ts';

const STUTTGART = 'DE-08111';
const LEEDS = 'GB-E08000035';
const VILNIUS = 'LT-13';
const FLENSBURG = 'DE-01001';

async function pickRegion(
  { tap, fill, page }: Stage,
  country: CountryCode,
  name: string,
): Promise<void> {
  await tap(`country.${country}`);
  await fill('region.search', name);
  await page.getByRole('radio', { name }).first().click();
}

async function moveToZurich(stage: Stage): Promise<void> {
  await stage.tap('home.changeRegion', { region: 'Stuttgart' });
  await pickRegion(stage, 'CH', 'Zürich');
  await stage.waitFor('guide.offer.title');
}

async function openDifferences({ tap }: Stage): Promise<void> {
  await tap('guide.title');
  await tap('guide.differences.title');
}

async function compareWith(stage: Stage, country: CountryCode, name: string): Promise<void> {
  await stage.tap('guide.compareWith');
  await pickRegion(stage, country, name);
}

async function openGlassBin({ tap, find }: Stage): Promise<void> {
  await tap('guide.title');
  await find('Altglascontainer').click();
}

export const scenes: Scene[] = [
  {
    name: 'guide-bins',
    regionId: VILNIUS,
    async play({ tap, waitFor }) {
      await tap('guide.title');
      await waitFor('guide.allItems');
    },
  },
  {
    name: 'guide-bins-brought',
    async play({ tap, waitFor, scrollToEnd }) {
      await tap('guide.title');
      await waitFor('guide.allItems');
      await scrollToEnd();
    },
  },
  {
    name: 'guide-bins-national',
    regionId: FLENSBURG,
    async play({ tap, waitFor }) {
      await tap('guide.title');
      await waitFor('guide.national');
    },
  },
  { name: 'guide-one-bin', play: openGlassBin },
  {
    name: 'guide-one-bin-mistakes',
    async play(stage) {
      await openGlassBin(stage);
      await stage.scrollToEnd();
    },
  },
  {
    name: 'guide-selection',
    async play(stage) {
      await openGlassBin(stage);
      await stage.find(/\?$/).click();
    },
  },
  {
    name: 'guide-item',
    async play(stage) {
      await openGlassBin(stage);
      await stage.find('Pfandrückgabe').click();
      await stage.waitFor('answer.why');
    },
  },
  {
    name: 'guide-alphabet',
    async play({ tap, find }) {
      await tap('guide.title');
      await tap('guide.allItems');
      await tap('guide.jumpTo', { letter: 'P' });
      await find(/^Pa/).waitFor();
    },
  },
  {
    name: 'guide-search-offline',
    async play({ tap, waitFor, goOffline, describe, find }) {
      await tap('guide.title');
      await waitFor('guide.allItems');
      await tap('common.back');
      await goOffline();
      await describe('pizza');
      await tap('guide.lookUp');
      await find('Blaue Tonne').waitFor();
    },
  },
  {
    name: 'guide-no-match',
    async play({ tap, fill, waitFor }) {
      await tap('guide.title');
      await fill('guide.search', 'qwxz');
      await waitFor('guide.clearSearch');
    },
  },
  {
    name: 'guide-not-cached',
    async play({ page, tap, waitFor }) {
      await page.route('**/rulesets/CH-*', (request) => request.abort());
      await tap('home.changeRegion', { region: 'Berlin' });
      await tap('country.CH');
      await page.getByRole('radio', { name: 'Aargau' }).click();
      await tap('guide.title');
      await waitFor('common.retry');
    },
  },
  { name: 'guide-offer', regionId: STUTTGART, play: moveToZurich },
  {
    name: 'guide-differences',
    regionId: STUTTGART,
    async play(stage) {
      await moveToZurich(stage);
      await stage.tap('guide.offer.title');
      await stage.find('Gelber Sack').waitFor();
    },
  },
  {
    name: 'guide-differences-long',
    regionId: VILNIUS,
    async play(stage) {
      await openDifferences(stage);
      await compareWith(stage, 'GB', 'Leeds');
      await stage.find('Black bin').waitFor();
    },
  },
  {
    name: 'guide-differences-end',
    async play(stage) {
      await openDifferences(stage);
      await compareWith(stage, 'DE', 'Stuttgart');
      await stage.find('Restabfall').waitFor();
      await stage.scrollToEnd();
    },
  },
  { name: 'guide-differences-first', play: openDifferences },
  {
    name: 'guide-differences-none',
    regionId: LEEDS,
    async play(stage) {
      await openDifferences(stage);
      await compareWith(stage, 'GB', 'Leeds');
      await stage.waitFor('guide.differences.none.title');
    },
  },
  {
    name: 'guide-differences-failed',
    async play(stage) {
      await openDifferences(stage);
      await stage.page.route('**/rulesets/GB-*', (request) => request.abort());
      await compareWith(stage, 'GB', 'Leeds');
      await stage.waitFor('common.retry');
    },
  },
  {
    name: 'guide-compare-with',
    regionId: STUTTGART,
    async play(stage) {
      await moveToZurich(stage);
      await stage.tap('guide.offer.title');
      await stage.tap('guide.differences.change');
    },
  },
];
