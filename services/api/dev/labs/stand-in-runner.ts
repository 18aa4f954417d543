import type { Lab } from '../../src/lab-server/content/training-content.js';
import type { LabRunner, RunResult } from '../../src/lab-server/runner/lab-runner.js';

/** For machines without the sandbox. It executes nothing: the starter fails and any other code passes. */
export class StandInRunner implements LabRunner {
  readonly notice = "Stand-in runner: this development server doesn't run your code. Any edit passes every check.";

  async run(lab: Lab, code: string): Promise<RunResult> {
    const status = code.trim() === lab.starter.trim() ? 'failed' : 'passed';
    return {
      checks: lab.checks.map(({ name, expected }) => ({
        name,
        status,
        expected: expected.trim(),
        actual: '(not run)',
      })),
      loadError: null,
      exceededLimit: null,
      log: '',
    };
  }
}
