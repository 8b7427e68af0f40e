import type { Scene } from '../scene.ts';
import type { Stage } from '../stage.ts';

async function openFilledHistory({ fillHistory, tap, waitFor }: Stage): Promise<void> {
  await fillHistory();
  await tap('home.seeAll');
  await waitFor('history.today');
}

export const scenes: Scene[] = [
  { name: 'history-empty', play: ({ tap }) => tap('home.seeAll') },
  { name: 'history-filled', play: openFilledHistory },
  {
    name: 'history-swiped',
    async play(stage) {
      await openFilledHistory(stage);
      await stage.swipeLeft(stage.page.getByRole('button', { name: /\d[:.]\d\d/ }).first());
    },
  },
  {
    name: 'history-no-match',
    async play(stage) {
      await openFilledHistory(stage);
      await stage.fill('history.search', 'xylophone');
    },
  },
  {
    name: 'history-clear',
    async play(stage) {
      await openFilledHistory(stage);
      await stage.tap('history.clearAll');
    },
  },
];
