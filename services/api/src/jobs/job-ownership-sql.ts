// `recruiterId` is an SQL expression.

export function buildCompanyIdSql(recruiterId: string): string {
  return `(SELECT id FROM companies WHERE owner_id = ${recruiterId})`;
}

/** Returns a condition on `jobs`: the job belongs to the recruiter and is not deleted. */
export function buildOwnedJobSql(recruiterId: string): string {
  return `jobs.deleted_at IS NULL AND jobs.company_id = ${buildCompanyIdSql(recruiterId)}`;
}
