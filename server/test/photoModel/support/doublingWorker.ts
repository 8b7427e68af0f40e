import { workerData } from 'node:worker_threads';
import { answerRequests } from '../../../identification/photo/thread/thread.ts';

if (workerData.settings.failsToLoad) throw new Error('It cannot load.');

await answerRequests(async (request) => {
  if (request === 'throw') throw new Error('It crashed.');
  if (request === 'exit') process.exit(1);
  return 2 * request;
});
