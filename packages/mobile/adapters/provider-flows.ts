import { APPLE_RETURN_PATH, PHONE_RETURN_URL, SIGN_IN_RETURN_PATH, type IdentityProvider } from '@tidebell/shared';
import { Prompt, ResponseType, type AuthRequestConfig } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { pageOrigin } from './server-ports';

/** Google wants a scheme with a dot in it: the app's own id. */
const GOOGLE_PHONE_RETURN_URL = `app.tidebell:${SIGN_IN_RETURN_PATH}`;

interface Flow {
  /** The address at which the provider's answer reaches the app. */
  returnUrl: string;
  config: Omit<AuthRequestConfig, 'clientId'>;
}

function returnUrlOr(onPhones: string): string {
  const origin = pageOrigin();
  return origin ? origin + SIGN_IN_RETURN_PATH : onPhones;
}

/** Google gives a phone only a code. A page gets the token itself, as its code could be exchanged only with a secret. */
function google(): Flow {
  const returnUrl = returnUrlOr(GOOGLE_PHONE_RETURN_URL);
  const onPhone = !pageOrigin();
  return {
    returnUrl,
    config: {
      redirectUri: returnUrl,
      responseType: onPhone ? ResponseType.Code : ResponseType.IdToken,
      usePKCE: onPhone,
      scopes: ['openid', 'email', 'profile'],
      prompt: Prompt.SelectAccount,
    },
  };
}

/** Apple posts its answer to the server, which finds the way back to the app at the end of `state`. */
function apple(serverUrl: string): Flow {
  const returnUrl = returnUrlOr(PHONE_RETURN_URL);
  return {
    returnUrl,
    config: {
      redirectUri: serverUrl + APPLE_RETURN_PATH,
      responseType: 'code id_token',
      usePKCE: false,
      scopes: ['name', 'email'],
      state: `${randomUUID()}.${returnUrl}`,
      extraParams: { response_mode: 'form_post' },
    },
  };
}

export const PROVIDER_FLOWS: Record<IdentityProvider, (serverUrl: string) => Flow> = { google, apple };
