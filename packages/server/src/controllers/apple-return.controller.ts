import { PHONE_RETURN_URL, SIGN_IN_RETURN_PATH } from '@tidebell/shared';
import type { RequestHandler } from 'express';
import { z } from 'zod';
import type { Context } from '../context';
import { validate } from '../lib/errors';

const answerSchema = z.object({
  state: z.string(),
  id_token: z.string().exactOptional(),
  user: z.string().exactOptional(),
  error: z.string().exactOptional(),
});

/**
 * Passes Apple's answer on in a fragment, which reaches no server's log. The app ends `state` with its own address,
 * and any but a known one gives way to this server's web app.
 */
export function appleReturnController({ config }: Context): RequestHandler {
  const knownApps = [PHONE_RETURN_URL, ...config.CORS_ORIGINS.map((origin) => origin + SIGN_IN_RETURN_PATH)];
  return (request, response) => {
    const answer = validate(answerSchema, request.body);
    const app = knownApps.find((url) => answer.state.endsWith(url)) ?? SIGN_IN_RETURN_PATH;
    response.set('Cache-Control', 'no-store').redirect(303, `${app}#${new URLSearchParams(answer).toString()}`);
  };
}
