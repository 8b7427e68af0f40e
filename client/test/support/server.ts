import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

let child;

async function order(command, argument) {
  child.send({ command, argument });
  const [{ result }] = await once(child, 'message');
  return result;
}

/** The real server on real SQL, with a fake model. Each test file that imports it gets its own. */
export const server = {
  url: '',
  jpeg: Buffer.alloc(0),
  modelSees: (itemProbabilities) => order('sees', itemProbabilities),
  modelBecomesUnavailable: () => order('becomesUnavailable', 'The model is still loading.'),
  /** As the maintainer does in the database console. */
  edit: (sql) => order('edit', sql),
  select: (sql) => order('select', sql),

  async getRegion(id) {
    const regions = await order('get', `/regions?country=${id.slice(0, 2)}`);
    return regions.find((region) => region.id === id);
  },
  async getRule(regionId, itemKey) {
    const ruleSet = await order('get', `/rulesets/${regionId}`);
    const rule = ruleSet.itemRules.find((candidate) => candidate.itemKey === itemKey);
    const bin = ruleSet.bins.find(({ id }) => id === rule.binId);
    return { ...rule, bin, ruleSet };
  },
};

beforeAll(async () => {
  child = fork(path.join(__dirname, 'serverProcess.mts'), { execArgv: ['--import', 'tsx'] });
  const [started] = await Promise.race([once(child, 'message'), once(child, 'exit')]);
  if (!started?.url) throw new Error('The test server did not start.');
  server.url = started.url;
  server.jpeg = Buffer.from(started.jpegBase64, 'base64');
});

beforeEach(async () => {
  await order('becomesUnavailable', null);
  await server.modelSees({ glass_jar: 0.95 });
});

afterAll(async () => {
  child.disconnect();
  await once(child, 'exit');
});
