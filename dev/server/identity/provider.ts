import { hash, randomUUID } from 'node:crypto';
import type { IdentityProvider } from '@tidebell/shared';
import express, { Router } from 'express';
import { z } from 'zod';
import type { AppleTokenEndpoints } from './apple-tokens';
import { accountPage, selfPostingForm } from './pages';
import type { Signer } from './signer';

const requestSchema = z.object({
  client_id: z.string(),
  redirect_uri: z.string(),
  response_type: z.enum(['code', 'id_token', 'code id_token']),
  response_mode: z.literal('form_post').optional(),
  state: z.string(),
  nonce: z.string(),
  code_challenge: z.string().optional(),
});
const choiceSchema = z.object({ email: z.string(), name: z.string(), cancel: z.string().optional() });
const exchangeSchema = z.object({ code: z.string(), code_verifier: z.string() });

const CANCELLED = { google: 'access_denied', apple: 'user_cancelled_authorize' };

export const issuerName = (provider: IdentityProvider) => `https://${provider}.tidebell.test`;

/** The pages of one provider, answering in the shapes that the real one documents. */
export function providerRouter(provider: IdentityProvider, signer: Signer, apple: AppleTokenEndpoints): Router {
  const codes = new Map<string, { challenge?: string; idToken: string }>();

  async function answerTo(
    asked: z.infer<typeof requestSchema>,
    { email, name, cancel }: z.infer<typeof choiceSchema>,
  ): Promise<Record<string, string>> {
    if (cancel) return { error: CANCELLED[provider] };
    const idToken = await signer.sign({
      iss: issuerName(provider),
      aud: asked.client_id,
      sub: hash('sha1', email),
      nonce: asked.nonce,
      email,
      ...(provider === 'apple' ? { email_verified: 'true' } : { email_verified: true, name }),
    });
    if (provider === 'apple') {
      const code = apple.issueCode({ email, redirectUri: asked.redirect_uri, idToken });
      return { code, id_token: idToken, user: JSON.stringify({ name: { firstName: name }, email }) };
    }
    if (asked.response_type === 'id_token') return { id_token: idToken };
    const code = randomUUID();
    codes.set(code, { challenge: asked.code_challenge, idToken });
    return { code };
  }

  return Router()
    .use(express.urlencoded())
    .get('/authorize', (_request, response) => response.send(accountPage(provider)))
    .post('/authorize', async (request, response) => {
      const asked = requestSchema.parse(request.query);
      const answer = { ...(await answerTo(asked, choiceSchema.parse(request.body))), state: asked.state };
      const separator = asked.response_type === 'code' ? '?' : '#';
      if (asked.response_mode === 'form_post') response.send(selfPostingForm(asked.redirect_uri, answer));
      else response.redirect(303, asked.redirect_uri + separator + new URLSearchParams(answer).toString());
    })
    .post('/token', (request, response) => {
      const { code, code_verifier } = exchangeSchema.parse(request.body);
      const issued = codes.get(code);
      codes.delete(code);
      if (issued?.challenge === hash('sha256', code_verifier, 'base64url')) {
        response.json({ access_token: randomUUID(), token_type: 'Bearer', id_token: issued.idToken });
      } else response.status(400).json({ error: 'invalid_grant' });
    });
}
