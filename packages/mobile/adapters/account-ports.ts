import Constants from 'expo-constants';
import type { AccountPorts } from '../ports/account.port';
import { createAuthSession } from './auth-session';
import { grantedPlans } from './granted-plans';
import { createSentry } from './sentry';

export const createAccountPorts = (serverUrl: string): AccountPorts => ({
  crashReports: createSentry(Constants.expoConfig?.extra?.sentryDsn),
  identity: createAuthSession(serverUrl),
  billing: grantedPlans,
});
