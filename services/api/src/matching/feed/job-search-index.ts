import { extractSkills, findSkill, getSkillKey } from '../../skills/skill-vocabulary.js';
import { InvertedIndex } from '../scoring/inverted-index.js';

export interface SearchableJob {
  title: string;
  companyName: string;
  skills: string[];
}

// Trailing symbols belong to a word, so that "c++" and "100%" are searched as typed.
const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+[+#%]*/gu;

function splitWords(text: string): string[] {
  return text.toLowerCase().replaceAll('&', ' and ').match(WORD_PATTERN) ?? [];
}

/** Finds jobs by the words of their title, company name and skills. */
export class JobSearchIndex {
  private readonly words = new InvertedIndex();
  /** Narrows the search for a prefix. A key that no job has any longer stays, and finds nothing. */
  private readonly keysByInitial = new Map<string, Set<string>>();

  setRow(row: number, { title, companyName, skills }: SearchableJob): void {
    const skillKeys = [...skills, ...extractSkills(title)].map(getSkillKey);
    const keys = [...skillKeys, ...splitWords([title, companyName, ...skills].join(' '))];
    this.words.setKeys(row, keys);
    for (const key of keys)
      this.keysByInitial.set(key[0], (this.keysByInitial.get(key[0]) ?? new Set<string>()).add(key));
  }

  /** Returns the rows that have every word of `query`, or the skill that `query` names. */
  findRows(query: string): number[] {
    const [firstKeys = [], ...otherKeys] = [...new Set(splitWords(query))].map((word) => this.getKeys(word));
    const skillKey = getSkillKey(query);
    const skillCounts = this.words.countKeys([skillKey]);
    let rows = this.words.findRows(firstKeys).filter((row) => skillCounts[row] === 0);
    for (const keys of otherKeys) {
      const keyCounts = this.words.countKeys(keys);
      rows = rows.filter((row) => keyCounts[row] > 0);
    }
    return rows.concat(this.words.getRows(skillKey));
  }

  /** A word matches as a prefix, unless it names a skill: "java" does not find JavaScript. */
  private getKeys(word: string): string[] {
    if (findSkill(word)) return [word, getSkillKey(word)];
    return [...(this.keysByInitial.get(word[0]) ?? [])].filter((key) => key.startsWith(word));
  }
}
