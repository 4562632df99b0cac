import express, { type Express } from 'express';
import helmet, { type HelmetOptions } from 'helmet';
import type { Dependencies } from './dependencies';
import { createErrorHandler, handleUnknownRoute } from './http/error-handler';
import { createRequestLogger } from './http/request-logger';
import { createRouter } from './http/router';
import { routes } from './routes';

// The server sends no HTML, so it denies all content and omits the headers that only affect pages.
const SECURITY_HEADER_OPTIONS: HelmetOptions = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
  },
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  referrerPolicy: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xFrameOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
};

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.trustedProxyCount);
  app.set('etag', false);

  app.use(createRequestLogger(dependencies.logger));
  app.use(helmet(SECURITY_HEADER_OPTIONS));
  app.use(createRouter(dependencies, routes));
  app.use(handleUnknownRoute);
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
