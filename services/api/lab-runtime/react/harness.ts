// Usage: harness LEARNER_FILE CHECK_FILE...

// First, because Testing Library and React DOM read the DOM globals when they load.
import './register-dom.js';
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { compileFunction } from 'node:vm';
import {
  act,
  cleanup,
  fireEvent,
  render,
  renderHook,
  screen,
  waitFor,
  within,
  configure,
} from '@testing-library/react';
import React from 'react';
import ReactDom from 'react-dom';
import JsxRuntime from 'react/jsx-runtime';
import { transform } from 'sucrase';

const CHECK_START = '\u001c';
const CHECK_END = '\u001d';
const ERROR_START = '\u001e';

const IMPORTABLE_MODULES: Record<string, unknown> = {
  react: React,
  'react-dom': ReactDom,
  'react/jsx-runtime': JsxRuntime,
};
const CHECK_SCOPE = { React, render, renderHook, screen, fireEvent, waitFor, within, act };

type ModuleExports = Record<string, unknown>;

const [learnerFile, ...checkFiles] = process.argv.slice(2);
const learnerFileName = basename(learnerFile);

function requireModule(name: string): unknown {
  if (!Object.hasOwn(IMPORTABLE_MODULES, name)) {
    throw new Error(`Can't import "${name}". This lab has only "react" and "react-dom".`);
  }
  return IMPORTABLE_MODULES[name];
}

function evaluateModule(source: string, fileName: string, scope: ModuleExports): ModuleExports {
  const { code } = transform(source, {
    transforms: ['jsx', 'imports'],
    jsxRuntime: 'automatic',
    production: true,
    disableESTransforms: true,
  });
  const moduleExports: ModuleExports = {};
  const bindings = { ...scope, exports: moduleExports, require: requireModule };
  compileFunction(code, Object.keys(bindings), { filename: fileName })(...Object.values(bindings));
  return moduleExports;
}

function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  // Sucrase reports a syntax error's position in `loc`.
  const parsedLine = (error as { loc?: { line: number } }).loc?.line;
  const lineNumber = parsedLine ?? error.stack?.split(`${learnerFileName}:`)[1]?.match(/^\d+/)?.[0];
  const message = error.message.replace(/ \(\d+:\d+\)$/, '');
  return `${error.name}: ${message}${lineNumber ? ` (line ${lineNumber})` : ''}`;
}

async function runCheck(checkFile: string, scope: ModuleExports): Promise<void> {
  const originalFetch = globalThis.fetch;
  process.stdout.write(CHECK_START);
  try {
    const source = `export const result = (async () => {${readFileSync(checkFile, 'utf8')}\n})();`;
    await evaluateModule(source, basename(checkFile), scope).result;
  } catch (error) {
    process.stdout.write(ERROR_START + describeError(error));
  }
  process.stdout.write(CHECK_END);
  cleanup();
  document.body.replaceChildren();
  localStorage.clear();
  globalThis.fetch = originalFetch;
}

async function runChecks(): Promise<void> {
  const { default: _defaultExport, ...namedExports } = evaluateModule(
    readFileSync(learnerFile, 'utf8'),
    learnerFileName,
    {},
  );
  for (const checkFile of checkFiles) {
    await runCheck(checkFile, { ...CHECK_SCOPE, ...namedExports });
  }
}

// The default message appends the whole DOM, which a phone has no room for.
configure({ getElementError: (message) => new Error(message?.split('\n')[0]) });
process.on('uncaughtException', (error) => console.error(describeError(error)));

void runChecks()
  .catch((error: unknown) => process.stdout.write(ERROR_START + describeError(error)))
  .finally(() => process.exit(0));
