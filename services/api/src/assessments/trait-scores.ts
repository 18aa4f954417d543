import { type Trait, TRAITS } from '../common/enums.js';
import { ASSESSMENT_ITEMS, MAX_ANSWER, MIN_ANSWER, TRAIT_TEXTS } from './assessment-content.js';
import type { AssessmentResultDto } from './dto/assessment.dto.js';

const MIDDLE_BAND_SCORE = 50;
const HIGH_BAND_SCORE = 75;

export type TraitScores = Record<Trait, number>;

/** Scores each trait from 0 to 100. Half its items are reversed, so one answer given throughout scores 50. */
export function computeTraitScores(answersByItemId: Record<string, number>): TraitScores {
  const entries = TRAITS.map((trait) => {
    const items = ASSESSMENT_ITEMS.filter((item) => item.trait === trait);
    const steps = items.map(({ id, reversed }) =>
      reversed ? MAX_ANSWER - answersByItemId[id] : answersByItemId[id] - MIN_ANSWER,
    );
    const totalSteps = steps.reduce((total, step) => total + step, 0);
    return [trait, Math.round((100 * totalSteps) / (items.length * (MAX_ANSWER - MIN_ANSWER)))];
  });
  return Object.fromEntries(entries) as TraitScores;
}

function getAdvice(trait: Trait, score: number): string {
  const { advice } = TRAIT_TEXTS[trait];
  if (score >= HIGH_BAND_SCORE) return advice.high;
  return score >= MIDDLE_BAND_SCORE ? advice.middle : advice.low;
}

export function describeTraitScores(scores: TraitScores): Omit<AssessmentResultDto, 'finishedAt'> {
  const traits = TRAITS.map((trait) => ({ trait, score: scores[trait], advice: getAdvice(trait, scores[trait]) })).sort(
    (left, right) => right.score - left.score,
  );
  const highest = traits[0];
  const lowest = traits[traits.length - 1];
  const { nextStep } = TRAIT_TEXTS[lowest.trait];
  if (highest.score <= MIDDLE_BAND_SCORE) {
    return {
      traits,
      headline: 'Room to grow',
      summary: `No habit stands out yet, and each can be learned. ${nextStep}`,
    };
  }
  const { headline, strength } = TRAIT_TEXTS[highest.trait];
  return { traits, headline, summary: lowest.score < highest.score ? `${strength} ${nextStep}` : strength };
}
