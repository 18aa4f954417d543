import type { TestProject } from 'vitest/node';
import { removeRuntimeDirectory } from '../../src/lab-server/runner/runtime-directory.js';
import { prepareSandbox } from '../../src/lab-server/runner/sandbox-runner.js';

declare module 'vitest' {
  export interface ProvidedContext {
    runtimeDirectory: string;
  }
}

export default async function prepareRuntime(project: TestProject) {
  const runtimeDirectory = await prepareSandbox();
  project.provide('runtimeDirectory', runtimeDirectory);
  return () => removeRuntimeDirectory(runtimeDirectory);
}
