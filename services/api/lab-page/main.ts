import type { LabView } from '../src/lab-server/lab-responses.js';
import { getLaunchOption, postToApp } from './app-bridge.js';
import { createElement, getElement } from './dom.js';
import { createEditor } from './editor.js';
import { fetchLab, type LabRequestError, runCode } from './lab-api.js';
import { highlightCodeBlocks } from './languages.js';
import { showPendingChecks, showProblem, showRunResult } from './results.js';

const WORDS_PER_MINUTE = 150;

function showInstructions({ notice, lessonHtml, taskTitle, taskHtml }: LabView): void {
  getElement('notice').hidden = notice === null;
  getElement('notice').textContent = notice;
  getElement('lesson-text').innerHTML = lessonHtml;
  const wordCount = getElement('lesson-text').textContent.split(/\s+/).length;
  getElement('reading-time').textContent = `${Math.ceil(wordCount / WORDS_PER_MINUTE)} min read, with an example`;
  // A learner who returns to a draft has read the lesson.
  getElement('lesson').toggleAttribute('open', getLaunchOption('draft') === null);
  getElement('task-title').textContent = taskTitle;
  getElement('task-text').innerHTML = taskHtml;
  highlightCodeBlocks(getElement('lab'));
}

function setUpHints(hintsHtml: string[]): void {
  const list = getElement('hints');
  const updateButton = (): void => {
    getElement('next-hint').hidden = list.childElementCount === hintsHtml.length;
    getElement('next-hint-label').textContent = `Show hint ${list.childElementCount + 1} of ${hintsHtml.length}`;
  };
  getElement('next-hint').addEventListener('click', () => {
    const hint = createElement('li', 'panel', createElement('strong', '', `Hint ${list.childElementCount + 1}`));
    hint.insertAdjacentHTML('beforeend', hintsHtml[list.childElementCount]);
    list.append(hint);
    updateButton();
    hint.scrollIntoView({ block: 'nearest' });
  });
  updateButton();
}

function setRunning(isRunning: boolean): void {
  getElement<HTMLButtonElement>('run').disabled = isRunning;
  getElement('run-label').textContent = isRunning ? 'Running…' : 'Run checks';
  getElement('checks').setAttribute('aria-busy', String(isRunning));
}

async function runChecks(code: string): Promise<void> {
  setRunning(true);
  try {
    const { completion, ...result } = await runCode(code);
    showRunResult(result);
    if (completion) {
      getElement('next-hint').hidden = true;
      postToApp({ type: 'passed', completion });
    }
  } catch (error) {
    const { message, code: errorCode } = error as LabRequestError;
    showProblem({ title: "The checks didn't run", detail: message, needsReload: errorCode === 'unauthenticated' });
  }
  setRunning(false);
  getElement('run-row').scrollIntoView({ behavior: 'smooth' });
}

function showLab(lab: LabView): void {
  getElement('lab').hidden = false;
  showInstructions(lab);
  showPendingChecks(lab.checkNames);
  setUpHints(lab.hintsHtml);
  const editor = createEditor(lab);
  getElement('run').addEventListener('click', () => {
    editor.contentDOM.blur();
    void runChecks(editor.state.doc.toString());
  });
  postToApp({ type: 'ready', checkCount: lab.checkNames.length });
}

function showLoadFailure(): void {
  getElement('load-failure').hidden = false;
  postToApp({ type: 'failed' });
}

function applyTheme(): void {
  document.documentElement.dataset.theme = getLaunchOption('theme') ?? 'light';
}

applyTheme();
window.addEventListener('hashchange', applyTheme);
getElement('problem-reload').addEventListener('click', () => postToApp({ type: 'reload' }));
fetchLab().then(showLab, showLoadFailure);
