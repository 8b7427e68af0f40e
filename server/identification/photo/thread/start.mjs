// On Node 20, `--import tsx` does not reach worker threads, so each registers it again.
import { workerData } from 'node:worker_threads';
import { register } from 'tsx/esm/api';

register();
await import(workerData.script);
