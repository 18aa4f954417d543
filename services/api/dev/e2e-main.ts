// The entry point that the end-to-end tests fork: a temporary database, free ports, and the exported web build of the
// app on the API's origin. It sends its addresses over IPC when ready, and cleans up when the IPC channel closes.
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import getPort from 'get-port';
import { Clock } from '../src/common/clock.js';
import { runEntryPoint } from '../src/common/startup-error.js';
import { prepareSandbox, SandboxRunner } from '../src/lab-server/runner/sandbox-runner.js';
import { createDatabase, dropDatabase, generateTestDatabaseName } from './databases.js';
import { startDevServer } from './dev-server.js';
import { startDevLabServer } from './labs/dev-lab-server.js';
import { StandInRunner } from './labs/stand-in-runner.js';
import { startMailInbox } from './mail-inbox.js';
import { createWebBuildRoutes } from './web-build-routes.js';

await runEntryPoint(async () => {
  const { values } = parseArgs({
    options: {
      'web-directory': { type: 'string', default: '.' },
      demo: { type: 'boolean', default: false },
      'lab-sandbox': { type: 'boolean', default: false },
    },
  });
  const parentDisconnected = once(process, 'disconnect');
  const databaseName = generateTestDatabaseName();
  const databaseUrl = await createDatabase(databaseName);
  const storageDirectory = await mkdtemp(join(tmpdir(), 'firstrung-e2e-'));
  try {
    const inbox = await startMailInbox();
    const port = await getPort();
    const labPort = await getPort();
    const origin = `http://localhost:${port}`;
    const app = await startDevServer({
      environment: {
        DATABASE_URL: databaseUrl,
        PORT: String(port),
        PUBLIC_URL: origin,
        LAB_PUBLIC_URL: `http://localhost:${labPort}`,
        APP_URL: `${origin}/`,
        SMTP_URL: inbox.smtpUrl,
        STORAGE_DIRECTORY: storageDirectory,
      },
      extraRoutes: createWebBuildRoutes(resolve(values['web-directory'])),
      includeDemo: values.demo,
    });
    const labRunner = values['lab-sandbox'] ? new SandboxRunner(await prepareSandbox()) : new StandInRunner();
    await startDevLabServer({ LAB_PORT: String(labPort) }, app.get(Clock), labRunner);
    process.send?.({ origin, inboxUrl: inbox.webUrl, databaseUrl });
    await parentDisconnected;
    await app.close();
  } finally {
    await dropDatabase(databaseName);
    await rm(storageDirectory, { recursive: true });
  }
  process.exit(0);
});
