import { THUMBNAIL_LONG_EDGE_PX, type Answer } from '@binocle/common';
import type { Device } from '../device/types.ts';
import type { Connection } from '../storage/connection.ts';
import {
  deleteAllScans,
  deleteScan,
  insertScan,
  selectScan,
  selectScans,
  selectThumbnails,
  updateAnswer,
  type Scan,
  type ScanSummary,
  type ThumbnailRow,
} from '../storage/scanTable.ts';

/** What the user asks about. The photo is temporary, and already sized for upload. */
export type Question = { type: 'text'; text: string } | { type: 'photo'; uri: string };

/** Keeps each record and its thumbnail together. */
export type HistoryService = {
  list: (limit: number) => Promise<ScanSummary[]>;
  get: (id: string) => Promise<Scan>;
  /** A scan that cannot be saved is still returned, so that a full phone gets its answer. */
  add: (question: Question, answer: Answer) => Promise<{ scan: Scan; isSaved: boolean }>;
  correct: (id: string, answer: Answer) => Promise<void>;
  remove: (id: string) => Promise<void>;
  clear: () => Promise<void>;
  removeStrayThumbnails: () => Promise<void>;
};

export function createHistoryService(device: Device, connection: Connection): HistoryService {
  const { photos, thumbnails } = device;

  async function save(scan: Scan, question: Question): Promise<void> {
    if (question.type === 'photo' && scan.thumbnailPath) {
      const smallUri = await photos.resize(question.uri, THUMBNAIL_LONG_EDGE_PX);
      await thumbnails.keep(smallUri, scan.thumbnailPath).catch(async (error) => {
        await photos.discard(smallUri);
        throw error;
      });
    }
    await removeThumbnails(await insertScan(connection, scan));
  }

  async function removeThumbnails(rows: ThumbnailRow[]): Promise<void> {
    const fileNames = rows.flatMap(({ thumbnailPath }) => thumbnailPath ?? []);
    // A file that cannot be removed now is a stray, and goes at the next launch.
    await Promise.allSettled(fileNames.map((fileName) => thumbnails.remove(fileName)));
  }

  async function removeStrayThumbnails(): Promise<void> {
    const fileNames = await thumbnails.list();
    const inUse = new Set((await selectThumbnails(connection)).map((row) => row.thumbnailPath));
    const strays = fileNames.filter((fileName) => !inUse.has(fileName));
    await Promise.all(strays.map((fileName) => thumbnails.remove(fileName)));
  }

  return {
    list: (limit) => selectScans(connection, limit),
    get: (id) => selectScan(connection, id),
    correct: (id, answer) => updateAnswer(connection, id, answer),
    removeStrayThumbnails,

    async add(question, answer) {
      const id = device.newUuid();
      const scan: Scan = {
        id,
        createdAt: device.now().toISOString(),
        inputType: question.type,
        query: question.type === 'text' ? question.text : null,
        thumbnailPath: question.type === 'photo' ? `${id}.jpg` : null,
        disputed: false,
        answer,
      };
      try {
        await save(scan, question);
        return { scan, isSaved: true };
      } catch {
        await removeThumbnails([scan]);
        return { scan: { ...scan, thumbnailPath: null }, isSaved: false };
      }
    },

    async remove(id) {
      await removeThumbnails(await deleteScan(connection, id));
    },

    async clear() {
      await deleteAllScans(connection);
      await removeStrayThumbnails();
    },
  };
}
