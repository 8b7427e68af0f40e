import { randomUUID } from 'node:crypto';

export function createReport(fields = {}) {
  return {
    id: randomUUID(),
    scanItemKey: 'pizza_box',
    suggestedCategoryId: 'paper',
    note: null,
    regionId: 'DE-08111',
    ...fields,
  };
}
