import { rmSync } from 'node:fs';
import { appendFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { INestApplication } from '@nestjs/common';
import { build } from 'vite';
import type { Clock } from '../../src/common/clock.js';
import { listenOnPort } from '../../src/common/listen.js';
import { resolvePackagePath } from '../../src/common/package-path.js';
import type { Environment } from '../../src/config/environment.js';
import { createLabApp } from '../../src/lab-server/lab-app.js';
import { parseLabConfig } from '../../src/lab-server/lab-config.js';
import type { LabRunner } from '../../src/lab-server/runner/lab-runner.js';
import { prepareSandbox, SandboxRunner, SandboxUnavailableError } from '../../src/lab-server/runner/sandbox-runner.js';
import { createTemporaryDirectory } from '../../src/lab-server/temporary-directory.js';
import { DEV_ENVIRONMENT } from '../dev-environment.js';
import { StandInRunner } from './stand-in-runner.js';

// The browser preview shows the lab in an iframe, where no WebView provides this object.
const IFRAME_BRIDGE = "window.ReactNativeWebView ??= { postMessage: (message) => parent.postMessage(message, '*') };";

async function buildLabPage(outputDirectory: string): Promise<void> {
  await build({ root: resolvePackagePath('lab-page'), build: { outDir: outputDirectory } });
  await writeFile(join(outputDirectory, 'assets', 'iframe-bridge.js'), IFRAME_BRIDGE);
  await appendFile(join(outputDirectory, 'index.html'), '<script src="/assets/iframe-bridge.js"></script>');
}

export async function createSandboxOrStandInRunner(): Promise<LabRunner> {
  try {
    return new SandboxRunner(await prepareSandbox());
  } catch (error) {
    if (!(error instanceof SandboxUnavailableError)) throw error;
    console.warn(`${error.message}\nLabs use a stand-in runner that executes nothing. See docs/labs.md.`);
    return new StandInRunner();
  }
}

/** Builds the lab page and starts the lab server. `environment` overrides `DEV_ENVIRONMENT`. */
export async function startDevLabServer(
  environment: Environment,
  clock: Clock,
  runner: LabRunner,
): Promise<INestApplication> {
  const config = parseLabConfig({ ...DEV_ENVIRONMENT, ...environment });
  const pageDirectory = createTemporaryDirectory('firstrung-lab-page-');
  await buildLabPage(pageDirectory);
  const app = await createLabApp({ config, clock, runner }, pageDirectory);
  // A test worker is killed, so it never reaches the exit handler.
  app.getHttpServer().once('close', () => rmSync(pageDirectory, { recursive: true }));
  await listenOnPort(app, config.LAB_PORT, 'LAB_PORT');
  return app;
}
