import { launchImageLibraryAsync } from 'expo-image-picker';
import PhoneFormData from 'react-native/Libraries/Network/FormData';
import { photos } from '../../device/phone/photos.ts';
import { Paths, plantFile } from './mocks/fileSystem.ts';

jest.mock('expo-file-system', () => require('./mocks/fileSystem.ts'));
jest.mock('expo-image-manipulator', () => require('./mocks/imageManipulator.ts'));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

test('the gallery gives the URI of the chosen picture', async () => {
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///a.jpg' }],
  });

  expect(await photos.pickFromGallery()).toBe('file:///a.jpg');
});

test('closing the gallery gives no picture', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photos.pickFromGallery()).toBeNull();
});

test("React Native's FormData takes the upload part as a JPEG file with a neutral name", async () => {
  const form = new PhoneFormData();

  form.append('photo', await photos.uploadPart('file:///my-kitchen.jpg'));

  expect(form.getParts()[0]).toMatchObject({
    uri: 'file:///my-kitchen.jpg',
    headers: {
      'content-disposition': 'form-data; name="photo"; filename="photo.jpg"',
      'content-type': 'image/jpeg',
    },
  });
});

test('a discarded photo leaves the cache', async () => {
  const photo = plantFile(Paths.cache, 'Camera', 'a.jpg');

  await photos.discard(photo.uri);

  expect(photo.exists).toBe(false);
});

test('discarding a photo that the system has already cleared is no error', async () => {
  await expect(photos.discard(Paths.join(Paths.cache, 'gone.jpg'))).resolves.toBeUndefined();
});

test.each(['Camera', 'ImagePicker', 'ImageManipulator'])(
  'discarding all photos removes one left in %s',
  async (folder) => {
    const leftover = plantFile(Paths.cache, folder, 'a.jpg');

    await photos.discardAll();

    expect(leftover.exists).toBe(false);
  },
);

test('discarding all photos spares the rest of the cache', async () => {
  const font = plantFile(Paths.cache, 'Inter.ttf');

  await photos.discardAll();

  expect(font.exists).toBe(true);
});
