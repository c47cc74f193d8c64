import { authEndpoints, type Session } from '@tidebell/shared';
import { ports } from '../ports';
import { useSession } from '../store/session';
import { showToast } from '../store/toast';
import { describeFailure, failedWith } from './failures';

/** Replaced as a whole at sign-in and sign-out, so that a late answer for an earlier session changes nothing. */
let held: { accessToken?: string; renewal?: Promise<void> } = {};

export async function adoptSession({ accessToken, refreshToken, user }: Session): Promise<void> {
  held = { accessToken };
  useSession.setState({ user, guest: false, lapsedId: null });
  await ports().tokenVault.write(refreshToken);
}

async function endSession(lapsedId: string | null): Promise<void> {
  held = {};
  useSession.setState({ user: null, guest: false, lapsedId });
  await ports().tokenVault.write(undefined);
}

/** Ends the session on this phone, which returns the app to Sign-in. */
export const forgetSession = (): Promise<void> => endSession(null);

/** The server no longer accepts this session. */
export async function expireSession(refusal: unknown): Promise<void> {
  const { user } = useSession.getState();
  if (!user) return;
  await endSession(user.id);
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
