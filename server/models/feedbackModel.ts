import type { Feedback } from '@binocle/common';
import type { Database } from '../database/connect.ts';

export type FeedbackReport = Feedback & { deviceId: string; createdAt: Date };

/** A phone that missed the reply sends its report again, so a known id is left as it is. */
export function insertReport(database: Database, report: FeedbackReport): void {
  database
    .prepare(
      `INSERT INTO feedback_reports (id, device_id, region_id, item_key, shown_bin_id,
         suggested_bin_id, suggested_category_id, note, rules_version, created_at)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
       ON CONFLICT (id) DO NOTHING`,
    )
    .run(
      report.id.toLowerCase(),
      report.deviceId,
      report.regionId,
      report.scanItemKey,
      report.shownBinId,
      report.suggestedBinId,
      report.suggestedCategoryId,
      report.note,
      report.rulesVersion,
      report.createdAt.toISOString(),
    );
}
