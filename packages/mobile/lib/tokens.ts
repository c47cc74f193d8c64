import { authEndpoints, type Session } from '@tidebell/shared';
import { ports } from '../ports';
import { useSession } from '../store/session';
import { showToast } from '../store/toast';
import { describeFailure, failedWith } from './failures';

/** Replaced as a whole at sign-in and sign-out, so that a late answer for an earlier session changes nothing. */
let held: { accessToken?: string; renewal?: Promise<void> } = {};

export async function adoptSession({ accessToken, refreshToken, user }: Session): Promise<void> {
  held = { accessToken };
  useSession.setState({ user, guest: false });
  await ports().tokenVault.write(refreshToken);
}

/** Ends the session on this phone, which returns the app to Sign-in. */
export async function forgetSession(): Promise<void> {
  held = {};
  useSession.setState({ user: null, guest: false });
  await ports().tokenVault.write(undefined);
}

/** The server no longer accepts this session. */
export async function expireSession(refusal: unknown): Promise<void> {
  if (!useSession.getState().user) return;
  await forgetSession();
  showToast({ tone: 'amber', message: describeFailure(refusal) });
}

async function renew(): Promise<void> {
  const { api, tokenVault } = ports();
  const renewing = held;
  try {
    const session = await api.send(authEndpoints.refresh, { body: { refreshToken: await tokenVault.read() } });
    if (held === renewing) await adoptSession(session);
  } catch (error) {
    if (held === renewing && failedWith(error, 'UNAUTHENTICATED')) await expireSession(error);
    throw error;
  } finally {
    renewing.renewal = undefined;
  }
}

/** The token to send, or none for a guest. Everyone who finds it missing or `refused` shares one refresh. */
export async function accessToken(refused?: string): Promise<string | undefined> {
  if (!useSession.getState().user) return undefined;
  if (!held.accessToken || held.accessToken === refused) held.renewal ??= renew();
  await held.renewal;
  return held.accessToken;
}
