import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { constants as zlibConstants } from 'node:zlib';
import type { Dependencies } from './dependencies';
import { handleError, handleUnknownRoute } from './http/error-handler';
import { createRequestLogger } from './http/request-logger';
import { createRouter } from './http/router';
import { routes } from './routes';

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.trustedProxyCount);
  app.set('etag', false);

  app.use(createRequestLogger(dependencies.logger));
  app.use(helmet());
  app.use(
    compression({
      // A smaller response fits TCP's initial window, so compression would save no round trip.
      threshold: '14kb',
      level: zlibConstants.Z_BEST_SPEED,
      brotli: { params: { [zlibConstants.BROTLI_PARAM_QUALITY]: 1 } },
    }),
  );
  app.use(createRouter(dependencies, routes));
  app.use(handleUnknownRoute);
  app.use(handleError);
  return app;
}
