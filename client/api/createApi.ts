import axios, { type AxiosInstance } from 'axios';
import type { Device } from '../device/types.ts';
import { Failure, toFailure } from './failure.ts';

const DEFAULT_TIMEOUT_MS = 10_000;

export type Api = AxiosInstance;

/** The one way to the server. Every call carries the device ID and rejects with a Failure. */
export function createApi({ serverUrl, network }: Device, getDeviceId: () => string): Api {
  const api = axios.create({ baseURL: serverUrl, timeout: DEFAULT_TIMEOUT_MS });

  api.interceptors.request.use(async (request) => {
    if (!(await network.isConnected())) throw new Failure('offline');
    request.headers.set('X-Device-Id', getDeviceId());
    return request;
  });
  api.interceptors.response.use(null, (error) => Promise.reject(toFailure(error)));

  return api;
}
