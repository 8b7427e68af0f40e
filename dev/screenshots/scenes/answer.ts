import type { Scene } from '../scene.ts';
import type { Stage } from '../stage.ts';

async function photograph(stage: Stage, seen: Record<string, number>): Promise<void> {
  await stage.modelSees(seen);
  await stage.takePhoto();
  await stage.waitFor('answer.why');
}

async function openFeedback(stage: Stage): Promise<void> {
  await photograph(stage, { glass_jar: 0.95 });
  await stage.tap('answer.incorrect');
  await stage.page.getByRole('radio').nth(1).click();
}

async function sendFeedback(stage: Stage): Promise<void> {
  await openFeedback(stage);
  await stage.tap('feedback.send');
  await stage.waitFor('feedback.retakeAdvice');
}

export const scenes: Scene[] = [
  {
    name: 'answer-photo',
    regionId: 'LT-13',
    play: (stage) => photograph(stage, { glass_jar: 0.95 }),
  },
  {
    name: 'answer-text',
    async play({ modelSees, describe, waitFor }) {
      await modelSees({ milk_carton: 0.95 });
      await describe('milk carton');
      await waitFor('answer.why');
    },
  },
  { name: 'answer-exception', play: (stage) => photograph(stage, { beer_can: 0.95 }) },
  {
    name: 'answer-unsure',
    play: (stage) => photograph(stage, { glass_jar: 0.4, milk_carton: 0.25, battery: 0.2 }),
  },
  {
    name: 'answer-end',
    regionId: 'SE-0180',
    async play(stage) {
      await photograph(stage, { pizza_box: 0.95 });
      await stage.scrollToEnd();
    },
  },
  {
    name: 'answer-disputed',
    async play(stage) {
      await sendFeedback(stage);
      await stage.tap('feedback.backToAnswer');
      await stage.tap('common.back');
      await stage.tap('answer.disputed');
    },
  },
  { name: 'feedback-bins', play: openFeedback },
  {
    name: 'feedback-note',
    regionId: 'GB-E08000035',
    async play(stage) {
      await openFeedback(stage);
      await stage.fill('feedback.note', 'It is a drinking glass, not a jar.');
      await stage.scrollToEnd();
    },
  },
  { name: 'feedback-sent', play: sendFeedback },
];
