/** Returns a condition on `jobs`: the job belongs to `recruiterId`, an SQL expression, and is not deleted. */
export function buildOwnedJobSql(recruiterId: string): string {
  return `jobs.deleted_at IS NULL AND jobs.company_id = (SELECT id FROM companies WHERE owner_id = ${recruiterId})`;
}
