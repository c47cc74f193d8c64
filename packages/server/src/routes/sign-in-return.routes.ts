import { APPLE_RETURN_PATH, SIGN_IN_RETURN_PATH } from '@tidebell/shared';
import express, { Router } from 'express';
import { crossOriginOpenerPolicy } from 'helmet';
import type { Context } from '../context';
import { appleReturnController } from '../controllers/apple-return.controller';
import { admit } from '../middleware/access.middleware';
import { createRateLimits } from '../middleware/rate-limit.middleware';

/** The way back from a provider's page. Browsers navigate here, so none of it speaks the API's JSON. */
export function signInReturnRouter(context: Context): Router {
  // Under any other policy, a pop-up that comes back from another site is cut off from the app that opened it.
  const keepOpener = crossOriginOpenerPolicy({ policy: 'unsafe-none' });

  const limits = [admit(context, 'open'), ...createRateLimits(context.config)({ access: 'open', rate: 'credentials' })];
  return Router()
    .get(SIGN_IN_RETURN_PATH, keepOpener)
    .post(APPLE_RETURN_PATH, keepOpener, limits, express.urlencoded({ limit: '8kb' }), appleReturnController(context));
}
