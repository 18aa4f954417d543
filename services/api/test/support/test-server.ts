import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import supertest from 'supertest';
import { DataSource, type EntityManager } from 'typeorm';
import { afterAll, beforeAll, beforeEach, inject } from 'vitest';
import { AdjustableClock } from '../../dev/adjustable-clock.js';
import { createDatabase, dropDatabase, generateTestDatabaseName } from '../../dev/databases.js';
import { DEV_ENVIRONMENT } from '../../dev/dev-environment.js';
import { AppModule } from '../../src/app.module.js';
import { JsonLogger } from '../../src/common/logging.js';
import { parseConfig } from '../../src/config/config.js';
import type { Environment } from '../../src/config/environment.js';
import { createDependencies, type Dependencies } from '../../src/dependencies.js';
import { API_PREFIX, createHttpApp } from '../../src/http-app.js';
import type { MailMessage } from '../../src/mail/mailer.js';
import { TaskWorker } from '../../src/tasks/task-worker.js';

export interface TestServerOptions {
  /** Called when the server starts, so it can read ports that an earlier `beforeAll` opened. */
  getEnvironment?: () => Environment;
  dependencies?: Partial<Dependencies>;
}

export function createApiClient(origin: string, sessionToken?: string) {
  const client = supertest.agent(`${origin}/${API_PREFIX}`);
  return sessionToken ? client.auth(sessionToken, { type: 'bearer' }) : client;
}

/** The production application on its own database, with an adjustable clock and recorded mail. */
export class TestServer {
  readonly clock = new AdjustableClock();
  readonly sentMail: MailMessage[] = [];
  readonly routes: { method: string; url: string }[] = [];
  private readonly databaseName = generateTestDatabaseName();
  app: NestFastifyApplication;
  manager: EntityManager;
  dependencies: Dependencies;
  environment: Environment;
  origin: string;

  async start(options: TestServerOptions) {
    this.environment = {
      ...DEV_ENVIRONMENT,
      DATABASE_URL: await createDatabase(this.databaseName, inject('templateDatabaseName')),
      STORAGE_DIRECTORY: await mkdtemp(join(tmpdir(), 'firstrung-test-')),
      LOG_LEVEL: 'error',
      ...options.getEnvironment?.(),
    };
    const config = parseConfig(this.environment);
    const mailer = { sendMail: async (message) => void this.sentMail.push(message) };
    this.dependencies = { ...createDependencies(config), clock: this.clock, mailer, ...options.dependencies };
    this.app = await createHttpApp(AppModule.register(this.dependencies), config, new JsonLogger(config.LOG_LEVEL));
    this.app
      .getHttpAdapter()
      .getInstance()
      .addHook('onRoute', ({ method, url }) => void this.routes.push({ method: String(method), url }));
    await this.app.listen(0, '127.0.0.1');
    this.origin = await this.app.getUrl();
    this.manager = this.app.get(DataSource).manager;
  }

  async stop() {
    await this.app.close();
    await dropDatabase(this.databaseName);
    await rm(this.dependencies.config.STORAGE_DIRECTORY, { recursive: true, force: true });
  }

  createClient(sessionToken?: string) {
    return createApiClient(this.origin, sessionToken);
  }

  /** Runs the queued tasks that are due, and throws if one failed. No worker runs in the background. */
  async runTasks() {
    await this.app.get(TaskWorker).runDueTasks();
    const [failedTask] = await this.manager.query(
      'SELECT task_identifier, last_error FROM graphile_worker.jobs WHERE last_error IS NOT NULL',
    );
    if (failedTask) throw new Error(`Task "${failedTask.task_identifier}" failed: ${failedTask.last_error}`);
  }
}

/** Starts a server for the calling test file. Its tests share the database, and each starts at the real time. */
export function useTestServer(options: TestServerOptions = {}) {
  const server = new TestServer();
  beforeAll(() => server.start(options));
  beforeEach(() => server.clock.setTime(new Date()));
  afterAll(() => server.stop());
  return server;
}
