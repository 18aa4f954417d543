export interface TermMatch<Entry> {
  entry: Entry;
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

/** Returns a key that ignores letter case, spacing, punctuation and "and": "Node JS" and "node.js" share one. */
export function getTermKey(term: string): string {
  return (term.match(WORD_PATTERN) ?? []).map(getWordKey).join('');
}

/** Finds vocabulary entries by any of their terms, given alone, as a prefix or inside a text. */
export class TermIndex<Entry> {
  private readonly entriesByKey = new Map<string, Entry>();
  private readonly keyPrefixes = new Set<string>();

  constructor(
    private readonly entries: readonly Entry[],
    private readonly getTerms: (entry: Entry) => string[],
  ) {
    for (const entry of entries) {
      for (const term of getTerms(entry)) this.addTerm(term, entry);
    }
  }

  findEntry(term: string): Entry | undefined {
    return this.entriesByKey.get(getTermKey(term));
  }

  /** Returns the longest non-overlapping terms of `text`, from left to right. */
  findMatches(text: string): TermMatch<Entry>[] {
    const words = [...text.matchAll(WORD_PATTERN)];
    const matches: TermMatch<Entry>[] = [];
    let matchedUntil = 0;
    for (const [wordIndex, word] of words.entries()) {
      const match = word.index >= matchedUntil ? this.findLongestMatch(text, words, wordIndex) : undefined;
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
    const hasPrefix = (term: string): boolean => getTermKey(term).startsWith(prefixKey);
    const exactEntry = this.entriesByKey.get(prefixKey);
    const suggestions = new Set([
      ...(exactEntry ? [exactEntry] : []),
      ...this.entries.filter((entry) => hasPrefix(this.getTerms(entry)[0])),
      ...[...this.entriesByKey].filter(([key]) => key.startsWith(prefixKey)).map(([, entry]) => entry),
      ...this.entries.filter((entry) => this.getTerms(entry)[0].split(' ').some(hasPrefix)),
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

  private findLongestMatch(text: string, words: RegExpExecArray[], firstIndex: number): TermMatch<Entry> | undefined {
    const start = words[firstIndex].index;
    let longestMatch: TermMatch<Entry> | undefined;
    let key = '';
    let end = start;
    for (let wordIndex = firstIndex; wordIndex < words.length; wordIndex++) {
      const word = words[wordIndex];
      const wordKey = getWordKey(word[0]);
      key += wordKey;
      if (!this.keyPrefixes.has(key) || !WORD_JOINER_PATTERN.test(text.slice(end, word.index))) break;
      end = word.index + word[0].length;
      const entry = wordKey === '' ? undefined : this.entriesByKey.get(key);
      if (entry) longestMatch = { entry, key, start, end };
    }
    return longestMatch;
  }
}
