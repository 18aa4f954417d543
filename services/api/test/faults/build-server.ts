import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';
import { resolvePackagePath } from '../../src/common/package-path.js';

/** Builds the production server beside dist/, which a running server may be using. */
export default async function buildServer(project) {
  const outputDirectory = resolvePackagePath('.build', 'faults');
  const compilerPath = createRequire(import.meta.url).resolve('typescript/bin/tsc');
  const options = ['--project', resolvePackagePath('tsconfig.build.json'), '--noCheck', '--outDir', outputDirectory];
  await promisify(execFile)(process.execPath, [compilerPath, ...options]);
  project.provide('serverDirectory', outputDirectory);
}
