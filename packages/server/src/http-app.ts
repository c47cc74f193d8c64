import compression from 'compression';
import cookieParser from 'cookie-parser';
import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Context } from './context';
import { metricsController } from './controllers/metrics.controller';
import { replyWithFailure, unknownRoute } from './middleware/failure.middleware';
import { logRequests } from './middleware/request-log.middleware';
import { apiRouter } from './routes';
import { signInReturnRouter } from './routes/sign-in-return.routes';
import { webAppRouter } from './routes/web-app.routes';

const securityHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      // Skia draws the charts in WebAssembly.
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      connectSrc: ["'self'", 'https://*.sentry.io'],
      upgradeInsecureRequests: null,
    },
  },
  // Google and Apple sign-in answer from a pop-up.
  crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
});

/** Long lists of numbers shrink all but as well at this level as at the usual one, in half the time and in one piece. */
const quickCompression = compression({ level: 3, chunkSize: 64 * 1024 });

export function createHttpApp(context: Context, webAppFolder?: string): Express {
  const app = express();
  app.set('trust proxy', context.config.TRUSTED_PROXIES);
  // Replies are never stored, so hashing them would be wasted. Static files keep their own tags.
  app.disable('etag');
  app.use(logRequests(context), securityHeaders);
  app.use(signInReturnRouter(context));
  app.use('/api', cors({ origin: context.config.CORS_ORIGINS, credentials: true, maxAge: 600 }), cookieParser());
  app.use('/api', quickCompression, apiRouter(context), unknownRoute);
  app.get('/metrics', metricsController(context));
  if (webAppFolder) app.use(compression(), webAppRouter(webAppFolder));
  app.use(unknownRoute, replyWithFailure(context));
  return app;
}
