import { expect, it } from 'vitest';
import { TRAITS } from '../common/enums.js';
import { ASSESSMENT_ITEMS } from './assessment-content.js';
import { computeTraitScores, describeTraitScores } from './trait-scores.js';

function buildAnswers(getAnswer) {
  return Object.fromEntries(ASSESSMENT_ITEMS.map((item) => [item.id, getAnswer(item)]));
}

it.each(TRAITS)('has three forward and three reversed items for %s', (trait) => {
  const items = ASSESSMENT_ITEMS.filter((item) => item.trait === trait);

  expect(items.map((item) => Number(item.reversed)).sort((left, right) => left - right)).toEqual([0, 0, 0, 1, 1, 1]);
});

it('has 30 distinct item ids', () => {
  expect(new Set(ASSESSMENT_ITEMS.map((item) => item.id)).size).toBe(30);
});

it.each([1, 2, 3, 4, 5])('scores 50 on every trait when every answer is %i', (answer) => {
  expect(Object.values(computeTraitScores(buildAnswers(() => answer)))).toEqual([50, 50, 50, 50, 50]);
});

it('scores each trait from its own items', () => {
  const scores = computeTraitScores(buildAnswers((item) => ((item.trait === 'ownership') !== item.reversed ? 5 : 1)));

  expect(scores).toEqual({ teamwork: 0, communication: 0, adaptability: 0, ownership: 100, problemSolving: 0 });
});

it('names the strongest trait in the headline', () => {
  const scores = { teamwork: 70, communication: 40, adaptability: 60, ownership: 92, problemSolving: 75 };

  expect(describeTraitScores(scores).headline).toBe('You follow through');
});

it('claims no strength for a straight-lined attempt', () => {
  expect(describeTraitScores(computeTraitScores(buildAnswers(() => 5))).headline).toBe('Room to grow');
});
