import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { BERLIN, launchIn } from '../support/app.tsx';
import { server } from '../support/server.ts';
import { see, seeAnswer, submitPhoto, tap } from '../support/steps.ts';

describe.each([
  ['a tall phone', { width: 390, height: 844, scale: 3, fontScale: 1 }],
  ['the smallest phone', { width: 320, height: 568, scale: 2, fontScale: 1 }],
  ['the smallest phone with 200% text', { width: 320, height: 568, scale: 2, fontScale: 2 }],
])('on %s', (_name, display) => {
  beforeEach(async () => {
    Dimensions.set({ window: display, screen: display });
    await launchIn(BERLIN);
    await server.modelSees({ battery: 0.95 });
    await submitPhoto();
    await seeAnswer();
  });

  test('an answer has each of its buttons once', () => {
    const counts = ['Find drop-off', 'Share', 'Incorrect'].map(
      (name) => screen.queryAllByRole('button', { name }).length,
    );

    expect(counts).toEqual([1, 1, 1]);
  });

  test('a report can be sent', async () => {
    await tap('Incorrect');
    await tap('Send report');

    expect(await see('Report sent')).toBeOnTheScreen();
  });
});
