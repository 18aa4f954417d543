import type { CandidateAttributes } from './candidate-analysis.js';
import type { Features, FeatureTable } from './feature-table.js';
import { computeFit, type FitFunction, type PairFeatures } from './fit-function.js';
import type { JobAttributes } from './job-analysis.js';
import type { RowTest } from './row-set.js';

export interface ScorerOptions {
  fitFunction?: FitFunction;
  /** Receives the scorer's first failure of the fit function. */
  onFitError?: (error: unknown) => void;
}

/** What a reason needs to know about a score. */
export interface ScoreDetails {
  score: number;
  sharedSkillCount: number;
  sharesCity: boolean;
  /** False when the fit function failed, and the score is the overlap. */
  hasFit: boolean;
}

export interface RowGroup {
  /** No row of the group has a higher score. */
  maxScore: number;
  rows: readonly number[];
}

interface OverlapBand {
  /** Exclusive. */
  minOverlap: number;
  maxOverlap: number;
}

const OVERLAP_WEIGHT = 0.6;
const FIT_WEIGHT = 0.4;
const MAX_FIT_SCORE = 100;
const MAX_SCORE = 100;
// Most pages fill from the first band, and the many rows of the others are then never grouped.
const OVERLAP_BANDS: OverlapBand[] = [
  { minOverlap: 40, maxOverlap: 100 },
  { minOverlap: 0, maxOverlap: 40 },
  { minOverlap: -1, maxOverlap: 0 },
];

function computeScore(overlap: number, fitScore: number): number {
  return Math.round(Number.isNaN(fitScore) ? overlap : OVERLAP_WEIGHT * overlap + FIT_WEIGHT * fitScore);
}

/** A list of one item holds the subject, which is the same for every row. */
function getAttributes<Attributes>(list: Attributes[], row: number): Attributes {
  return list[list.length === 1 ? 0 : row];
}

/** Applies the match formula to one candidate or job and the rows of `table`. It is valid until `table` changes. */
export class RowScorer {
  private readonly sharedSkillCounts: Uint8ClampedArray;
  private readonly sharedCityCounts: Uint8ClampedArray;
  private readonly roles: Float32Array;
  private readonly skillFit: Float32Array;
  private readonly skillStrengths: Float32Array;
  private readonly fitFunction: FitFunction;
  /** Reused for every row, which spares the garbage collector. */
  private readonly pair: PairFeatures = { roleStrength: 0, skillFit: 0, sharedSkillStrength: 0, sharesCity: false };
  private hasReportedError = false;

  private constructor(
    subject: Features<unknown>,
    private readonly table: FeatureTable<unknown>,
    private readonly candidates: CandidateAttributes[],
    private readonly jobs: JobAttributes[],
    private readonly options: ScorerOptions,
  ) {
    this.sharedSkillCounts = table.skills.countKeys(subject.skillKeys);
    this.sharedCityCounts = table.cities.countKeys(subject.cityKeys);
    this.roles = table.roles.toDenseVector(subject.roles);
    this.skillFit = table.skillFit.toDenseVector(subject.skillFit);
    this.skillStrengths = table.skillStrengths.toDenseVector(subject.skillStrengths);
    this.fitFunction = options.fitFunction ?? computeFit;
  }

  static createForJobs(
    candidate: Features<CandidateAttributes>,
    jobs: FeatureTable<JobAttributes>,
    options: ScorerOptions,
  ): RowScorer {
    return new RowScorer(candidate, jobs, [candidate.attributes], jobs.attributes, options);
  }

  static createForCandidates(
    job: Features<JobAttributes>,
    candidates: FeatureTable<CandidateAttributes>,
    options: ScorerOptions,
  ): RowScorer {
    return new RowScorer(job, candidates, candidates.attributes, [job.attributes], options);
  }

  /** Returns an integer from 0 to 100. */
  getScore(row: number): number {
    return computeScore(this.getOverlap(row), this.getFitScore(row));
  }

  getDetails(row: number): ScoreDetails {
    return {
      score: this.getScore(row),
      sharedSkillCount: this.sharedSkillCounts[row],
      sharesCity: this.sharedCityCounts[row] > 0,
      hasFit: !Number.isNaN(this.getFitScore(row)),
    };
  }

  /**
   * Groups the included `rows` by the score that a full fit would give, which costs a small part of scoring them. Yields the highest
   * group first, and stops at a group below `getMinScore()`.
   */
  *groupRows(rows: readonly number[], isIncluded: RowTest, getMinScore: () => number): Generator<RowGroup> {
    for (const band of OVERLAP_BANDS) {
      if (computeScore(band.maxOverlap, MAX_FIT_SCORE) < getMinScore()) return;
      const rowsByMaxScore = this.groupBand(rows, isIncluded, band);
      for (let maxScore = MAX_SCORE; maxScore >= getMinScore(); maxScore--) {
        const groupRows = rowsByMaxScore[maxScore];
        if (groupRows) yield { maxScore, rows: groupRows };
      }
    }
  }

  private groupBand(
    rows: readonly number[],
    isIncluded: RowTest,
    { minOverlap, maxOverlap }: OverlapBand,
  ): (number[] | undefined)[] {
    const rowsByMaxScore = Array<number[] | undefined>(MAX_SCORE + 1);
    const { sharedSkillCounts, jobs } = this;
    for (let rowIndex = 0; rowIndex < rows.length; rowIndex++) {
      const row = rows[rowIndex];
      // Rejects most rows without a division.
      if (100 * sharedSkillCounts[row] < minOverlap * getAttributes(jobs, row).skillCount) continue;
      const overlap = this.getOverlap(row);
      if (overlap > minOverlap && overlap <= maxOverlap && isIncluded(row))
        (rowsByMaxScore[computeScore(overlap, MAX_FIT_SCORE)] ??= []).push(row);
    }
    return rowsByMaxScore;
  }

  /** Returns NaN when the fit function fails; a union with undefined would allocate a number for every row. */
  private getFitScore(row: number): number {
    const { table, pair } = this;
    pair.roleStrength = table.roles.multiplyRow(row, this.roles);
    pair.skillFit = table.skillFit.multiplyRow(row, this.skillFit);
    pair.sharedSkillStrength =
      this.sharedSkillCounts[row] > 0 ? table.skillStrengths.multiplyRow(row, this.skillStrengths) : 0;
    pair.sharesCity = this.sharedCityCounts[row] > 0;
    try {
      return this.fitFunction(pair, getAttributes(this.candidates, row), getAttributes(this.jobs, row));
    } catch (error) {
      if (!this.hasReportedError) this.options.onFitError?.(error);
      this.hasReportedError = true;
      return NaN;
    }
  }

  private getOverlap(row: number): number {
    return (100 * this.sharedSkillCounts[row]) / Math.max(1, getAttributes(this.jobs, row).skillCount);
  }
}
