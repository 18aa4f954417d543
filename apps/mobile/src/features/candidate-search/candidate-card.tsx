import { useRecyclingState } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import type { CandidateResultDto } from '@/api/generated/api.schemas';
import { Avatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconText } from '@/components/icon-text';
import { Column, Divider, Row } from '@/components/layout';
import { ProBadge } from '@/components/pro-badge';
import { ScoreRing } from '@/components/score-ring';
import { PointsBadge, Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { formatNumber } from '@/lib/format-number';
import { formatGradYear, joinDetails, TRACK_LABELS } from '@/lib/labels';
import { createStyles, useIsTextLarge } from '@/theme';
import { getContactStatus } from './contact-status';

const COLLAPSED_SKILL_COUNT = 5;

interface CandidateCardProps {
  candidate: CandidateResultDto;
  matchedJobId: string | undefined;
  /** The skills of the search or of the matched job. */
  relevantSkills: string[];
  onInvitePress: () => void;
}

function SkillTags({
  candidate,
  relevantSkills,
}: Pick<CandidateCardProps, 'candidate' | 'relevantSkills'>): ReactElement {
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [candidate.id]);
  const isRelevant = (skill: string): boolean =>
    relevantSkills.some((name) => name.toLowerCase() === skill.toLowerCase());
  const skills = [...candidate.skills.filter(isRelevant), ...candidate.skills.filter((skill) => !isRelevant(skill))];
  const shownSkills = isExpanded ? skills : skills.slice(0, COLLAPSED_SKILL_COUNT);
  const hiddenCount = skills.length - shownSkills.length;
  return (
    <Row wrap gap="xs">
      {shownSkills.map((skill) =>
        isRelevant(skill) ? (
          <Tag key={skill} label={skill} tone="success" icon="checkmark" />
        ) : (
          <Tag key={skill} label={skill} tone="neutral" />
        ),
      )}
      {hiddenCount > 0 && (
        <Tag
          label={`+${hiddenCount}`}
          accessibilityLabel={`Show ${hiddenCount} more skills`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Row>
  );
}

export function CandidateCard({
  candidate,
  matchedJobId,
  relevantSkills,
  onInvitePress,
}: CandidateCardProps): ReactElement {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const { name, degree, gradYear, college, city, rank, highlighted, testScores, match, invitedJobIds } = candidate;
  const wasInvited = !matchedJobId && invitedJobIds.length > 0;
  const contactStatus = matchedJobId && getContactStatus(candidate, matchedJobId);
  return (
    <Card style={highlighted && styles.highlighted}>
      <Row gap="md">
        {!isTextLarge && <Avatar name={name} size={44} />}
        <Column flex gap="xxs">
          <Row>
            <Text variant="subheading" numberOfLines={2}>
              {name}
            </Text>
            {highlighted && <ProBadge />}
          </Row>
          <Text variant="caption" color="textSecondary">
            {joinDetails(city, formatGradYear(gradYear))}
          </Text>
        </Column>
        {match && <ScoreRing showsPercent value={match.score} label={`${match.score}% match`} />}
      </Row>
      <Column gap="xs">
        <IconText icon="school-outline" color="text" iconColor="textSecondary">
          {joinDetails(degree, college)}
        </IconText>
        {testScores.length > 0 && (
          <IconText icon="timer-outline" color="text" iconColor="textSecondary">
            Best tests:{' '}
            {joinDetails(...testScores.map(({ track, bestScore }) => `${TRACK_LABELS[track]} ${bestScore}`))}
          </IconText>
        )}
        {match && (
          <IconText icon="sparkles" color="success">
            {match.reason}
          </IconText>
        )}
      </Column>
      {candidate.skills.length > 0 && <SkillTags candidate={candidate} relevantSkills={relevantSkills} />}
      <Divider />
      <Row wrap justify="space-between" style={styles.footer}>
        {rank === null ? (
          <Text variant="caption" color="textSecondary">
            Not ranked yet
          </Text>
        ) : (
          <PointsBadge quiet icon="trophy" label={`Rank #${formatNumber(rank)}`} />
        )}
        {contactStatus ? (
          <IconText icon="checkmark-circle" variant="label" color="success">
            {contactStatus}
          </IconText>
        ) : (
          <Button
            requiresNetwork
            variant="secondary"
            size="small"
            icon={wasInvited ? 'checkmark' : 'paper-plane-outline'}
            label={wasInvited ? 'Invited' : 'Invite to apply'}
            accessibilityLabel={wasInvited ? `Invited. Invite ${name} to another job` : `Invite ${name} to apply`}
            onPress={onInvitePress}
          />
        )}
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  highlighted: { borderWidth: 2, borderColor: colors.violet },
  footer: { minHeight: 36, alignContent: 'center' },
}));
