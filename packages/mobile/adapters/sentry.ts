import { captureException, init, setUser } from '@sentry/react-native';
import Constants from 'expo-constants';
import type { CrashReportsPort } from '../ports/account.port';

/** Without a DSN, Sentry is never started, and its functions do nothing. */
export function createSentry(dsn: string | undefined): CrashReportsPort {
  if (dsn) {
    init({
      dsn,
      release: `tidebell@${Constants.expoConfig?.version}`,
      sendDefaultPii: false,
      // The native SDKs keep on the phone whatever they cannot send. Without them it is dropped.
      enableNative: false,
      // Breadcrumbs and the request hold addresses, and an address can hold an identity token or an e-mail address.
      maxBreadcrumbs: 0,
      beforeSend: (event) => ({ ...event, request: undefined }),
    });
  }

  return {
    identify: (id) => setUser(id ? { id } : null),
    report: (error, details) => void captureException(error, details),
  };
}
