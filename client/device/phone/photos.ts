import { Directory, File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { Photos } from '../types.ts';
import { deleteIfPresent, listIfPresent } from './files.ts';
import { resizePhoto } from './resizePhoto.ts';

/** Where expo-camera, expo-image-picker and expo-image-manipulator write, on both systems. */
const CACHE_FOLDERS = ['Camera', 'ImagePicker', 'ImageManipulator'];

export const photos: Photos = {
  // The system's picker needs no permission, and hands over a copy in the cache.
  async pickFromGallery() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    return assets?.[0]?.uri ?? null;
  },

  resize: resizePhoto,

  // React Native's XMLHttpRequest, which axios uses, reads the file from this description.
  uploadPart: async (uri) => ({ uri, name: 'photo.jpg', type: 'image/jpeg' }) as unknown as Blob,

  discard: async (uri) => deleteIfPresent(new File(uri)),

  async discardAll() {
    for (const folder of CACHE_FOLDERS) {
      listIfPresent(new Directory(Paths.cache, folder)).forEach(deleteIfPresent);
    }
  },
};
