import { authEndpoints, type SignIn, type SignUp, type User } from '@tidebell/shared';
import { ports } from '../ports';
import { useSession } from '../store/session';
import { api } from './api';
import { failedWith } from './failures';
import { createListeners } from './listeners';
import { adoptSession, forgetSession } from './tokens';

export { adoptSession, forgetSession };

const leaving = createListeners();
/** For work that needs the session one last time. Sign-out waits for it, and goes on if it fails. */
export const beforeSignOut = leaving.add;

export async function signIn(body: SignIn): Promise<void> {
  await adoptSession(await api.call(authEndpoints.signIn, { body }));
}

export async function signUp(body: SignUp): Promise<void> {
  try {
    await adoptSession(await api.call(authEndpoints.signUp, { body }));
  } catch (error) {
    if (!failedWith(error, 'EMAIL_TAKEN') || !error.retried) throw error;
    // The first attempt may have made the account, with only its answer lost.
    await signIn({ email: body.email, password: body.password }).catch(() => Promise.reject(error));
  }
}

export function continueAsGuest(): void {
  useSession.setState({ guest: true });
}

export async function signOut(): Promise<void> {
  await Promise.allSettled(leaving.notify());
  const body = { refreshToken: await ports().tokenVault.read() };
  // Signing out of the phone must work offline too.
  await Promise.allSettled([forgetSession(), api.call(authEndpoints.signOut, { body })]);
}

/** Takes in a newer copy of the signed-in user's profile. */
export function setUser(user: User): void {
  if (useSession.getState().user?.id === user.id) useSession.setState({ user });
}
