import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { SKILLS } from '../../skills/skill-vocabulary.js';
import { analyzeCandidate } from './candidate-analysis.js';
import { CandidateFacts, TRACK_VOCABULARY } from './candidate-facts.js';
import { FeatureTable } from './feature-table.js';
import { analyzeJob } from './job-analysis.js';
import { computeMatch, createJobTable, MatchScorer } from './match-scorer.js';
import { DEGREES, ROLES } from './role-vocabulary.js';
import { RowScorer } from './row-scorer.js';

const SETTINGS = { seed: 20_270_110, numRuns: 300 };

const buildText = (terms) =>
  fc.array(fc.oneof(fc.constantFrom(...terms), fc.string()), { maxLength: 4 }).map((words) => words.join(' '));
const buildTrackValues = (max) => fc.dictionary(fc.constantFrom(...TRACK_VOCABULARY.map(({ id }) => id)), fc.nat(max));

const skill = fc.oneof(
  fc.constantFrom(...SKILLS.map(({ name }) => name)),
  fc.constantFrom('Java', 'Spring', 'SQL', 'React', 'Python', 'Communication', 'Kathak', 'Cloud (AWS, Azure)'),
  fc.string({ minLength: 1 }),
);
const roleText = buildText([...ROLES.flatMap(({ terms }) => terms), 'Senior', 'Fresher']);
const city = buildText(['Pune', 'Bangalore', 'Delhi NCR', 'Noida']);

const candidates = fc.record({
  skills: fc.array(skill, { maxLength: 20 }),
  degree: buildText(DEGREES.flatMap(({ terms }) => terms)),
  city,
  bio: roleText,
  testScores: buildTrackValues(100),
  labCounts: buildTrackValues(24),
});
const jobs = fc.record({
  title: roleText,
  description: roleText,
  location: city,
  remote: fc.boolean(),
  skills: fc.array(skill, { minLength: 1, maxLength: 15 }),
});

describe('for any candidate and job', () => {
  it('the score is an integer from 0 to 100', () => {
    const property = fc.property(candidates, jobs, (candidate, job) => {
      expect(computeMatch(candidate, job).score).toSatisfy(
        (score) => Number.isInteger(score) && score >= 0 && score <= 100,
      );
    });

    fc.assert(property, SETTINGS);
  });

  it('both reasons come from the fit function and have at most 200 characters', () => {
    const property = fc.property(candidates, jobs, (candidate, job) => {
      expect(computeMatch(candidate, job)).toMatchObject({
        reason: expect.stringMatching(/^(?=You have ).{1,200}$/),
        recruiterReason: expect.stringMatching(/^(?=Has ).{1,200}$/),
      });
    });

    fc.assert(property, SETTINGS);
  });

  it('gaining a required skill never lowers the score', () => {
    const property = fc.property(candidates, jobs, fc.nat(), (candidate, job, skillIndex) => {
      const improved = { ...candidate, skills: [...candidate.skills, job.skills[skillIndex % job.skills.length]] };

      expect(computeMatch(improved, job).score).toBeGreaterThanOrEqual(computeMatch(candidate, job).score);
    });

    fc.assert(property, SETTINGS);
  });

  it('the bound by which the feed skips jobs admits the real score', () => {
    const property = fc.property(candidates, jobs, (candidate, job) => {
      const { rowScorer } = new MatchScorer(
        { ...candidate, skills: [...candidate.skills, job.skills[0]] },
        createJobTable([job]),
      );

      expect(rowScorer.getMaxScore(0)).toBeGreaterThanOrEqual(rowScorer.getScore(0));
    });

    fc.assert(property, SETTINGS);
  });

  it('scoring candidates for a job gives the scores that the candidates see', () => {
    const property = fc.property(fc.array(candidates, { maxLength: 5 }), jobs, (candidateList, job) => {
      const table = new FeatureTable();
      candidateList.forEach((candidate, row) => table.setRow(row, analyzeCandidate(new CandidateFacts(candidate))));
      const scorer = RowScorer.createForCandidates(analyzeJob(job), table, {});

      expect(candidateList.map((_, row) => scorer.getScore(row))).toEqual(
        candidateList.map((candidate) => computeMatch(candidate, job).score),
      );
    });

    fc.assert(property, SETTINGS);
  });

  it('name and college never change the match', () => {
    const property = fc.property(candidates, jobs, roleText, roleText, (candidate, job, name, college) => {
      expect(computeMatch({ ...candidate, name, college }, job)).toEqual(computeMatch(candidate, job));
    });

    fc.assert(property, SETTINGS);
  });

  it('other jobs never change the match', () => {
    const property = fc.property(candidates, fc.array(jobs, { maxLength: 5 }), (candidate, jobList) => {
      const scorer = new MatchScorer(candidate, createJobTable(jobList));

      expect(jobList.map((_, row) => scorer.getResult(row))).toEqual(
        jobList.map((job) => computeMatch(candidate, job)),
      );
    });

    fc.assert(property, SETTINGS);
  });
});
