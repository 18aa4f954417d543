import { type Track, TRACKS } from '../common/enums.js';

export const RANK_POINTS = { assessment: 50, lab: 10, completedPath: 200 } as const;
const MAX_TEST_SCORE = 100;
export const WEEKS_PER_PATH = 24;

export const POINT_SOURCES = ['tests', 'assessment', 'labs', 'paths'] as const;
export type PointSource = (typeof POINT_SOURCES)[number];

export interface EarnedPoints {
  /** Null for the assessment, which counts only overall. */
  track: Track | null;
  source: PointSource;
  points: number;
}

/** The one definition of rank points: rows of `candidate_id` and the fields of `EarnedPoints`. */
export const EARNED_POINTS_SQL = `
  SELECT candidate_id, track, 'tests' AS source, best_score::int AS points FROM track_scores
  UNION ALL
  SELECT DISTINCT candidate_id, NULL::text, 'assessment', ${RANK_POINTS.assessment}
  FROM assessment_attempts WHERE finished_at IS NOT NULL
  UNION ALL
  SELECT candidate_id, track, earned.source, earned.points
  FROM enrollments JOIN training_paths ON training_paths.id = path_id,
  LATERAL (VALUES
    ('labs', cardinality(labs_done) * ${RANK_POINTS.lab}),
    ('paths', CASE WHEN cardinality(labs_done) = ${WEEKS_PER_PATH} THEN ${RANK_POINTS.completedPath} ELSE 0 END)
  ) AS earned (source, points)`;

/** The standings that the earned points imply: rows of `candidate_id`, `track` and `points`. */
export const EXPECTED_STANDINGS_SQL = `
  SELECT candidate_id, board.track, sum(earned.points)::int AS points
  FROM (${EARNED_POINTS_SQL}) AS earned
  JOIN users ON users.id = candidate_id AND users.deleted_at IS NULL AND users.suspended_at IS NULL,
  LATERAL (VALUES (earned.track), ('overall')) AS board (track)
  WHERE board.track IS NOT NULL AND earned.points > 0
  GROUP BY candidate_id, board.track`;

export interface NextStep {
  source: Exclude<PointSource, 'paths'>;
  track: Track | null;
  /** The most that the step can add. */
  points: number;
}

export function sumPoints(earnedPoints: EarnedPoints[], source: PointSource, track?: Track): number {
  return earnedPoints
    .filter((earned) => earned.source === source && (!track || earned.track === track))
    .reduce((total, earned) => total + earned.points, 0);
}

/** Returns the single action that can add the most points on `boardTrack` (or overall), or null if none is left. */
export function findNextStep(earnedPoints: EarnedPoints[], boardTrack?: Track): NextStep | null {
  const steps = (boardTrack ? [boardTrack] : TRACKS).flatMap((track): NextStep[] => [
    { source: 'tests', track, points: MAX_TEST_SCORE - sumPoints(earnedPoints, 'tests', track) },
    { source: 'labs', track, points: sumPoints(earnedPoints, 'paths', track) > 0 ? 0 : RANK_POINTS.lab },
  ]);
  if (!boardTrack) {
    steps.push({
      source: 'assessment',
      track: null,
      points: RANK_POINTS.assessment - sumPoints(earnedPoints, 'assessment'),
    });
  }
  const [bestStep] = steps.sort((left, right) => right.points - left.points);
  return bestStep.points > 0 ? bestStep : null;
}
