import type { ReactElement } from 'react';
import type { ApplicantMatchDto, ApplicantProfileDto } from '@/api/generated/api.schemas';
import { downloadApplicantResume } from '@/api/generated/applicants';
import { Avatar } from '@/components/avatar';
import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { IconText } from '@/components/icon-text';
import { IconTile } from '@/components/icon-tile';
import { Column, Row } from '@/components/layout';
import { ListCard, ListRow } from '@/components/list-row';
import { ProBadge } from '@/components/pro-badge';
import { ScoreRing } from '@/components/score-ring';
import { PointsBadge, Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { ResumeRow } from '@/features/profile/resume-row';
import { copyText } from '@/lib/copy-text';
import { formatNumber } from '@/lib/format-number';
import { formatGradYear, getMatchLabel, joinDetails } from '@/lib/labels';
import { openLink } from '@/lib/open-link';
import { createStyles, radii, spacing, useIsTextLarge } from '@/theme';

interface ProfileProps {
  candidate: ApplicantProfileDto;
  match: ApplicantMatchDto | null;
}

export function IdentityCard({ candidate, match }: ProfileProps): ReactElement {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const { name, degree, college, gradYear, city, rank, highlighted } = candidate;
  return (
    <Card style={highlighted && styles.highlighted}>
      <Row gap="md" align="flex-start">
        {!isTextLarge && <Avatar name={name} size={48} />}
        {/* A long name takes the whole width, and the badges wrap below it. */}
        <Row flex wrap align="flex-start" justify="space-between">
          <Column gap="xxs" style={styles.identity}>
            <Text variant="heading" role="heading">
              {name}
            </Text>
            <Text variant="caption" color="textSecondary">
              {joinDetails(city, formatGradYear(gradYear))}
            </Text>
          </Column>
          <Row>
            {rank !== null && <PointsBadge icon="trophy" label={`#${formatNumber(rank)}`} />}
            {highlighted && <ProBadge />}
          </Row>
        </Row>
      </Row>
      <IconText icon="school-outline" color="text" iconColor="textSecondary">
        {joinDetails(degree, college)}
      </IconText>
      {match && (
        <Row gap="md" style={styles.match}>
          <ScoreRing value={match.score} label={`${match.score}% match`} showsPercent trackColor="surface" />
          <Column flex gap="xxs">
            <Text variant="label" color="success">
              {getMatchLabel(match.score)}
            </Text>
            <Text variant="caption" color="textSecondary">
              {match.reason}
            </Text>
          </Column>
        </Row>
      )}
    </Card>
  );
}

export function AboutCard({ candidate: { bio, skills }, match }: ProfileProps): ReactElement {
  const { sharedSkills = [], missingSkills = [] } = match ?? {};
  return (
    <Card>
      <Text variant="subheading" role="heading">
        {bio ? 'About and skills' : 'Skills'}
      </Text>
      {bio ? <Text selectable>{bio}</Text> : null}
      <Row wrap>
        {sharedSkills.map((skill) => (
          <Tag key={skill} label={skill} tone="success" icon="checkmark" />
        ))}
        {skills
          .filter((skill) => !sharedSkills.includes(skill))
          .map((skill) => (
            <Tag key={skill} label={skill} />
          ))}
      </Row>
      {missingSkills.length > 0 && (
        <Text variant="caption" color="textSecondary">
          Your job also asks for {missingSkills.join(', ')}
        </Text>
      )}
    </Card>
  );
}

export function ContactCard({
  applicationId,
  candidate: { resume, email },
}: {
  applicationId: string;
  candidate: ApplicantProfileDto;
}): ReactElement {
  return (
    <ListCard>
      {resume && <ResumeRow resume={resume} request={(options) => downloadApplicantResume(applicationId, options)} />}
      {email ? (
        <Row gap="xxs">
          <ListRow
            title="Email"
            subtitle={email}
            leading={<IconTile icon="mail-outline" />}
            trailing={null}
            style={{ flex: 1 }}
            onPress={() => openLink(`mailto:${encodeURIComponent(email).replace('%40', '@')}`)}
          />
          <IconButton
            icon="copy-outline"
            label="Copy email"
            color="primary"
            background="none"
            onPress={() => copyText(email, 'Email copied')}
          />
        </Row>
      ) : null}
    </ListCard>
  );
}

const useStyles = createStyles(({ colors }) => ({
  highlighted: { borderWidth: 2, borderColor: colors.violet },
  identity: { flexShrink: 1 },
  match: { padding: spacing.md, borderRadius: radii.medium, backgroundColor: colors.successSoft },
}));
