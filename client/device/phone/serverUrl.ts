import Constants from 'expo-constants';
import { requireHttpsUrl } from './requireHttpsUrl.ts';

const DEVELOPMENT_PORT = 3001;

export function findServerUrl(): string {
  const configured: string | undefined = Constants.expoConfig?.extra?.serverUrl;
  if (!__DEV__) return requireHttpsUrl(configured);
  if (configured) return configured;

  // On a phone, localhost is the phone. The server runs beside Metro.
  const metroAddress = Constants.expoConfig?.hostUri;
  if (!metroAddress) throw new Error('Set EXPO_PUBLIC_API_URL to the address of the server.');
  return `http://${new URL(`http://${metroAddress}`).hostname}:${DEVELOPMENT_PORT}`;
}
