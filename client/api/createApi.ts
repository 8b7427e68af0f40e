import axios, { type AxiosInstance } from 'axios';
import type { Device } from '../device/types.ts';
import { Failure, toFailure } from './failure.ts';

const DEFAULT_TIMEOUT_MS = 10_000;

export type Api = AxiosInstance;

/** The one way to the server. Every call carries the device ID and rejects with a Failure. */
export function createApi({ serverUrl, network }: Device, getDeviceId: () => string): Api {
  const api = axios.create({ baseURL: serverUrl, timeout: DEFAULT_TIMEOUT_MS });

  api.interceptors.request.use((request) => {
    request.headers.set('X-Device-Id', getDeviceId());
    return request;
  });

  // The network state only explains a failure. It never stops a request, because iOS does not
  // report a connection that returns while the app is in the background.
  api.interceptors.response.use(null, async (error) => {
    const failure = toFailure(error);
    const hasLostSignal = failure.kind === 'timeout' && !(await network.isConnected());
    throw hasLostSignal ? new Failure('offline') : failure;
  });

  return api;
}
