import { APPLE_RETURN_PATH, PHONE_RETURN_URL, SIGN_IN_RETURN_PATH } from '@tidebell/shared';
import type { RequestHandler } from 'express';
import { z } from 'zod';
import type { Context } from '../context';
import { validate } from '../lib/errors';
import { appleTokenService } from '../services/account/apple-token.service';

const answerSchema = z.object({
  state: z.string(),
  code: z.string().optional(),
  id_token: z.string().exactOptional(),
  user: z.string().exactOptional(),
  error: z.string().exactOptional(),
});

/**
 * Passes Apple's answer on in a fragment, which reaches no server's log. The app ends `state` with its own address,
 * and any but a known one gives way to this server's web app. The code stays here.
 */
export function appleReturnController(context: Context): RequestHandler {
  const knownApps = [PHONE_RETURN_URL, ...context.config.CORS_ORIGINS.map((origin) => origin + SIGN_IN_RETURN_PATH)];
  return async (request, response) => {
    const { code, ...answer } = validate(answerSchema, request.body);
    if (code && answer.id_token) {
      const redirectUri = `${request.protocol}://${request.host}${APPLE_RETURN_PATH}`;
      await appleTokenService(context).keepCode(answer.id_token, { code, redirectUri });
    }
    const app = knownApps.find((url) => answer.state.endsWith(url)) ?? SIGN_IN_RETURN_PATH;
    response.set('Cache-Control', 'no-store').redirect(303, `${app}#${new URLSearchParams(answer).toString()}`);
  };
}
