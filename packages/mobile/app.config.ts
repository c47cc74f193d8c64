import type { ConfigContext } from 'expo/config';

/** Adds the settings of one build to app.json. The app reads them through expo-constants. */
export default ({ config }: ConfigContext): ConfigContext['config'] => ({
  ...config,
  android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_FILE },
  extra: { ...config.extra, apiUrl: process.env.API_URL, sentryDsn: process.env.SENTRY_DSN },
});
