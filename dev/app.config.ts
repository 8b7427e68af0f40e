import type { ExpoConfig } from 'expo/config';

// The project that Metro serves to Expo Go and the browser. A release is built from client/.
const config: ExpoConfig = {
  name: 'Binocle',
  slug: 'binocle-dev',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  extra: { serverUrl: process.env.EXPO_PUBLIC_API_URL },
};

export default config;
