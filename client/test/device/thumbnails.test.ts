import { thumbnails } from '../../device/phone/thumbnails.ts';
import { File, Paths, plantFile } from './mocks/fileSystem.ts';

jest.mock('expo-file-system', () => require('./mocks/fileSystem.ts'));

const keep = (fileName) => thumbnails.keep(plantFile(Paths.cache, 'small.jpg').uri, fileName);

test('a new phone has no thumbnails', async () => {
  expect(await thumbnails.list()).toEqual([]);
});

test('a kept thumbnail is found by its file name', async () => {
  await keep('a.jpg');

  expect(new File(thumbnails.uriOf('a.jpg')).exists).toBe(true);
});

test('keeping a thumbnail leaves nothing in the cache', async () => {
  await keep('a.jpg');

  expect(Paths.cache.list()).toEqual([]);
});

test('removing one thumbnail leaves the others', async () => {
  await keep('a.jpg');
  await keep('b.jpg');

  await thumbnails.remove('a.jpg');

  expect(await thumbnails.list()).toEqual(['b.jpg']);
});

test('removing a thumbnail that was never written is no error', async () => {
  await expect(thumbnails.remove('a.jpg')).resolves.toBeUndefined();
});
