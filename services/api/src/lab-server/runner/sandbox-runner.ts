import { existsSync } from 'node:fs';
import { StartupError } from '../../common/startup-error.js';
import type { Lab } from '../content/training-content.js';
import { Sandbox } from '../sandbox/sandbox.js';
import { gradeOutput } from './grade-output.js';
import { buildSandboxRequest } from './harnesses.js';
import type { LabRunner, RunResult } from './lab-runner.js';
import { createRuntimeDirectory } from './runtime-directory.js';

const REQUIRED_PROGRAMS = ['bwrap', 'prlimit', 'choom', 'java', 'javac', 'python3', 'git', 'jq', 'awk'];
const TRIAL_SCRIPT = `
import importlib.util, sys
missing = [name for name in ("pandas", "sklearn") if not importlib.util.find_spec(name)]
sys.exit("missing Python modules: " + ", ".join(missing) if missing else 0)`;

export class SandboxUnavailableError extends StartupError {
  constructor(cause: string) {
    super(`The lab sandbox is unavailable: ${cause}`);
  }
}

export class SandboxRunner implements LabRunner {
  readonly notice = null;
  private readonly sandbox: Sandbox;

  constructor(runtimeDirectory: string, timeoutMs?: number) {
    this.sandbox = new Sandbox(runtimeDirectory, timeoutMs);
  }

  async run({ track, fileName, checks }: Lab, code: string): Promise<RunResult> {
    const request = buildSandboxRequest({ track, fileName, code, checkCodes: checks.map((check) => check.code) });
    return gradeOutput(checks, await this.sandbox.run(request));
  }
}

/** Returns a runtime directory that has passed a trial run, since some systems ship bwrap yet forbid its namespaces. */
export async function prepareSandbox(): Promise<string> {
  const missingPrograms = REQUIRED_PROGRAMS.filter((program) => !existsSync(`/usr/bin/${program}`));
  if (missingPrograms.length > 0) {
    throw new SandboxUnavailableError(`missing from /usr/bin: ${missingPrograms.join(', ')}`);
  }
  const runtimeDirectory = await createRuntimeDirectory().catch((error: Error) => {
    throw new SandboxUnavailableError(`the harnesses did not build: ${error.message}`);
  });
  const trial = await new Sandbox(runtimeDirectory).run({ command: ['python3', '-c', TRIAL_SCRIPT] });
  if (trial.exitCode !== 0) {
    throw new SandboxUnavailableError(`the trial run failed: ${trial.stderr.trim()}`);
  }
  return runtimeDirectory;
}
