import { AppModule } from './app.module.js';
import { CandidateIndexService } from './candidate-search/candidate-index.service.js';
import { listenOnPort } from './common/listen.js';
import { JsonLogger } from './common/logging.js';
import { runEntryPoint } from './common/startup-error.js';
import { parseConfig } from './config/config.js';
import { loadEnvironment } from './config/environment.js';
import { createDependencies } from './dependencies.js';
import { createHttpApp } from './http-app.js';
import { OpenJobsService } from './matching/feed/open-jobs.service.js';
import { startMetricsServer } from './metrics/metrics-server.js';
import { TaskWorker } from './tasks/task-worker.js';

await runEntryPoint(async () => {
  const config = parseConfig(loadEnvironment());
  const logger = new JsonLogger(config.LOG_LEVEL);
  const app = await createHttpApp(AppModule.register(createDependencies(config)), config, logger);
  app.enableShutdownHooks(undefined, { useProcessExit: true });
  if (config.METRICS_PORT) await startMetricsServer(app, config.METRICS_PORT, config.METRICS_HOST);
  await Promise.all([app.get(OpenJobsService).preloadIndex(), app.get(CandidateIndexService).getIndex()]);
  await listenOnPort(app, config.PORT, 'PORT');
  app.get(TaskWorker).start();
  logger.info(`Listening on port ${config.PORT}`);
});
