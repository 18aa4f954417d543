import helmet from '@fastify/helmet';
import type { DynamicModule } from '@nestjs/common';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { SessionsService } from './auth/sessions.service.js';
import { createApp } from './common/create-app.js';
import type { JsonLogger } from './common/logging.js';
import type { Config } from './config/config.js';
import { RealtimeService } from './realtime/realtime.service.js';

export const API_PREFIX = 'api/v1';

/** Builds the HTTP and Socket.IO server around `rootModule`. */
export async function createHttpApp(
  rootModule: DynamicModule,
  config: Config,
  logger: JsonLogger,
): Promise<NestFastifyApplication> {
  const app = await createApp(rootModule, logger, config.TRUSTED_PROXY_COUNT);
  await app.register(helmet, {
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
    crossOriginResourcePolicy: { policy: 'cross-origin' },
  });
  app.setGlobalPrefix(API_PREFIX);

  const sessionsService = app.get(SessionsService);
  app.get(RealtimeService).acceptConnections(app.getHttpServer(), (token) => sessionsService.findSessionUser(token));
  return app;
}
