import { requireHttpsUrl } from '../device/phone/requireHttpsUrl.ts';

type BuildSettings = { serverUrl?: string; mapboxToken?: string; privacyPolicyUrl?: string };

/**
 * The app gets these through its config. Read from `process.env` in the app's own code,
 * a changed value could stay stale in Metro's cache and reach a release.
 */
export function readBuildSettings(environment: Record<string, string | undefined>): BuildSettings {
  const serverUrl = environment.EXPO_PUBLIC_API_URL;
  const mapboxToken = environment.EXPO_PUBLIC_MAPBOX_TOKEN;

  if (environment.NODE_ENV === 'production') requireHttpsUrl(serverUrl);
  if (mapboxToken && !mapboxToken.startsWith('pk.')) {
    throw new Error('EXPO_PUBLIC_MAPBOX_TOKEN ships in the app, so it must be a public pk. token.');
  }
  return { serverUrl, mapboxToken, privacyPolicyUrl: environment.EXPO_PUBLIC_PRIVACY_POLICY_URL };
}
