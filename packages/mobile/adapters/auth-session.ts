import { asDisplayName, type ProviderClient } from '@tidebell/shared';
import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { maybeCompleteAuthSession, openAuthSessionAsync } from 'expo-web-browser';
import { z } from 'zod';
import type { IdentityPort } from '../ports/account.port';
import { PROVIDER_FLOWS } from './provider-flows';

const BACKED_OUT = ['access_denied', 'user_cancelled_authorize'];

const appleUserSchema = z.object({ name: z.object({ firstName: z.string(), lastName: z.string() }).partial() });

function nameIn(appleUser = '{}'): string | undefined {
  const { firstName = '', lastName = '' } = appleUserSchema.safeParse(JSON.parse(appleUser)).data?.name ?? {};
  const isChinese = /^[\u3400-\u9fff]+$/.test(lastName + firstName);
  return asDisplayName(isChinese ? lastName + firstName : `${firstName} ${lastName}`);
}

async function exchangeCode(client: ProviderClient, request: AuthRequest, code: string): Promise<string> {
  const { clientId, redirectUri, codeVerifier = '' } = request;
  const exchange = { clientId, redirectUri, code, extraParams: { code_verifier: codeVerifier } };
  const { idToken } = await exchangeCodeAsync(exchange, client);
  if (!idToken) throw new Error(`${client.provider} gave no identity token`);
  return idToken;
}

export function createAuthSession(serverUrl: string): IdentityPort {
  // In a browser, the provider's pop-up comes back to a second copy of the app, which hands the answer to the first.
  maybeCompleteAuthSession();

  return {
    async prove(client) {
      const { provider, clientId } = client;
      const { returnUrl, config } = PROVIDER_FLOWS[provider](serverUrl);
      const nonce = randomUUID();
      const extraParams = {
        ...config.extraParams,
        nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
      };
      const request = new AuthRequest({ ...config, clientId, extraParams });

      // Apple asks for spaces to be percent-encoded.
      const pageUrl = (await request.makeAuthUrlAsync(client)).replaceAll('+', '%20');
      const visit = await openAuthSessionAsync(pageUrl, returnUrl);
      if (visit.type !== 'success') return null;

      const answer = request.parseReturnUrl(visit.url);
      if (answer.type === 'error' && !BACKED_OUT.includes(answer.params.error)) {
        throw new Error(`${provider} refused the sign-in: ${answer.error?.code}`);
      }
      if (answer.type !== 'success') return null;

      const idToken = answer.params.id_token ?? (await exchangeCode(client, request, answer.params.code));
      return { provider, idToken, nonce, displayName: nameIn(answer.params.user) };
    },
  };
}
