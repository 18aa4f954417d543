import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { JobState, OwnJobPageDto } from '@/api/generated/api.schemas';
import { Avatar } from '@/components/avatar';
import { EmptyState } from '@/components/empty-state';
import { Row } from '@/components/layout';
import { formatCount } from '@/lib/format-number';
import { PLAN_LABELS } from '@/lib/labels';
import { createStyles, radii, spacing } from '@/theme';

const ILLUSTRATION_INITIALS = ['A K', 'R M', 'F R'];

const EMPTY_SEGMENTS = {
  open: {
    icon: 'briefcase-outline',
    title: 'No open jobs',
    message: 'Publish a draft, reopen a closed job or post a new one to get applicants.',
  },
  draft: {
    icon: 'create-outline',
    title: 'No drafts',
    message: 'Jobs that you save without publishing wait here. Only you can see them.',
  },
  closed: {
    icon: 'lock-closed-outline',
    title: 'No closed jobs',
    message: 'When you close a job, it moves here with all of its applicants.',
  },
} as const;

export function EmptySegment({ state }: { state: JobState }): ReactElement {
  return <EmptyState {...EMPTY_SEGMENTS[state]} />;
}

export function FirstJobPrompt({ summary: { plan, openJobQuota } }: { summary: OwnJobPageDto }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const allowance = openJobQuota.limit === null ? 'unlimited open jobs' : formatCount(openJobQuota.limit, 'open job');
  return (
    <EmptyState
      icon="briefcase-outline"
      badgeIcon="add"
      detail={
        <Row>
          {ILLUSTRATION_INITIALS.map((initials) => (
            <View key={initials} style={styles.avatar}>
              <Avatar name={initials} size={36} />
            </View>
          ))}
        </Row>
      }
      title="Post your first job"
      message="Describe the role and the skills you need. We’ll show it to the graduates who fit best."
      action={{ label: 'Post a job', icon: 'add', onPress: () => navigation.navigate('JobEditor') }}
      footnote={`Your ${PLAN_LABELS[plan]} plan includes ${allowance}`}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  avatar: { marginRight: -spacing.lg, borderRadius: radii.pill, borderWidth: 2, borderColor: colors.jobCardRaised },
}));
