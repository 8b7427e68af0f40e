import { availableParallelism, homedir } from 'node:os';
import path from 'node:path';
import { z } from 'zod';
import { SERVER_DIR } from './paths.ts';

const MAX_DEFAULT_THREADS = 4;

const wholeNumber = z.coerce.number().int();

const environmentSchema = z.object({
  PORT: wholeNumber.min(0).max(65535).default(3001),
  DATA_DIR: z.string().default(path.join(SERVER_DIR, '.data')),
  MODEL_DIR: z.string().default(path.join(homedir(), '.cache', 'binocle')),
  MODEL_THREADS: wholeNumber.min(1).default(Math.min(availableParallelism(), MAX_DEFAULT_THREADS)),
  HF_ENDPOINT: z.url().default('https://huggingface.co'),
  TRUST_PROXY: wholeNumber.min(0).default(0),
  ADDRESS_LIMIT_PER_HOUR: wholeNumber.min(1).default(3000),
});

export type Settings = {
  port: number;
  dataDir: string;
  modelDir: string;
  modelThreads: number;
  hubUrl: string;
  trustedProxies: number;
  addressLimitPerHour: number;
};

/** A variable that is empty counts as not set. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data, error } = environmentSchema.safeParse(given);
  if (error) throw new Error(`A setting is not valid:\n${z.prettifyError(error)}`);
  return {
    port: data.PORT,
    dataDir: path.resolve(data.DATA_DIR),
    modelDir: path.resolve(data.MODEL_DIR),
    modelThreads: data.MODEL_THREADS,
    hubUrl: data.HF_ENDPOINT,
    trustedProxies: data.TRUST_PROXY,
    addressLimitPerHour: data.ADDRESS_LIMIT_PER_HOUR,
  };
}
