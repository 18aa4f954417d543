import { expect, it } from 'vitest';
import type { SandboxResult } from '../sandbox/sandbox.js';
import { gradeOutput } from './grade-output.js';

const CHECKS = [
  { name: 'Adds two marks', code: '', expected: '4\n' },
  { name: 'Adds three marks', code: '', expected: '97\n', hidden: true },
];

function gradeChecks(...outputs: string[]) {
  const stdout = outputs.map((output) => `\u001c${output}\u001d`).join('');
  return gradeOutput(CHECKS, { stdout, stderr: '', exceededLimit: null } as SandboxResult).checks;
}

it('fails a hidden check without showing its expected output', () => {
  expect(gradeChecks('4', '4')).toMatchObject([
    { status: 'passed', expected: '4' },
    { status: 'failed', expected: null, actual: '4' },
  ]);
});

it('does not show the expected output of a hidden check that never ran', () => {
  expect(gradeChecks()[1]).toMatchObject({ status: 'skipped', expected: null });
});

it('passes a hidden check on its expected output', () => {
  expect(gradeChecks('4', '97')[1].status).toBe('passed');
});
