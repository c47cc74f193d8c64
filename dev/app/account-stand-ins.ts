import { createAuthSession } from '@tidebell/mobile/adapters/auth-session';
import type { AccountPorts, CrashReportsPort, IdentityPort } from '@tidebell/mobile/ports/account.port';
import { createStoreStandIn } from './store-stand-in';

/** The real adapter. The local issuer calls itself localhost, and a phone finds it on the API's machine. */
function localIdentity(serverUrl: string): IdentityPort {
  const { prove } = createAuthSession(serverUrl);
  const reachable = (url: string) => url.replace('localhost', new URL(serverUrl).hostname);
  return {
    prove: (client) =>
      prove({
        ...client,
        authorizationEndpoint: reachable(client.authorizationEndpoint),
        tokenEndpoint: reachable(client.tokenEndpoint),
      }),
  };
}

/** Unhandled errors reach the console by themselves. */
function consoleReports(): CrashReportsPort {
  let userId: string | null = null;
  return {
    identify: (id) => void (userId = id),
    report: (error, details) => console.info(`Crash report: ${String(error)}`, { userId, ...details?.tags }),
  };
}

export const createAccountStandIns = (serverUrl: string): AccountPorts => ({
  billing: createStoreStandIn(),
  identity: localIdentity(serverUrl),
  crashReports: consoleReports(),
});
