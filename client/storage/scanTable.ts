import { HISTORY_MAX_SCANS, type Answer, type CategoryId, type Feedback } from '@binocle/common';
import type { Connection } from './connection.ts';

export type Scan = {
  id: string;
  createdAt: string;
  inputType: 'photo' | 'text';
  query: string | null;
  thumbnailPath: string | null;
  disputed: boolean;
  answer: Answer;
};

/** What a list row shows, so that a full history opens without parsing 1,000 answers. */
export type ScanSummary = Pick<Scan, 'id' | 'createdAt' | 'thumbnailPath' | 'disputed'> & {
  itemName: string;
  categoryId: CategoryId;
  localBinName: string;
  colourHex: string | null;
  confidence: number;
  hasRule: boolean;
};

export type ThumbnailRow = Pick<Scan, 'thumbnailPath'>;

type SummaryRow = Omit<ScanSummary, 'disputed' | 'hasRule'> & { disputed: number; hasRule: number };
type ScanRow = Omit<Scan, 'disputed' | 'answer'> & { disputed: number; answer: string };

// Scans are ordered by rowid: by time, a clock set back would make the newest the first to go.

/** Returns the oldest scans, which were dropped to stay within the cap. */
export function insertScan(connection: Connection, scan: Scan): Promise<ThumbnailRow[]> {
  const { id, createdAt, inputType, query, thumbnailPath, disputed, answer } = scan;
  return connection.transaction(async (database) => {
    await database.runAsync(
      `INSERT INTO scans (id, created_at, input_type, query, thumbnail_path, disputed, answer)
       VALUES (?, ?, ?, ?, ?, ?, ?)`,
      [id, createdAt, inputType, query, thumbnailPath, Number(disputed), JSON.stringify(answer)],
    );
    return database.getAllAsync<ThumbnailRow>(
      `DELETE FROM scans
       WHERE rowid <= (SELECT rowid FROM scans ORDER BY rowid DESC LIMIT 1 OFFSET ?)
       RETURNING thumbnail_path AS thumbnailPath`,
      [HISTORY_MAX_SCANS],
    );
  });
}

/** Newest first. */
export async function selectScans(connection: Connection, limit: number): Promise<ScanSummary[]> {
  const rows = await connection.query<SummaryRow>(
    `SELECT id, created_at AS createdAt, thumbnail_path AS thumbnailPath, disputed,
       item_name AS itemName, category_id AS categoryId, local_bin_name AS localBinName,
       colour_hex AS colourHex, confidence, has_rule AS hasRule
     FROM scans ORDER BY rowid DESC LIMIT ?`,
    [limit],
  );
  return rows.map((row) => ({ ...row, disputed: row.disputed === 1, hasRule: row.hasRule === 1 }));
}

export async function selectScan(connection: Connection, id: string): Promise<Scan> {
  const [row] = await connection.query<ScanRow>(
    `SELECT id, created_at AS createdAt, input_type AS inputType, query,
       thumbnail_path AS thumbnailPath, disputed, answer
     FROM scans WHERE id = ?`,
    [id],
  );
  if (!row) throw new Error(`History has no scan ${id}.`);
  return { ...row, disputed: row.disputed === 1, answer: JSON.parse(row.answer) };
}

export function selectThumbnails(connection: Connection): Promise<ThumbnailRow[]> {
  return connection.query('SELECT thumbnail_path AS thumbnailPath FROM scans');
}

export async function updateAnswer(
  connection: Connection,
  id: string,
  answer: Answer,
): Promise<void> {
  await connection.run('UPDATE scans SET answer = ? WHERE id = ?', [JSON.stringify(answer), id]);
}

export function deleteScan(connection: Connection, id: string): Promise<ThumbnailRow[]> {
  return connection.query(
    'DELETE FROM scans WHERE id = ? RETURNING thumbnail_path AS thumbnailPath',
    [id],
  );
}

export async function deleteAllScans(connection: Connection): Promise<void> {
  await connection.run('DELETE FROM scans');
}

/** False if there is no such scan. */
export async function disputeScan(
  connection: Connection,
  id: string,
  report: Feedback,
): Promise<boolean> {
  const changed = await connection.query(
    'UPDATE scans SET disputed = 1, waiting_report = ? WHERE id = ? RETURNING id',
    [JSON.stringify(report), id],
  );
  return changed.length > 0;
}

export async function selectWaitingReports(connection: Connection): Promise<Feedback[]> {
  const rows = await connection.query<{ report: string }>(
    'SELECT waiting_report AS report FROM scans WHERE waiting_report IS NOT NULL',
  );
  return rows.map(({ report }) => JSON.parse(report));
}

export async function clearWaitingReport(connection: Connection, reportId: string): Promise<void> {
  await connection.run(
    "UPDATE scans SET waiting_report = NULL WHERE waiting_report ->> '$.id' = ?",
    [reportId],
  );
}
