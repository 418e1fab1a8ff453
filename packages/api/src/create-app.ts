import 'reflect-metadata';
import type { IncomingMessage } from 'node:http';
import { constants } from 'node:zlib';
import { ConsoleLogger } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { LIMITS } from '@saybill/shared';
import compression from 'compression';
import { AppModule } from './app.module.ts';
import { HttpAdapter } from './common/http/http-adapter.ts';
import { serveOpenApi } from './common/http/open-api.ts';
import { logRequest } from './common/http/request-log.ts';
import { forbidCaching, securityHeaders } from './common/http/security-headers.ts';
import { markUnreadBody } from './common/http/validation.pipe.ts';
import { webApp } from './common/http/web-app.ts';
import { API_PREFIX } from './common/index.ts';
import type { Settings } from './config/settings.ts';
import type { OutsideSystems } from './outside-systems.ts';

const QUICKEST = { level: 1, brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } } };

function isPdfUpload({ method, headers }: IncomingMessage): boolean {
  return method === 'PUT' && /^application\/pdf\b/i.test(headers['content-type'] ?? '');
}

/** The whole server on a migrated database, ready to listen. */
export async function createApp(
  settings: Settings,
  systems: OutsideSystems,
): Promise<NestExpressApplication> {
  const root = AppModule.using(settings, systems);
  const app = await NestFactory.create<NestExpressApplication>(root, new HttpAdapter(), {
    // The caller words a failure to start.
    logger: false,
    abortOnError: false,
    bodyParser: false,
  });

  app.set('trust proxy', settings.TRUST_PROXY_HOPS);
  app.set('etag', false);
  app.use(logRequest, securityHeaders, webApp(settings.WEB_ROOT));
  app.use(API_PREFIX, forbidCaching, compression(QUICKEST));
  if (settings.CORS_ORIGINS.length > 0) {
    app.enableCors({ origin: settings.CORS_ORIGINS, exposedHeaders: '*', maxAge: 3600 });
  }
  app.useBodyParser('json', { limit: LIMITS.maxJsonBytes });
  app.useBodyParser('raw', { limit: LIMITS.maxPdfBytes, type: isPdfUpload });
  app.use(API_PREFIX, markUnreadBody);
  app.setGlobalPrefix(API_PREFIX);
  serveOpenApi(app);
  await app.init();

  app.useLogger(new ConsoleLogger({ prefix: 'Saybill', logLevels: [settings.LOG_LEVEL] }));
  return app;
}
