import type { ReactElement } from 'react';
import { useCurrentUser } from '@/api/current-user';
import type { ProfileDto } from '@/api/generated/api.schemas';
import { Avatar } from '@/components/avatar';
import { IconTile } from '@/components/icon-tile';
import { ListCard, ListRow } from '@/components/list-row';
import { SectionHeader } from '@/components/section-header';
import { formatFileSize } from '@/lib/format-number';
import { joinDetails } from '@/lib/labels';

/** What the recruiter receives with an application. */
export function SharedProfile({
  profile,
  onEditPress,
}: {
  profile: ProfileDto;
  onEditPress: () => void;
}): ReactElement {
  const { email } = useCurrentUser();
  const { name, degree, city, resume } = profile;
  return (
    <>
      <SectionHeader title="What they receive" action={{ label: 'Edit', onPress: onEditPress }} />
      <ListCard>
        <ListRow title={name} subtitle={joinDetails(degree, city)} leading={<Avatar name={name} />} />
        {resume && (
          <ListRow
            title="Résumé"
            subtitle={joinDetails(resume.fileName, formatFileSize(resume.sizeBytes))}
            leading={<IconTile icon="document-text-outline" />}
          />
        )}
        <ListRow title="Email" subtitle={email} leading={<IconTile icon="mail-outline" />} />
        <ListRow
          title="Your scores"
          subtitle="Rank, mock tests and work style"
          leading={<IconTile icon="stats-chart-outline" />}
        />
      </ListCard>
    </>
  );
}
