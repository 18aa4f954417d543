import type { ReactElement } from 'react';
import type { CompanyDto, ReplyStatisticsDto } from '@/api/generated/api.schemas';
import { IconText } from '@/components/icon-text';
import { formatCount } from '@/lib/format-number';

const GOOD_REPLY_PERCENT = 50;

export function formatReplyStatistics({ replyPercent, medianReplyDays }: ReplyStatisticsDto): string {
  if (medianReplyDays === null) return 'Hasn’t replied to applicants yet';
  const repliesInTen = Math.floor(replyPercent / 10);
  const share = repliesInTen === 0 ? 'fewer than 1' : repliesInTen;
  return `Replies to ${share} in 10, usually in ${formatCount(Math.max(1, medianReplyDays), 'day')}`;
}

/** What the company has shown by its own conduct: how it replies, and whether its email matches its website. */
export function CompanySignals({
  replyStatistics,
  verifiedDomain,
}: Pick<CompanyDto, 'replyStatistics' | 'verifiedDomain'>): ReactElement {
  return (
    <>
      {replyStatistics && (
        <IconText
          icon="chatbubble-ellipses-outline"
          variant="label"
          color={replyStatistics.replyPercent >= GOOD_REPLY_PERCENT ? 'success' : 'textSecondary'}
        >
          {formatReplyStatistics(replyStatistics)}
        </IconText>
      )}
      {verifiedDomain && (
        <IconText icon="shield-checkmark-outline" variant="label" color="success">
          Email verified at {verifiedDomain}
        </IconText>
      )}
    </>
  );
}
