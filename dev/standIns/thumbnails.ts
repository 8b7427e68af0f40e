import { createStore, del, entries, set } from 'idb-keyval';
import type { Thumbnails } from '../../client/device/types.ts';
import { photos, readPhoto } from './photos.ts';

/** Thumbnails in IndexedDB. All get their URI at the start, because `uriOf` cannot wait. */
export async function openThumbnails(): Promise<Thumbnails> {
  const store = createStore('binocle-thumbnails', 'files');
  const saved = await entries<string, Blob>(store);
  const uris = new Map(saved.map(([fileName, file]) => [fileName, URL.createObjectURL(file)]));

  return {
    async keep(uri, fileName) {
      const file = await readPhoto(uri);
      await set(fileName, file, store);
      uris.set(fileName, URL.createObjectURL(file));
      await photos.discard(uri);
    },
    uriOf: (fileName) => uris.get(fileName) ?? '',
    list: async () => [...uris.keys()],
    async remove(fileName) {
      await del(fileName, store);
      uris.delete(fileName);
    },
  };
}
