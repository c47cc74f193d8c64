import type { ExpoConfig } from 'expo/config';

const assets = '../../packages/mobile/assets';

export default {
  name: 'Tidebell',
  slug: 'tidebell-dev',
  scheme: ['tidebell', 'app.tidebell'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single', favicon: `${assets}/favicon.png` },
  icon: `${assets}/icon.png`,
  plugins: [['expo-router', { sitemap: false }]],
  extra: { apiUrl: process.env.API_URL },
} satisfies ExpoConfig;
