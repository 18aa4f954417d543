import type { MatchScorer } from '../scoring/match-scorer.js';
import type { OpenJobIndex } from './open-job-index.js';

export interface RankPosition {
  score: number;
  publishTime: number;
  jobId: string;
}

export interface RankedJob extends RankPosition {
  row: number;
}

interface RankingOptions {
  /** Without it every score is 0, so the ranking is by date. */
  scorer?: MatchScorer;
  count: number;
  /** Only jobs that rank below this position are returned. */
  after?: RankPosition;
}

/** A higher score ranks first, then the newer job; the id makes the order total. */
function isRankedAbove(job: RankPosition, other: RankPosition): boolean {
  if (job.score !== other.score) return job.score > other.score;
  return job.publishTime === other.publishTime ? job.jobId > other.jobId : job.publishTime > other.publishTime;
}

/** Returns the top `count` of `rows` in order, without sorting the rest. */
export function rankJobs(
  index: OpenJobIndex,
  rows: readonly number[],
  { scorer, count, after }: RankingOptions,
): RankedJob[] {
  const topJobs: RankedJob[] = [];
  let lowestJob: RankedJob | undefined;
  // Later rows are mostly newer jobs, so reading backwards fills the list with jobs that are seldom displaced.
  for (let rowIndex = rows.length - 1; rowIndex >= 0; rowIndex--) {
    const row = rows[rowIndex];
    if (lowestJob && scorer && !scorer.canReachScore(row, lowestJob.score)) continue;
    const score = scorer ? scorer.getScore(row) : 0;
    if (lowestJob && score < lowestJob.score) continue;
    const publishTime = index.publishTimes[row];
    if (lowestJob && score === lowestJob.score && publishTime < lowestJob.publishTime) continue;
    const job = { score, publishTime, jobId: index.jobIds[row], row };
    if ((after && !isRankedAbove(after, job)) || (lowestJob && !isRankedAbove(job, lowestJob))) continue;
    topJobs.splice(topJobs.findLastIndex((topJob) => isRankedAbove(topJob, job)) + 1, 0, job);
    topJobs.splice(count);
    lowestJob = topJobs.at(count - 1);
  }
  return topJobs;
}
