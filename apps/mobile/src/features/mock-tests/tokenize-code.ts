import type { Track } from '@/lib/labels';

export interface CodeToken {
  text: string;
  kind: 'text' | 'keyword' | 'literal' | 'comment';
}

interface Syntax {
  comment: RegExp;
  keywords: string;
}

const SLASH_COMMENT = /\/\/.*|\/\*.*?\*\//;
const PYTHON_KEYWORDS =
  'and as assert async await break class continue def del elif else except finally for from global if import in is ' +
  'lambda nonlocal not or pass raise return try while with yield';

// A track's snippets mix languages (shell and YAML, pandas and SQL). Capitalised words, which include SQL and
// Dockerfile keywords and most types, are always keywords.
const SYNTAXES: Record<Track, Syntax> = {
  java: {
    comment: SLASH_COMMENT,
    keywords:
      'abstract boolean break byte case catch char class continue default do double else enum extends final finally ' +
      'float for if implements import instanceof int interface long new private protected public record return short ' +
      'static super switch synchronized this throw throws try var void volatile while',
  },
  react: {
    comment: SLASH_COMMENT,
    keywords:
      'async await catch class const default else export extends finally for from function if import in let new of ' +
      'return this throw try typeof var while',
  },
  python: { comment: /#.*/, keywords: PYTHON_KEYWORDS },
  datascience: { comment: /#.*|-- .*/, keywords: PYTHON_KEYWORDS },
  devops: {
    comment: /(?:^|\s)#.*/,
    keywords: 'case do done echo elif else esac exit export fi for if in set then while',
  },
};

const STRING = /"(?:\\.|[^"\\])*"|'(?:\\.|[^'\\])*'|`[^`]*`/;
const LITERAL_WORD = /^(\d|(true|false|null|undefined|True|False|None)$)/;

function getWordKind(word: string, nextCharacter: string, keywords: string[]): CodeToken['kind'] {
  if (LITERAL_WORD.test(word)) return 'literal';
  if (keywords.includes(word) || /^[A-Z]/.test(word)) return 'keyword';
  return nextCharacter === '(' ? 'literal' : 'text';
}

/** Splits `code` into lines of tokens for highlighting. Joining the tokens gives `code` back. */
export function tokenizeCode(code: string, track: Track): CodeToken[][] {
  const { comment, keywords } = SYNTAXES[track];
  const keywordList = keywords.split(' ');
  const pattern = new RegExp(`(${comment.source})|(${STRING.source})|(\\w+)|[^]`, 'g');

  return code.split('\n').map((line) => {
    const tokens: CodeToken[] = [];
    for (const match of line.matchAll(pattern)) {
      const [text, commentText, stringText, word] = match;
      let kind: CodeToken['kind'] = 'text';
      if (commentText) kind = 'comment';
      else if (stringText) kind = 'literal';
      else if (word) kind = getWordKind(word, line[match.index + word.length], keywordList);

      const lastToken = tokens[tokens.length - 1];
      if (lastToken?.kind === kind) lastToken.text += text;
      else tokens.push({ text, kind });
    }
    return tokens;
  });
}
