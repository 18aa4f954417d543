import { defaultKeymap, history, historyKeymap, indentMore, indentWithTab, undo } from '@codemirror/commands';
import { indentOnInput, indentUnit, syntaxHighlighting } from '@codemirror/language';
import { EditorView, keymap, lineNumbers } from '@codemirror/view';
import type { LabView } from '../src/lab-server/lab-responses.js';
import { getLaunchOption, postToApp } from './app-bridge.js';
import { createElement, getElement } from './dom.js';
import { hangingIndent } from './hanging-indent.js';
import { getFileProfile, highlighter } from './languages.js';

const SYMBOL_ROW_HEIGHT = 64;

const STRAIGHT_QUOTES: Record<string, string> = { '‘': "'", '’': "'", '“': '"', '”': '"' };

// Some phone keyboards type curly quotes, which no compiler accepts.
const straightQuoteInput = EditorView.inputHandler.of((view, from, to, text) => {
  const insert = STRAIGHT_QUOTES[text];
  if (text.length !== 1 || !insert) return false;
  view.dispatch({ changes: { from, to, insert }, selection: { anchor: from + 1 }, userEvent: 'input.type' });
  return true;
});

const editorTheme = EditorView.theme(
  {
    '&.cm-focused': { outline: 'none' },
    '.cm-scroller': { fontFamily: 'var(--code-font)', lineHeight: '1.6' },
    '.cm-content': { minHeight: '140px', padding: '0 6px 4px 0', caretColor: 'var(--code-keyword)' },
    '.cm-gutters': { border: 'none', background: 'none', color: 'var(--code-comment)' },
    '.cm-lineNumbers .cm-gutterElement': { minWidth: '28px', padding: '0 4px 0 8px' },
  },
  { dark: true },
);

function bindEditingButton(button: HTMLElement, view: EditorView, command: (view: EditorView) => unknown): void {
  // Taking the focus would close the phone's keyboard.
  button.addEventListener('mousedown', (event) => event.preventDefault());
  button.addEventListener('click', () => {
    command(view);
    view.focus();
  });
}

function addSymbolKeys(view: EditorView, symbols: string[]): void {
  const addKey = (label: string, command: (view: EditorView) => unknown): void => {
    const key = createElement('button', '', label);
    bindEditingButton(key, view, command);
    getElement('symbol-keys').append(key);
  };
  addKey('Tab', indentMore);
  for (const symbol of symbols) {
    addKey(symbol, () =>
      view.dispatch(view.state.replaceSelection(symbol), { userEvent: 'input.type', scrollIntoView: true }),
    );
  }
}

export function createEditor({ fileName, starter }: LabView): EditorView {
  const profile = getFileProfile(fileName);
  const view = new EditorView({
    parent: getElement('editor'),
    doc: getLaunchOption('draft') ?? starter,
    extensions: [
      profile.language,
      syntaxHighlighting(highlighter),
      indentUnit.of(' '.repeat(profile.indentWidth)),
      indentOnInput(),
      lineNumbers(),
      history(),
      keymap.of([...defaultKeymap, ...historyKeymap, indentWithTab]),
      editorTheme,
      EditorView.lineWrapping,
      hangingIndent,
      straightQuoteInput,
      EditorView.scrollMargins.of(() => ({ bottom: SYMBOL_ROW_HEIGHT })),
      EditorView.contentAttributes.of({ 'aria-label': `Code of ${fileName}` }),
      EditorView.updateListener.of((update) => {
        if (update.docChanged) postToApp({ type: 'draft', code: update.state.doc.toString() });
      }),
    ],
  });

  getElement('file-name').textContent = fileName;
  addSymbolKeys(view, profile.symbols.split(' '));
  bindEditingButton(getElement('undo'), view, undo);
  getElement('reset').addEventListener('click', () => getElement<HTMLDialogElement>('reset-dialog').showModal());
  getElement('confirm-reset').addEventListener('click', () => {
    view.dispatch({ changes: { from: 0, to: view.state.doc.length, insert: starter } });
  });
  // The page shrinks when the keyboard opens, which can leave the cursor behind it.
  window.addEventListener('resize', () => {
    if (view.hasFocus) view.dispatch({ scrollIntoView: true });
  });
  return view;
}
