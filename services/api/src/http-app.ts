import type { DynamicModule } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import type { RequestHandler } from 'express';
import helmet from 'helmet';
import { SessionsService } from './auth/sessions.service.js';
import { ErrorFilter } from './common/errors/error.filter.js';
import type { JsonLogger } from './common/logging.js';
import { createValidationPipe } from './common/validation/validation-pipe.js';
import { CONFIG, type Config } from './config/config.js';
import { RealtimeService } from './realtime/realtime.service.js';

export const API_PREFIX = 'api/v1';
const MAX_BODY_SIZE = '100kb';

/** Builds the HTTP and Socket.IO server around `rootModule`. `leadingMiddleware` runs before everything else. */
export async function createHttpApp(
  rootModule: DynamicModule,
  logger: JsonLogger,
  leadingMiddleware: RequestHandler[] = [],
): Promise<NestExpressApplication> {
  const app = await NestFactory.create<NestExpressApplication>(rootModule, {
    logger,
    abortOnError: false,
    bodyParser: false,
  });
  app.set('trust proxy', app.get<Config>(CONFIG).TRUSTED_PROXY_COUNT);
  app.set('etag', false);
  app.use(
    ...leadingMiddleware,
    logger.createRequestMiddleware(),
    helmet({
      contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
      crossOriginResourcePolicy: { policy: 'cross-origin' },
    }),
  );
  app.useBodyParser('json', { limit: MAX_BODY_SIZE });
  app.useBodyParser('urlencoded', { limit: MAX_BODY_SIZE, extended: false });
  app.setGlobalPrefix(API_PREFIX);
  app.useGlobalPipes(createValidationPipe());
  app.useGlobalFilters(new ErrorFilter());

  const sessionsService = app.get(SessionsService);
  app.get(RealtimeService).acceptConnections(app.getHttpServer(), (token) => sessionsService.findSessionUser(token));
  return app;
}
