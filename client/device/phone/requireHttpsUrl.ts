/** Guards a release twice: when app.config.ts is read for the build, and at launch. */
export function requireHttpsUrl(serverUrl: string | undefined): string {
  if (!serverUrl || !/^https:\/\/\S+$/.test(serverUrl)) {
    throw new Error('A release needs EXPO_PUBLIC_API_URL, the https:// address of the server.');
  }
  return serverUrl;
}
