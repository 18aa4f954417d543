import { describe, expect, it, vi } from 'vitest';
import { computeMatch } from './match-scorer.js';

function buildCandidate(overrides = {}) {
  return { skills: ['Java'], degree: '', city: '', bio: '', testScores: {}, labCounts: {}, ...overrides };
}

function buildJob(overrides = {}) {
  const skills = ['Java', 'SQL', 'Git', 'Docker'];
  return { title: 'Java Developer', description: '', location: 'Pune', remote: false, skills, ...overrides };
}

function getScore(candidateFields, jobFields = {}) {
  return computeMatch(buildCandidate(candidateFields), buildJob(jobFields)).score;
}

function throwFitError() {
  throw new Error('fit failed');
}

const THREE_OF_FOUR = { skills: ['Java', 'SQL', 'Git'] };

describe('the match formula', () => {
  it('weighs overlap by 0.6 and fit by 0.4, rounded', () => {
    const fitFunction = () => 52;

    expect(computeMatch(buildCandidate(THREE_OF_FOUR), buildJob(), { fitFunction }).score).toBe(66);
  });

  it.each([
    ['cannot analyse the candidate', { bio: null }, undefined],
    ['throws', {}, throwFitError],
    ['returns NaN', {}, () => NaN],
  ])('uses the overlap alone when the fit function %s', (_, candidateFields, fitFunction) => {
    expect(computeMatch(buildCandidate({ ...THREE_OF_FOUR, ...candidateFields }), buildJob(), { fitFunction })).toEqual(
      {
        score: 75,
        reason: 'Skill overlap',
        recruiterReason: 'Skill overlap',
      },
    );
  });

  it('reports a failure of the fit function once', () => {
    const onFitError = vi.fn();

    computeMatch(buildCandidate(), buildJob(), { fitFunction: throwFitError, onFitError });

    expect(onFitError).toHaveBeenCalledOnce();
  });

  it.each([
    [['C'], ['C++'], 0],
    [['reactjs'], ['React'], 100],
    [['kathak'], ['Kathak', 'Sitar'], 50],
  ])('gives %j against %j an overlap of %i', (candidateSkills, jobSkills, expected) => {
    const candidate = buildCandidate({ skills: candidateSkills });

    expect(computeMatch(candidate, buildJob({ skills: jobSkills }), { fitFunction: throwFitError }).score).toBe(
      expected,
    );
  });
});

describe('the fit function', () => {
  const accountant = { title: 'Accountant', skills: ['Tally', 'GST'] };

  it.each([
    ['an implied skill', { skills: ['Spring Boot'] }, { skills: ['Laravel'] }, { skills: ['Java'] }],
    ['a related skill', { skills: ['Angular'] }, { skills: ['jQuery'] }, { skills: ['React'] }],
    ['a suitable degree', { degree: 'B. Com' }, { degree: 'B.E. Civil' }, accountant],
    ['an interest in the bio', { bio: 'I want to be an accountant.' }, { bio: 'I like cricket.' }, accountant],
    ['the same city', { city: 'bangalore' }, { city: 'Pune' }, { location: 'Bengaluru' }],
    ['a test score', { testScores: { java: 90 } }, { testScores: { react: 20 } }, {}],
    ['completed labs', { labCounts: { java: 12 } }, {}, {}],
  ])('rewards %s', (_, strongerFields, weakerFields, jobFields) => {
    expect(getScore(strongerFields, jobFields)).toBeGreaterThan(getScore(weakerFields, jobFields));
  });

  it('scores a remote job like one in the same city', () => {
    expect(getScore({ city: 'Kochi' }, { remote: true })).toBe(getScore({ city: 'Pune' }));
  });

  it.each([{ title: 'Senior Java Developer' }, { description: 'Needs 5+ years of experience.' }])(
    'lowers the score for the seniority wording in %j',
    (jobFields) => {
      expect(getScore(THREE_OF_FOUR, jobFields)).toBeLessThan(getScore(THREE_OF_FOUR));
    },
  );

  it('values a generic skill below a specific one', () => {
    const job = { skills: ['Java', 'Communication'] };

    expect(getScore({ skills: ['Communication'] }, job)).toBeLessThan(getScore({ skills: ['Java'] }, job));
  });
});

describe('the match reason', () => {
  it.each([
    [{ ...THREE_OF_FOUR, testScores: { java: 85 } }, 'You have 3 of 4 skills, and scored 85 in Java.'],
    [{ ...THREE_OF_FOUR, labCounts: { devops: 1 } }, 'You have 3 of 4 skills, and finished 1 DevOps lab.'],
    [{ skills: ['Spring'] }, 'You have 0 of 4 skills, but know Spring, which involves Java.'],
    [{ skills: ['Kotlin'] }, 'You have 0 of 4 skills, but know Kotlin, which is close to Java.'],
    [{ degree: 'BCA' }, 'You have 1 of 4 skills, and your degree suits software development roles.'],
    [{ skills: ['Tally'], city: 'Poona' }, 'You have 0 of 4 skills, but the job is in your city.'],
    [{ skills: ['Tally'], testScores: { react: 95 } }, 'You have 0 of 4 skills.'],
  ])('for %j is %j', (candidateFields, expected) => {
    const job = buildJob({ title: 'Software Engineer' });

    expect(computeMatch(buildCandidate(candidateFields), job).reason).toBe(expected);
  });

  it('speaks of the candidate to a recruiter', () => {
    const candidate = buildCandidate({ skills: ['Java', 'MySQL'] });

    expect(computeMatch(candidate, buildJob()).recruiterReason).toBe(
      'Has 1 of 4 skills, and knows MySQL, which involves SQL.',
    );
  });
});
