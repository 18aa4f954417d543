import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import type { FastifyPluginAsync } from 'fastify';
import { listenOnPort } from '../src/common/listen.js';
import { JsonLogger } from '../src/common/logging.js';
import { parseConfig } from '../src/config/config.js';
import type { Environment } from '../src/config/environment.js';
import { ContentImporters } from '../src/content/content-importers.js';
import { runMigrations } from '../src/database/run-migrations.js';
import { createDependencies, type Dependencies } from '../src/dependencies.js';
import { createHttpApp } from '../src/http-app.js';
import { TaskWorker } from '../src/tasks/task-worker.js';
import { AdjustableClock } from './adjustable-clock.js';
import { seedDemo } from './demo/seed-demo.js';
import { DEV_ENVIRONMENT } from './dev-environment.js';
import { DevModule } from './dev.module.js';
import { SandboxReceiptVerifier } from './sandbox-receipt-verifier.js';
import { SocketPushGateway } from './socket-push-gateway.js';

export interface DevServerOptions {
  /** Overrides `DEV_ENVIRONMENT`. */
  environment: Environment;
  /** Routes outside the API. */
  extraRoutes: FastifyPluginAsync;
  includeDemo: boolean;
}

/** Migrates the database and starts the API with its stand-ins and dev routes. */
export async function startDevServer({
  environment,
  extraRoutes,
  includeDemo,
}: DevServerOptions): Promise<NestFastifyApplication> {
  const config = parseConfig({ ...DEV_ENVIRONMENT, ...environment });
  await runMigrations(config.DATABASE_URL);

  const clock = new AdjustableClock();
  const pushGateway = new SocketPushGateway();
  const dependencies: Dependencies = {
    ...createDependencies(config),
    clock,
    pushGateway,
    storeReceiptVerifiers: [new SandboxReceiptVerifier()],
  };
  const app = await createHttpApp(DevModule.register(dependencies), config, new JsonLogger(config.LOG_LEVEL));
  await app.register(extraRoutes);
  // The browser preview runs on another origin. Phones need no CORS, so production has none.
  app.enableCors({ methods: '*', exposedHeaders: ['Content-Disposition', 'Date'], maxAge: 3600 });
  pushGateway.acceptConnections(app.getHttpServer());
  await app.init();
  await app.get(ContentImporters).importContent();
  if (includeDemo) await seedDemo(app, clock);

  await listenOnPort(app, config.PORT, 'PORT');
  app.get(TaskWorker).start();
  return app;
}
