import type { CheckResult, RunResult } from '../src/lab-server/runner/lab-runner.js';
import type { ExceededLimit } from '../src/lab-server/sandbox/sandbox-limits.js';
import { createElement, getElement } from './dom.js';

const MAX_INLINE_OUTPUT_LENGTH = 40;

const STATUS_LABELS: Record<CheckResult['status'], string> = { passed: 'Passed', failed: 'Failed', skipped: 'Not run' };

const LIMIT_PROBLEMS: Record<ExceededLimit, Problem> = {
  time: { title: 'Your code took too long', detail: 'Look for a loop that never ends, or code that waits for input.' },
  memory: { title: 'Your code used too much memory', detail: 'Look for a list or a string that keeps growing.' },
  output: { title: 'Your code printed too much', detail: 'Look for a print inside a loop that never ends.' },
};

interface Problem {
  title: string;
  detail: string;
  isCompilerOutput?: boolean;
  needsReload?: boolean;
}

export function showProblem(problem: Problem | null): void {
  getElement('problem').hidden = !problem;
  if (!problem) return;
  getElement('problem-title').textContent = problem.title;
  getElement('problem-detail').textContent = problem.detail;
  getElement('problem-detail').classList.toggle('compiler-output', problem.isCompilerOutput ?? false);
  getElement('problem-reload').hidden = !problem.needsReload;
}

function createOutputComparison({ expected, actual }: CheckResult): HTMLElement {
  const [expectedText, actualText] = [expected, actual].map((output) => output || 'no output');
  const isShort = [expectedText, actualText].every(
    (text) => text.length <= MAX_INLINE_OUTPUT_LENGTH && !text.includes('\n'),
  );
  const children = isShort
    ? [
        createElement(
          'p',
          '',
          'Expected ',
          createElement('code', '', expectedText),
          ', got ',
          createElement('code', '', actualText),
        ),
      ]
    : ['Expected', createElement('pre', '', expectedText), 'Got', createElement('pre', '', actualText)];
  return createElement('div', 'check-output caption', ...children);
}

function createCheckRow(check: CheckResult): HTMLElement {
  const summary = createElement('summary', '', check.name);
  summary.insertAdjacentHTML(
    'afterbegin',
    `<svg class="icon" role="img" aria-label="${STATUS_LABELS[check.status]}"><use href="#icon-${check.status}" /></svg>`,
  );
  const row = createElement('details', 'check', summary);
  row.dataset.status = check.status;
  row.toggleAttribute('open', check.status === 'failed');
  if (check.status !== 'skipped') row.append(createOutputComparison(check));
  return row;
}

function createSegment({ status }: CheckResult): HTMLElement {
  const segment = createElement('span', '');
  segment.dataset.status = status;
  return segment;
}

function showChecks(checks: CheckResult[], summary: string): void {
  getElement('run-summary').textContent = summary;
  getElement('check-segments').replaceChildren(...checks.map(createSegment));
  getElement('checks').replaceChildren(...checks.map(createCheckRow));
}

export function showPendingChecks(checkNames: string[]): void {
  showChecks(
    checkNames.map((name) => ({ name, status: 'skipped', expected: '', actual: '' })),
    `${checkNames.length} checks to pass`,
  );
}

function findProblem({ loadError, exceededLimit, checks }: RunResult): Problem | null {
  if (exceededLimit) return LIMIT_PROBLEMS[exceededLimit];
  if (loadError) return { title: 'Fix this first', detail: loadError, isCompilerOutput: true };
  if (checks.some((check) => check.status === 'skipped')) {
    return {
      title: 'Your code stopped early',
      detail: 'It exited before every check had run. Look for a call to exit.',
    };
  }
  return null;
}

export function showRunResult(result: RunResult): void {
  const passedCount = result.checks.filter((check) => check.status === 'passed').length;
  showChecks(result.checks, `${passedCount} of ${result.checks.length} passing`);
  showProblem(findProblem(result));
  getElement('console').hidden = result.log === '';
  getElement('console').toggleAttribute('open', passedCount < result.checks.length);
  getElement('console-text').textContent = result.log;
}
