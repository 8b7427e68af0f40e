import type { DropOffPoint } from '@binocle/common';
import type { Locator } from 'playwright-core';
import { OPEN_STREET_MAP } from '../../../client/constants/credits.ts';
import type { Scene } from '../scene.ts';
import type { Stage } from '../stage.ts';

const IN_VILNIUS = { lat: 54.697, lng: 25.262 };

async function openMap({ tap, find }: Stage): Promise<void> {
  await tap('map.title');
  await find(/^Sample/).waitFor();
}

async function findDropOff(stage: Stage, itemKey: string): Promise<void> {
  await stage.modelSees({ [itemKey]: 0.95 });
  await stage.describe(itemKey);
  await stage.tap('map.find');
}

async function drag(
  { page }: Stage,
  from: Locator,
  rightPx: number,
  downPx: number,
): Promise<void> {
  await from.hover({ position: { x: 8, y: 8 } });
  const { x, y } = await from.evaluate((element) => element.getBoundingClientRect());
  await page.mouse.down();
  await page.mouse.move(x + rightPx, y + downPx, { steps: 5 });
  await page.mouse.up();
}

async function relaunchWithMap({ page }: Stage, map: 'none' | 'broken'): Promise<void> {
  await page.goto(new URL(`?map=${map}`, page.url()).href);
}

async function changePoints(
  { page }: Stage,
  change: (points: DropOffPoint[]) => DropOffPoint[],
): Promise<void> {
  await page.route('**/api/dropoff?*', async (request) => {
    const reply = await request.fetch();
    await request.fulfill({ json: change(await reply.json()) });
  });
}

async function findNothing(stage: Stage, itemKey: string): Promise<void> {
  await changePoints(stage, () => []);
  await findDropOff(stage, itemKey);
  await stage.waitFor('map.none', { radiusKm: 10 });
}

export const scenes: Scene[] = [
  { name: 'map-all', regionId: 'DK-0751', play: openMap },
  {
    name: 'map-item',
    regionId: 'LT-13',
    position: IN_VILNIUS,
    async play(stage) {
      await findDropOff(stage, 'battery');
      await stage.find(/^Sample/).waitFor();
    },
  },
  {
    name: 'map-place',
    regionId: 'DK-0751',
    async play(stage) {
      await openMap(stage);
      await stage.find('Sample recycling point 1').click();
    },
  },
  {
    name: 'map-check-first',
    async play(stage) {
      await findDropOff(stage, 'paint');
      await stage.find('Sample recycling centre').click();
    },
  },
  {
    name: 'map-pulled-up',
    async play(stage) {
      await findDropOff(stage, 'battery');
      await stage.find(/^Sample/).waitFor();
      await drag(stage, stage.page.getByRole('heading'), 0, -300);
      await stage.waitFor('map.showMap');
    },
  },
  {
    name: 'map-panned',
    async play(stage) {
      await findDropOff(stage, 'paint');
      await drag(stage, stage.find(stage.t('map.pin', { name: 'Sample waste yard' })), 90, 40);
      await stage.waitFor('map.searchHere');
    },
  },
  {
    name: 'map-denied',
    async play(stage) {
      await openMap(stage);
      await stage.tap('region.useLocation');
      await stage.waitFor('region.problem.denied');
    },
  },
  { name: 'map-far-away', position: IN_VILNIUS, play: openMap },
  { name: 'map-empty', play: (stage) => findNothing(stage, 'beer_can') },
  {
    name: 'map-loading',
    async play({ serverHangs, tap }) {
      await serverHangs('/dropoff');
      await tap('map.title');
    },
  },
  {
    name: 'map-failed',
    async play({ serverFails, tap, waitFor }) {
      await serverFails('/dropoff', 'internal');
      await tap('map.title');
      await waitFor('common.retry');
    },
  },
  {
    name: 'map-list',
    regionId: 'LT-13',
    async play(stage) {
      await relaunchWithMap(stage, 'broken');
      // As most of OpenStreetMap's points are.
      await changePoints(stage, (points) =>
        points.map((point) => ({ ...point, name: '', credit: OPEN_STREET_MAP.notice })),
      );
      await stage.tap('map.title');
      await stage.waitFor('map.placeType.bottleBank');
    },
  },
  {
    name: 'map-list-place',
    async play(stage) {
      await relaunchWithMap(stage, 'none');
      await findDropOff(stage, 'paint');
      await stage.find('Sample waste yard').click();
    },
  },
  {
    name: 'map-list-empty',
    async play(stage) {
      await relaunchWithMap(stage, 'none');
      await findNothing(stage, 'battery');
    },
  },
];
