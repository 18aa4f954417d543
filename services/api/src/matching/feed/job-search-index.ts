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

  setRow(row: number, { title, companyName, skills }: SearchableJob): void {
    const skillKeys = [...skills, ...extractSkills(title)].map(getSkillKey);
    this.words.setKeys(row, [...skillKeys, ...splitWords([title, companyName, ...skills].join(' '))]);
  }

  /** Returns a test for the rows that have every word of `query`, or the skill that `query` names. */
  createRowTest(query: string): (row: number) => boolean {
    const countsByWord = [...new Set(splitWords(query))].map((word) => this.words.countKeys(this.getKeys(word)));
    const skillCounts = this.words.countKeys([getSkillKey(query)]);
    return (row) =>
      skillCounts[row] > 0 || (countsByWord.length > 0 && countsByWord.every((counts) => counts[row] > 0));
  }

  /** A word matches as a prefix, unless it names a skill: "java" does not find JavaScript. */
  private getKeys(word: string): string[] {
    return findSkill(word) ? [word, getSkillKey(word)] : this.words.getAllKeys().filter((key) => key.startsWith(word));
  }
}
