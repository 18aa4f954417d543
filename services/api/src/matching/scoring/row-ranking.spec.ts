import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createJobTable, MatchScorer } from './match-scorer.js';
import { rankRows } from './row-ranking.js';
import { RowSet } from './row-set.js';

const skills = fc.subarray(['Java', 'SQL', 'Spring', 'React', 'Tally', 'Communication'], { minLength: 1 });
const jobs = fc.record({
  skills,
  title: fc.constantFrom('Java Developer', 'Senior Java Developer', 'Accountant'),
  tieBreaker: fc.nat(2),
});

it('pages through the rows in the order of a full sort', () => {
  const property = fc.property(
    skills,
    fc.array(jobs, { size: 'medium' }),
    fc.integer({ min: 1, max: 5 }),
    fc.boolean(),
    (ownSkills, jobList, count, isFiltered) => {
      const rowSet = new RowSet();
      jobList.forEach((job, index) => rowSet.addRow(String(index).padStart(3, '0'), job.tieBreaker));
      const rows = isFiltered ? rowSet.getAllRows().slice(1) : rowSet.getAllRows();
      const { rowScorer: scorer } = new MatchScorer(
        { skills: ownSkills, degree: 'BCA', city: '', bio: '', testScores: {}, labCounts: {} },
        createJobTable(jobList.map((job) => ({ ...job, description: '', location: 'Pune', remote: false }))),
      );
      const readPages = (after?) => {
        const page = rankRows(rowSet, rows, { scorer, count, after });
        return page.length === 0 ? [] : [...page, ...readPages(page.at(-1))];
      };

      expect(readPages().map(({ row }) => row)).toEqual(
        rows.toSorted(
          (left, right) =>
            scorer.getScore(right) - scorer.getScore(left) || jobList[right].tieBreaker - jobList[left].tieBreaker,
        ),
      );
    },
  );

  fc.assert(property, { seed: 20_270_110 });
});
