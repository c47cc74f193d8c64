import { createHash, randomFillSync, randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import { createAuthSession } from '@tidebell/mobile/adapters/auth-session';
import { redirectSystemPath } from '@tidebell/mobile/app/+native-intent';
import { identityEndpoints, passwordResetEndpoints } from '@tidebell/shared';
import { Platform } from 'react-native';
import { EMAIL } from '../support/memory-accounts';
import { openApp, pass, press } from '../support/open-app';

const sha256 = (text, encoding) => createHash('sha256').update(text).digest(encoding);

const replaced = [];
function replace(owner, name, standIn) {
  replaced.push(jest.spyOn(owner, name).mockImplementation(standIn));
  return replaced.at(-1);
}

const clientOf = (provider, platform) => ({
  provider,
  clientId: `${provider}-${platform}`,
  authorizationEndpoint: `https://${provider}.test/authorize`,
  tokenEndpoint: `https://${provider}.test/token`,
});

const openSignIn = (providers, passwordReset = false) =>
  openApp('/', {
    as: null,
    ports: { identity: createAuthSession('https://server.test') },
    prepare(server) {
      server.answer(identityEndpoints.methods, ({ query }) => ({
        providers: providers.map((provider) => clientOf(provider, query.platform)),
        passwordReset,
      }));
      server.answer(identityEndpoints.signIn, () => server.accounts.signUp());
      server.answer(passwordResetEndpoints.sendCode, null);
      server.answer(passwordResetEndpoints.reset, () => server.accounts.signUp());
    },
  });

/** The system's browser comes back with these fields. Gives what it was asked, once it has been. */
function providerAnswers(separator, fields) {
  const asked = {};
  replace(jest.requireActual('expo-web-browser'), 'openAuthSessionAsync', async (page, returnUrl) => {
    Object.assign(asked, Object.fromEntries(new URL(page).searchParams), { returnUrl });
    return { type: 'success', url: returnUrl + separator + new URLSearchParams({ state: asked.state, ...fields }) };
  });
  return asked;
}

describe('the account: other ways in', () => {
  beforeEach(() => {
    const phonesCrypto = jest.requireActual('expo-crypto');
    replace(phonesCrypto, 'randomUUID', randomUUID);
    replace(phonesCrypto, 'getRandomValues', randomFillSync);
    replace(phonesCrypto, 'digestStringAsync', async (_, text, { encoding = 'hex' } = {}) => sha256(text, encoding));
  });
  afterEach(() => replaced.splice(0).forEach((spy) => spy.mockRestore()));

  test('only what the server is set up for has a button', async () => {
    await openSignIn(['google']);
    expect(await screen.findByText('Continue with Google')).toBeOnTheScreen();
    expect(screen.queryByText(/Apple|Forgot password/)).toBeNull();
  });

  test('Google’s code is exchanged with its PKCE verifier', async () => {
    const { server, pathname } = await openSignIn(['google']);
    const asked = providerAnswers('?', { code: 'one-time code' });
    const tokens = { access_token: 'unused', id_token: 'google token' };
    const exchange = replace(globalThis, 'fetch', async () => ({
      ok: true,
      headers: new Map([['content-type', 'application/json']]),
      json: async () => tokens,
    }));
    await press('Continue with Google');
    const [url, request] = exchange.mock.lastCall;

    const sent = new URLSearchParams(request.body);
    const [{ body }] = server.callsTo(identityEndpoints.signIn);
    expect([url, sent.get('code'), body.idToken]).toEqual([
      'https://google.test/token',
      'one-time code',
      'google token',
    ]);
    expect(asked).toMatchObject({
      client_id: `google-${Platform.OS}`,
      redirect_uri: 'app.tidebell:/sign-in-return',
      response_type: 'code',
      code_challenge: sha256(sent.get('code_verifier'), 'base64url'),
      nonce: sha256(body.nonce, 'hex'),
    });
    expect(redirectSystemPath({ path: `${asked.returnUrl}?code=1` })).toBeNull();
    expect(pathname()).toBe('/');
  });

  test('Apple answers through the server; backing out is silent, and another request’s answer is refused', async () => {
    const { server } = await openSignIn(['apple']);
    providerAnswers('#', { error: 'user_cancelled_authorize' });
    await press('Continue with Apple');
    expect(screen.queryByText(/didn't finish/)).toBeNull();

    providerAnswers('#', { id_token: 'planted token', state: 'another' });
    await press('Continue with Apple');
    expect(screen.getByText(/didn't finish/)).toBeOnTheScreen();

    const user = JSON.stringify({ name: { firstName: '家豪', lastName: '陳' } });
    const asked = providerAnswers('#', { id_token: 'apple token', user });
    await press('Continue with Apple');
    expect(asked).toMatchObject({
      redirect_uri: 'https://server.test/api/auth/apple/return',
      returnUrl: 'tidebell://sign-in-return',
      response_type: 'code id_token',
      response_mode: 'form_post',
    });
    expect(server.callsTo(identityEndpoints.signIn)).toMatchObject([
      { body: { idToken: 'apple token', displayName: '陳家豪' } },
    ]);
  });

  test('a reset code can be sent again after a minute, and signs in', async () => {
    const { server, pathname } = await openSignIn([], true);
    fireEvent.changeText(screen.getByLabelText('E-mail'), EMAIL);
    await press('Forgot password?');
    await press('Send code');
    expect(screen.getByRole('button', { name: /^Send a new code in/ })).toBeDisabled();
    await pass(61_000);
    await press('Send a new code');
    expect(server.callsTo(passwordResetEndpoints.sendCode)).toMatchObject(Array(2).fill({ body: { email: EMAIL } }));

    fireEvent.changeText(screen.getByLabelText('Code'), '1234 5678');
    fireEvent.changeText(screen.getByLabelText('New password'), 'a newer password');
    await press('Set password and sign in');
    expect(server.callsTo(passwordResetEndpoints.reset)).toMatchObject([{ body: { email: EMAIL, code: '12345678' } }]);
    expect(pathname()).toBe('/');
  });
});
