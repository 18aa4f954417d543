import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { MatchedJobDto } from '@/api/generated/api.schemas';
import { Card } from '@/components/card';
import { IconText } from '@/components/icon-text';
import { Row } from '@/components/layout';
import { ScoreRing } from '@/components/score-ring';
import { Tag } from '@/components/tag';
import { MIN_PARTIAL_MATCH_SCORE } from '@/lib/labels';
import type { StackNavigation } from '@/navigation/route-params';
import { useIsTextLarge } from '@/theme';
import { JobHeading } from './job-heading';
import { JobTerms } from './job-terms';

interface JobCardProps {
  item: MatchedJobDto;
  hidesSavedTag?: boolean;
}

export function JobCard({ item: { job, score, reason, applied, saved }, hidesSavedTag }: JobCardProps): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const isOpen = job.state === 'open';
  const isLowMatch = score < MIN_PARTIAL_MATCH_SCORE;
  const isTinted = isOpen && !isLowMatch;
  const hasSavedTag = saved && !hidesSavedTag;
  const isTextLarge = useIsTextLarge();
  return (
    <Card
      background={isTinted ? 'jobCard' : 'surface'}
      gap="sm"
      onPress={() => navigation.push('JobDetail', { jobId: job.id })}
    >
      <JobHeading
        job={job}
        variant="subheading"
        trailing={
          <ScoreRing
            value={score}
            label={`${score}% match`}
            showsPercent
            trackColor={isTinted ? 'jobCardRaised' : 'surfaceMuted'}
          />
        }
      />
      <IconText
        icon={isLowMatch ? 'information-circle-outline' : 'sparkles'}
        variant="label"
        color={isLowMatch ? 'textSecondary' : 'success'}
        numberOfLines={isTextLarge ? undefined : 2}
      >
        {reason}
      </IconText>
      <JobTerms job={job} variant="heading" />
      {(applied || hasSavedTag || !isOpen) && (
        <Row wrap>
          {applied && <Tag tone="solidPrimary" icon="checkmark" label="Applied" />}
          {hasSavedTag && <Tag icon="bookmark" label="Saved" />}
          {!isOpen && <Tag tone="neutral" icon="lock-closed-outline" label="Closed" />}
        </Row>
      )}
    </Card>
  );
}
