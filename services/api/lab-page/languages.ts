import { javaLanguage } from '@codemirror/lang-java';
import { jsxLanguage } from '@codemirror/lang-javascript';
import { pythonLanguage } from '@codemirror/lang-python';
import { yamlLanguage } from '@codemirror/lang-yaml';
import { type Language, StreamLanguage } from '@codemirror/language';
import { dockerFile } from '@codemirror/legacy-modes/mode/dockerfile';
import { shell } from '@codemirror/legacy-modes/mode/shell';
import { highlightCode, tagHighlighter, tags } from '@lezer/highlight';
import { createElement } from './dom.js';

export interface LanguageProfile {
  /** File extensions and Markdown fence names. */
  names: string[];
  language: Language;
  indentWidth: number;
  /** Separated by spaces, most used first. */
  symbols: string;
}

const SHELL_PROFILE: LanguageProfile = {
  names: ['sh', 'bash'],
  language: StreamLanguage.define(shell),
  indentWidth: 2,
  symbols: '$ " | - / > \' { } [ ] ( ) ; = & * \\ < _ # !',
};

const PROFILES: LanguageProfile[] = [
  {
    names: ['java'],
    language: javaLanguage,
    indentWidth: 2,
    symbols: '{ } ( ) ; . -> = " < > [ ] + - * / % ! & | : ? \' \\ @ _',
  },
  {
    names: ['py', 'python'],
    language: pythonLanguage,
    indentWidth: 4,
    symbols: '( ) : = [ ] " _ . { } \' < > + - * / % ! & | ~ \\ @ #',
  },
  {
    names: ['js', 'jsx', 'javascript'],
    language: jsxLanguage,
    indentWidth: 2,
    symbols: '{ } ( ) < > / => = ; . \' " [ ] ` $ ! & | ? : + - *',
  },
  { names: ['yaml', 'yml'], language: yamlLanguage, indentWidth: 2, symbols: ': - " / . _ [ ] { } $ = @ | #' },
  {
    names: ['dockerfile'],
    language: StreamLanguage.define(dockerFile),
    indentWidth: 2,
    symbols: '. / - " [ ] , : = & $ \\ _ *',
  },
  SHELL_PROFILE,
];

export const highlighter = tagHighlighter([
  { tag: [tags.keyword, tags.typeName, tags.className, tags.definition(tags.propertyName)], class: 'token-keyword' },
  {
    tag: [tags.literal, tags.function(tags.variableName), tags.function(tags.propertyName), tags.attributeName],
    class: 'token-literal',
  },
  { tag: [tags.comment, tags.meta], class: 'token-comment' },
]);

function findProfile(name: string): LanguageProfile | undefined {
  return PROFILES.find((profile) => profile.names.includes(name.toLowerCase()));
}

export function getFileProfile(fileName: string): LanguageProfile {
  return findProfile(fileName.slice(fileName.lastIndexOf('.') + 1)) ?? SHELL_PROFILE;
}

export function highlightCodeBlocks(container: HTMLElement): void {
  for (const block of container.querySelectorAll('pre code')) {
    const profile = findProfile(block.className.replace('language-', ''));
    if (!profile) continue;
    const code = block.textContent;
    block.replaceChildren();
    highlightCode(
      code,
      profile.language.parser.parse(code),
      highlighter,
      (text, className) => block.append(createElement('span', className, text)),
      () => block.append('\n'),
    );
  }
}
