import type { TestProject } from 'vitest/node';
import { prepareSandbox } from '../../src/lab-server/runner/sandbox-runner.js';

declare module 'vitest' {
  export interface ProvidedContext {
    runtimeDirectory: string;
  }
}

export default async function prepareRuntime(project: TestProject) {
  project.provide('runtimeDirectory', await prepareSandbox());
}
