import type { Bin, Feedback } from '@binocle/common';
import type { Api } from '../api/createApi.ts';
import type { Connection } from '../storage/connection.ts';
import {
  clearWaitingReport,
  disputeScan,
  selectWaitingReports,
  type Scan,
} from '../storage/scanTable.ts';

export type Objection = { suggestedBin: Bin | null; note: string };
export type Delivery = 'sent' | 'waiting';

export type FeedbackService = {
  /** Marks the scan as disputed. A report that cannot be sent now waits on the scan's row. */
  report: (scan: Scan, objection: Objection) => Promise<Delivery>;
  sendWaiting: () => Promise<void>;
};

export function createFeedbackService(
  api: Api,
  connection: Connection,
  newUuid: () => string,
): FeedbackService {
  // The server stores one report for each id, so sending one twice is harmless.
  async function send(report: Feedback): Promise<Delivery> {
    try {
      await api.post('/feedback', report);
    } catch {
      return 'waiting';
    }
    await clearWaitingReport(connection, report.id);
    return 'sent';
  }

  return {
    async report({ id, answer }, { suggestedBin, note }) {
      const report: Feedback = {
        id: newUuid(),
        scanItemKey: answer.itemKey,
        regionId: answer.regionId,
        rulesVersion: answer.rulesVersion,
        shownBinId: answer.bin.id,
        suggestedBinId: suggestedBin?.id ?? null,
        suggestedCategoryId: suggestedBin?.categoryId ?? null,
        note: note.trim() || null,
      };
      const canWait = await disputeScan(connection, id, report);
      const delivery = await send(report);
      if (delivery === 'waiting' && !canWait) throw new Error('The scan was never saved.');
      return delivery;
    },

    async sendWaiting() {
      for (const report of await selectWaitingReports(connection)) await send(report);
    },
  };
}
