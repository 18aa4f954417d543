import type { ReactElement } from 'react';
import type { ApplicantMatchDto, ApplicantProfileDto } from '@/api/generated/api.schemas';
import { downloadApplicantResume } from '@/api/generated/applicants';
import { Avatar } from '@/components/avatar';
import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { IconText } from '@/components/icon-text';
import { IconTile } from '@/components/icon-tile';
import { AdaptiveRow, Column, Row } from '@/components/layout';
import { ListCard, ListRow } from '@/components/list-row';
import { ProBadge } from '@/components/pro-badge';
import { ScoreRing } from '@/components/score-ring';
import { PointsBadge, Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { ResumeRow } from '@/features/profile/resume-row';
import { copyText } from '@/lib/copy-text';
import { openLink } from '@/lib/open-link';
import { formatNumber } from '@/lib/format-number';
import { getMatchLabel, joinDetails } from '@/lib/labels';
import { createStyles, radii, spacing } from '@/theme';

interface ProfileProps {
  candidate: ApplicantProfileDto;
  match: ApplicantMatchDto | null;
}

export function IdentityCard({ candidate, match }: ProfileProps): ReactElement {
  const styles = useStyles();
  const { name, degree, gradYear, city, rank, highlighted } = candidate;
  return (
    <Card style={highlighted && styles.highlighted}>
      <AdaptiveRow gap="md" align="flex-start">
        <Row flex gap="md" align="flex-start">
          <Avatar name={name} size={48} />
          <Column flex gap="xxs">
            <Text variant="heading" role="heading">
              {name}
            </Text>
            <Text variant="caption" color="textSecondary">
              {joinDetails(`${degree} ${gradYear ?? ''}`.trim(), city)}
            </Text>
            {highlighted && (
              <Row>
                <ProBadge />
              </Row>
            )}
          </Column>
        </Row>
        {rank !== null && <PointsBadge icon="trophy" label={`#${formatNumber(rank)}`} />}
      </AdaptiveRow>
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

export function AboutCard({ candidate: { college, bio, skills }, match }: ProfileProps): ReactElement {
  const { sharedSkills = [], missingSkills = [] } = match ?? {};
  return (
    <Card>
      <Text variant="subheading" role="heading">
        About
      </Text>
      {college ? (
        <IconText icon="school-outline" variant="body" color="text" iconColor="textSecondary">
          {college}
        </IconText>
      ) : null}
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
          Not listed: {missingSkills.join(', ')}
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
  match: { padding: spacing.md, borderRadius: radii.medium, backgroundColor: colors.successSoft },
}));
