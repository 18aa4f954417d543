import type { Lab } from '../content/training-content.js';
import type { ExceededLimit } from '../sandbox/sandbox-limits.js';

export interface CheckResult {
  name: string;
  /** `skipped` when the run ended before this check started. */
  status: 'passed' | 'failed' | 'skipped';
  expected: string;
  actual: string;
}

export interface RunResult {
  checks: CheckResult[];
  /** The compiler's messages, or the error raised while loading the file. */
  loadError: string | null;
  exceededLimit: ExceededLimit | null;
  /** Standard error, and whatever the file printed while loading. */
  log: string;
}

export abstract class LabRunner {
  /** Shown at the top of the lab page. */
  abstract readonly notice: string | null;
  abstract run(lab: Lab, code: string): Promise<RunResult>;
}

export function hasPassed(result: RunResult): boolean {
  return result.checks.every((check) => check.status === 'passed');
}
