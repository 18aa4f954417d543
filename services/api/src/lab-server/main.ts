import { SystemClock } from '../common/clock.js';
import { listenOnPort } from '../common/listen.js';
import { JsonLogger } from '../common/logging.js';
import { resolvePackagePath } from '../common/package-path.js';
import { runEntryPoint } from '../common/startup-error.js';
import { loadEnvironment } from '../config/environment.js';
import { createLabApp } from './lab-app.js';
import { parseLabConfig } from './lab-config.js';
import { prepareSandbox, SandboxRunner } from './runner/sandbox-runner.js';

await runEntryPoint(async () => {
  const config = parseLabConfig(loadEnvironment());
  const runner = new SandboxRunner(await prepareSandbox());
  const app = await createLabApp({ config, clock: new SystemClock(), runner }, resolvePackagePath('dist', 'lab-page'));
  app.enableShutdownHooks(undefined, { useProcessExit: true });
  await listenOnPort(app, config.LAB_PORT, 'LAB_PORT');
  new JsonLogger(config.LOG_LEVEL).info(`Listening on port ${config.LAB_PORT}`);
});
