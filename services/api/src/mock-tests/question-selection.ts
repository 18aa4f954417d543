import { randomInt } from 'node:crypto';
import { DIFFICULTIES, type Difficulty } from '../common/enums.js';
import { DIFFICULTY_MIX, OPTION_COUNT } from './test-rules.js';

export interface SelectableQuestion {
  versionId: number;
  difficulty: Difficulty;
  topic: string;
  /** How many of the candidate's attempts held any version of the question. */
  seenCount: number;
}

// Not Math.random: its output is predictable, and the order of options must say nothing about the key.
function shuffleItems<Item>(items: Item[]): Item[] {
  const remainingItems = [...items];
  return items.map(() => remainingItems.splice(randomInt(remainingItems.length), 1)[0]);
}

export function generateOptionOrder(): number[] {
  return shuffleItems([...Array(OPTION_COUNT).keys()]);
}

/**
 * Selects `DIFFICULTY_MIX` from `bank`, easiest first, or returns null if the bank is too small.
 * The least seen questions are selected first; among those, questions of the least covered topic.
 */
export function selectQuestions(bank: SelectableQuestion[]): SelectableQuestion[] | null {
  const selection: SelectableQuestion[] = [];
  const topicCounts = new Map<string, number>();
  const getTopicCount = ({ topic }: SelectableQuestion): number => topicCounts.get(topic) ?? 0;

  for (const difficulty of DIFFICULTIES) {
    const pool = shuffleItems(bank.filter((question) => question.difficulty === difficulty));
    for (let count = 0; count < DIFFICULTY_MIX[difficulty]; count++) {
      pool.sort((left, right) => left.seenCount - right.seenCount || getTopicCount(left) - getTopicCount(right));
      const question = pool.shift();
      if (!question) return null;
      selection.push(question);
      topicCounts.set(question.topic, getTopicCount(question) + 1);
    }
  }
  return selection;
}
