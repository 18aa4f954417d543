import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ApplicationDto } from '@/api/generated/api.schemas';
import { Callout } from '@/components/callout';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { JobHeading } from '@/features/discovery/job-heading';
import { formatTimeAgo } from '@/lib/format-date';
import { joinDetails } from '@/lib/labels';
import { spacing, TONES } from '@/theme';
import { getApplicationNotice } from './application-notice';
import { formatInterviewStart, getCurrentInterview } from './interview';
import { StatusTrack } from './status-track';
import { PROGRESS_STATUSES } from './statuses';

type Highlight = Required<Pick<ComponentProps<typeof Callout>, 'icon' | 'title' | 'tone'>>;

/** Returns the one line that matters most: the interview, then a message, then any notice. */
function getHighlight(application: ApplicationDto): Highlight | undefined {
  const { status, history, job } = application;
  const interview = getCurrentInterview(history);
  if (interview) {
    return {
      icon: interview.meetingUrl ? 'videocam-outline' : 'location-outline',
      title: formatInterviewStart(interview),
      tone: 'primary',
    };
  }
  const notice = getApplicationNotice(application);
  if (!history.at(-1)?.message) return notice;
  return {
    icon: 'mail-open-outline',
    title:
      status === 'rejected'
        ? joinDetails('Rejected', 'Read their message')
        : `Read the message from ${job.company.name}`,
    tone: notice?.tone ?? 'primary',
  };
}

interface ApplicationCardProps {
  application: ApplicationDto;
  now: number;
  onPress: () => void;
}

export function ApplicationCard({ application, now, onPress }: ApplicationCardProps): ReactElement {
  const highlight = getHighlight(application);
  return (
    <Card onPress={onPress} gap="sm">
      <JobHeading
        job={application.job}
        variant="subheading"
        trailing={
          <Text variant="caption" color="textSecondary" align="right" style={styles.age}>
            {formatTimeAgo(application.updatedAt, now)}
          </Text>
        }
      />
      {/* The key keeps a recycled row from animating out of another application's status. */}
      {PROGRESS_STATUSES.includes(application.status) && (
        <StatusTrack key={application.id} status={application.status} />
      )}
      {highlight && (
        <Callout
          icon={highlight.icon}
          title={highlight.title}
          tone={highlight.tone}
          trailing={<Icon name="chevron-forward" size={18} color={TONES[highlight.tone].foreground} />}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ age: { alignSelf: 'flex-start', marginTop: spacing.xxs } });
