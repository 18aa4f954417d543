export interface TermMatch<Entry> {
  entry: Entry;
  key: string;
  start: number;
  end: number;
}

interface Word {
  key: string;
  start: number;
  end: number;
}

// "+" and "#" belong to a word, so that C, C++ and C# differ.
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*[+#]*/gu;
const WORD_JOINER_PATTERN = /^(?:[ \t]*[-/&]?[ \t]*|\.)$/;

export function collapseWhitespace(text: string): string {
  return text.trim().replaceAll(/\s+/g, ' ');
}

function getWordKey(word: string): string {
  const key = word.toLowerCase();
  return key === 'and' ? '' : key;
}

function splitWords(text: string): Word[] {
  let end = 0;
  // Several times faster than matchAll, which builds an array for each word.
  return (text.match(WORD_PATTERN) ?? []).map((word) => {
    const start = text.indexOf(word, end);
    end = start + word.length;
    return { key: getWordKey(word), start, end };
  });
}

/** Returns a key that ignores letter case, spacing, punctuation and "and": "Node JS" and "node.js" share one. */
export function getTermKey(term: string): string {
  return (term.match(WORD_PATTERN) ?? []).map(getWordKey).join('');
}

/** Finds vocabulary entries by any of their terms, given alone, as a prefix or inside a text. */
export class TermIndex<Entry> {
  private readonly entriesByKey = new Map<string, Entry>();
  private readonly keyPrefixes = new Set<string>();
  /** In the order in which a prefix suggests them. */
  private readonly suggestionKeys: (readonly [key: string, entry: Entry])[];

  constructor(entries: readonly Entry[], getTerms: (entry: Entry) => string[]) {
    for (const entry of entries) {
      for (const term of getTerms(entry)) this.addTerm(term, entry);
    }
    this.suggestionKeys = [
      ...entries.map((entry) => [getTermKey(getTerms(entry)[0]), entry] as const),
      ...this.entriesByKey,
      ...entries.flatMap((entry) =>
        getTerms(entry)[0]
          .split(' ')
          .map((word) => [getTermKey(word), entry] as const),
      ),
    ];
  }

  findEntry(term: string): Entry | undefined {
    return this.entriesByKey.get(getTermKey(term));
  }

  /** Returns the longest non-overlapping terms of `text`, from left to right. */
  findMatches(text: string): TermMatch<Entry>[] {
    const words = splitWords(text);
    const matches: TermMatch<Entry>[] = [];
    let matchedUntil = 0;
    for (const [wordIndex, word] of words.entries()) {
      const match = word.start >= matchedUntil ? this.findLongestMatch(text, words, wordIndex) : undefined;
      if (match) {
        matches.push(match);
        matchedUntil = match.end;
      }
    }
    return matches;
  }

  /** Ranks an exact term first, then prefixes of the first term, of other terms, and of later words. */
  suggestEntries(prefix: string, limit: number): Entry[] {
    const prefixKey = getTermKey(prefix);
    if (prefixKey === '') return [];
    const exactEntry = this.entriesByKey.get(prefixKey);
    const suggestions = new Set([
      ...(exactEntry ? [exactEntry] : []),
      ...this.suggestionKeys.filter(([key]) => key.startsWith(prefixKey)).map(([, entry]) => entry),
    ]);
    return [...suggestions].slice(0, limit);
  }

  private addTerm(term: string, entry: Entry): void {
    const key = getTermKey(term);
    if ((this.entriesByKey.get(key) ?? entry) !== entry) {
      throw new Error(`Vocabulary term "${term}" belongs to more than one entry`);
    }
    this.entriesByKey.set(key, entry);
    for (let length = 1; length <= key.length; length++) this.keyPrefixes.add(key.slice(0, length));
  }

  private findLongestMatch(text: string, words: Word[], firstIndex: number): TermMatch<Entry> | undefined {
    const start = words[firstIndex].start;
    let longestMatch: TermMatch<Entry> | undefined;
    let key = '';
    let end = start;
    for (let wordIndex = firstIndex; wordIndex < words.length; wordIndex++) {
      const word = words[wordIndex];
      key += word.key;
      if (!this.keyPrefixes.has(key)) break;
      if (wordIndex > firstIndex && !WORD_JOINER_PATTERN.test(text.slice(end, word.start))) break;
      end = word.end;
      const entry = word.key === '' ? undefined : this.entriesByKey.get(key);
      if (entry) longestMatch = { entry, key, start, end };
    }
    return longestMatch;
  }
}
