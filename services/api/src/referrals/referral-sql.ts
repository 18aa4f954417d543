/** SQL conditions on the referee of a `referrals` row. A referral qualifies when both hold. */
export const HAS_COMPLETE_PROFILE_SQL =
  'EXISTS (SELECT FROM candidate_profiles WHERE user_id = referrals.referee_id AND complete)';
export const HAS_SUBMITTED_TEST_SQL =
  'EXISTS (SELECT FROM test_attempts WHERE candidate_id = referrals.referee_id AND submitted_at IS NOT NULL)';
