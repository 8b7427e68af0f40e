import { Directory, File, Paths } from 'expo-file-system';
import type { Thumbnails } from '../types.ts';
import { deleteIfPresent, listIfPresent } from './files.ts';

const folder = new Directory(Paths.document, 'thumbnails');

export const thumbnails: Thumbnails = {
  async keep(uri, fileName) {
    folder.create({ idempotent: true });
    await new File(uri).move(new File(folder, fileName));
  },
  uriOf: (fileName) => Paths.join(folder, fileName),
  list: async () => listIfPresent(folder).map((file) => file.name),
  remove: async (fileName) => deleteIfPresent(new File(folder, fileName)),
};
