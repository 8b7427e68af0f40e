import { randomUUID } from 'node:crypto';
import type { Language, Region, RuleSet } from '@binocle/common';
import { serve } from '../../server/serve.ts';
import { readSettings } from '../../server/settings.ts';
import { seedSamplePoints } from '../sampleData/seedSamplePoints.ts';

export type Backend = {
  url: string;
  getRegion: (id: string) => Promise<Region>;
  getRuleSet: (id: string, language: Language) => Promise<RuleSet>;
  stop: () => Promise<void>;
};

const NO_MODEL = 'Screenshots load no model. A scene says what it sees with modelSees().';

/** The real server with the real rules and sample drop-off points, less the photo model. */
export async function startBackend(dataDir: string): Promise<Backend> {
  await seedSamplePoints(dataDir);
  const { port, stop } = await serve({
    settings: readSettings({ PORT: '0', DATA_DIR: dataDir }),
    identifier: {
      unavailableReason: () => NO_MODEL,
      identify: () => Promise.reject(new Error(NO_MODEL)),
    },
    clock: () => new Date(),
    log: () => {},
  });
  const url = `http://127.0.0.1:${port}`;

  async function get<Reply>(route: string): Promise<Reply> {
    const response = await fetch(url + route, { headers: { 'X-Device-Id': randomUUID() } });
    if (!response.ok) throw new Error(`${route} gave ${await response.text()}`);
    return response.json();
  }

  return {
    url,
    stop,
    getRuleSet: (id, language) => get(`/rulesets/${id}?language=${language}`),
    async getRegion(id) {
      const regions = await get<Region[]>(`/regions?country=${id.slice(0, 2)}`);
      const region = regions.find((candidate) => candidate.id === id);
      if (!region) throw new Error(`There is no region ${id}.`);
      return region;
    },
  };
}
