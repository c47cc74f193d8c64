import type { ExpoConfig } from 'expo/config';

export default {
  name: 'Tidebell',
  slug: 'tidebell-dev',
  scheme: 'tidebell',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
  plugins: [['expo-router', { sitemap: false }]],
  extra: { apiUrl: process.env.API_URL },
} satisfies ExpoConfig;
