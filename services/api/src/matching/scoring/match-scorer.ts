import { analyzeCandidate } from './candidate-analysis.js';
import { CandidateFacts } from './candidate-facts.js';
import { FeatureTable } from './feature-table.js';
import { analyzeJob, type JobTable } from './job-analysis.js';
import type { MatchCandidate, MatchJob } from './match-inputs.js';
import { explainScore, type MatchResult } from './match-reason.js';
import { RowScorer, type ScorerOptions } from './row-scorer.js';

/** Scores and explains one candidate's matches with the rows of `jobs`. It is valid until `jobs` changes. */
export class MatchScorer {
  readonly rowScorer: RowScorer;
  private readonly facts: CandidateFacts;

  constructor(
    candidate: MatchCandidate,
    private readonly jobs: JobTable,
    options: ScorerOptions = {},
  ) {
    this.facts = new CandidateFacts(candidate);
    this.rowScorer = RowScorer.createForJobs(analyzeCandidate(this.facts, options.onFitError), jobs, options);
  }

  getResult(row: number): MatchResult {
    const job = { skillKeys: this.jobs.skills.getKeys(row), attributes: this.jobs.attributes[row] };
    return explainScore(this.rowScorer.getDetails(row), this.facts, job);
  }
}

export function createJobTable(jobs: MatchJob[]): JobTable {
  const table: JobTable = new FeatureTable();
  for (const [row, job] of jobs.entries()) table.setRow(row, analyzeJob(job));
  return table;
}

export function computeMatch(candidate: MatchCandidate, job: MatchJob, options?: ScorerOptions): MatchResult {
  return new MatchScorer(candidate, createJobTable([job]), options).getResult(0);
}
