import { resizePhoto } from '../../device/phone/resizePhoto.ts';
import { unreleased } from './mocks/imageManipulator.ts';

jest.mock('expo-image-manipulator', () => require('./mocks/imageManipulator.ts'));

test.each([
  ['a wide photo is limited by its width', '4000x3000', '1024x768'],
  ['a tall photo is limited by its height', '3000x4000', '768x1024'],
  ['a small photo is saved anew but not enlarged', '640x480', '640x480'],
])('%s', async (_name, original, expected) => {
  const uri = await resizePhoto(`file:///${original}.heic`, 1024);

  expect(uri).toBe(`file:///saved/${expected}.jpeg`);
});

test('no bitmap is held after a resize', async () => {
  await resizePhoto('file:///4000x3000.jpeg', 1024);

  expect(unreleased.size).toBe(0);
});

test('nothing is held after a photo that cannot be loaded', async () => {
  await expect(resizePhoto('file:///broken.jpeg', 1024)).rejects.toThrow('Could not load');

  expect(unreleased.size).toBe(0);
});
