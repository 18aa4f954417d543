import { describe, expect, it } from 'vitest';
import { TRACKS } from '../../common/enums.js';
import { getDuplicateKey } from './question-definition.js';
import { readBundledQuestions } from './question-files.js';

const questions = await readBundledQuestions();

function findRepeats(keys: string[]) {
  return keys.filter((key, index) => keys.indexOf(key) < index);
}

it('has no repeated id', () => {
  expect(findRepeats(questions.map(({ id }) => id))).toEqual([]);
});

describe.each(TRACKS)('the %s bank', (track) => {
  const bank = questions.filter((question) => question.track === track);

  it('has at least 150 questions', () => {
    expect(bank.length).toBeGreaterThanOrEqual(150);
  });

  it('has no two questions that are the same, or differ only in their numbers', () => {
    expect(findRepeats(bank.map((question) => getDuplicateKey(question).replace(/\d+/g, '0')))).toEqual([]);
  });

  it('rewards choosing the longest option at most 35% of the time', () => {
    const winProbabilities = bank.map(({ options, correct }) => {
      const lengths = options.map((option) => option.replaceAll('`', '').length);
      const longestLengths = lengths.filter((length) => length === Math.max(...lengths));
      return longestLengths.includes(lengths[correct]) ? 1 / longestLengths.length : 0;
    });

    expect(winProbabilities.reduce((total, probability) => total + probability) / bank.length).toBeLessThanOrEqual(
      0.35,
    );
  });

  it('has no option that depends on the order of options', () => {
    expect(
      bank.flatMap(({ options }) => options).filter((option) => /of the above|option [A-D]\b/.test(option)),
    ).toEqual([]);
  });
});
