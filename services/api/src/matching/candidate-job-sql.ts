// Conditions on the row of `jobs` for the candidate whose id is the parameter $1.

export const IS_SAVED_SQL = 'EXISTS (SELECT FROM saved_jobs WHERE candidate_id = $1 AND job_id = jobs.id)';

export const IS_APPLIED_SQL = 'EXISTS (SELECT FROM applications WHERE candidate_id = $1 AND job_id = jobs.id)';

/** An open job, or a closed one that was open before and was neither deleted nor taken down. */
export const IS_PUBLISHED_SQL = `(jobs.state <> 'draft' AND jobs.published_at IS NOT NULL AND jobs.deleted_at IS NULL
  AND jobs.takedown_reason IS NULL)`;
