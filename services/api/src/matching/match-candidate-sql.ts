/**
 * Returns an SQL expression for a `MatchCandidate` as JSON; a candidate without a profile has empty fields.
 * `candidateId` is an SQL expression.
 */
export function buildMatchCandidateSql(candidateId: string): string {
  return `(
    SELECT json_build_object(
      'skills', COALESCE(profile.skills, '{}'),
      'degree', COALESCE(profile.degree, ''),
      'city', COALESCE(profile.city, ''),
      'bio', COALESCE(profile.bio, ''),
      'testScores', (
        SELECT COALESCE(json_object_agg(track, best_score), '{}')
        FROM track_scores WHERE track_scores.candidate_id = subject.id
      ),
      'labCounts', (
        SELECT COALESCE(json_object_agg(track, cardinality(labs_done)), '{}')
        FROM enrollments JOIN training_paths ON training_paths.id = enrollments.path_id
        WHERE enrollments.candidate_id = subject.id
      )
    )
    FROM (SELECT ${candidateId}::uuid AS id) subject
    LEFT JOIN candidate_profiles profile ON profile.user_id = subject.id
  )`;
}
