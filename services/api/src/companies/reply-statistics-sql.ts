import { REPLY_PERIOD_DAYS } from '../common/reply-period.js';

/** An application counts once the company has had this long to reply. */
const REPLY_PERIOD_SQL = `interval '${REPLY_PERIOD_DAYS} days'`;
const MIN_APPLICATION_COUNT = 10;
/** Bounds the cost for a company with thousands of applications, and keeps the figures recent. */
const MAX_APPLICATION_COUNT = 200;

/**
 * Returns an SQL expression for a company's `ReplyStatisticsDto` as JSON, or null with too few applications. Both
 * arguments are SQL expressions. An application withdrawn within the reply period, with no reply, does not count.
 */
export function buildReplyStatisticsSql(companyId: string, now: string): string {
  return `(
    SELECT json_build_object(
      'applicationCount', count(*),
      'replyPercent', 100 * count(reply_delay) / count(*),
      'medianReplyDays', ceil(extract(epoch FROM percentile_disc(0.5) WITHIN GROUP (ORDER BY reply_delay)) / 86400)
    )
    FROM (
      SELECT job_applications.reply_delay
      FROM (SELECT id, created_at FROM jobs AS any_job WHERE company_id = ${companyId} ORDER BY created_at DESC) AS company_jobs,
      LATERAL (
        SELECT first_reply_at - created_at AS reply_delay FROM applications
        WHERE job_id = company_jobs.id AND created_at <= ${now}::timestamptz - ${REPLY_PERIOD_SQL}
          AND (first_reply_at IS NOT NULL OR status <> 'withdrawn' OR updated_at > created_at + ${REPLY_PERIOD_SQL})
        ORDER BY created_at DESC LIMIT ${MAX_APPLICATION_COUNT}
      ) AS job_applications
      ORDER BY company_jobs.created_at DESC LIMIT ${MAX_APPLICATION_COUNT}
    ) AS recent_applications
    HAVING count(*) >= ${MIN_APPLICATION_COUNT}
  )`;
}
