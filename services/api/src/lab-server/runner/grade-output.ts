import type { Lab } from '../content/training-content.js';
import type { SandboxResult } from '../sandbox/sandbox.js';
import type { CheckResult, RunResult } from './lab-runner.js';

// A harness prints CHECK_START before each check, CHECK_END after it, and ERROR_START before an uncaught error.
const CHECK_START = '\u001c';
const CHECK_END = '\u001d';
const ERROR_START = '\u001e';

const HARNESS_STACK_FRAME_PATTERN = /^ +at .*harness\.cjs.*\n/gm;

function gradeCheck({ name, expected }: Lab['checks'][number], section: string | undefined): CheckResult {
  const expectedOutput = expected.trim();
  if (section === undefined) {
    return { name, status: 'skipped', expected: expectedOutput, actual: '' };
  }
  const [output] = section.split(CHECK_END);
  const actual = output.replaceAll(ERROR_START, '').trim();
  const isCompleted = section.includes(CHECK_END) && !output.includes(ERROR_START);
  return {
    name,
    status: isCompleted && actual === expectedOutput ? 'passed' : 'failed',
    expected: expectedOutput,
    actual,
  };
}

export function gradeOutput(checks: Lab['checks'], { stdout, stderr, exceededLimit }: SandboxResult): RunResult {
  const [loadSection, ...checkSections] = stdout.split(CHECK_START);
  const [loadOutput, loadError] = loadSection.split(ERROR_START);
  return {
    checks: checks.map((check, index) => gradeCheck(check, checkSections[index])),
    loadError: loadError?.trim() ?? null,
    exceededLimit,
    log: (loadOutput + stderr.replaceAll(HARNESS_STACK_FRAME_PATTERN, '')).trim(),
  };
}
