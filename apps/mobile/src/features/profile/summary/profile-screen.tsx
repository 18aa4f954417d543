import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { downloadOwnResume } from '@/api/generated/profiles';
import { refetchActiveQueries } from '@/api/query-client';
import { Button } from '@/components/button';
import { ListCard } from '@/components/list-row';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { SkeletonPage } from '@/components/skeleton';
import { AccountLinks } from '../account-links';
import { useProfileQuery } from '../queries';
import { ResumeRow } from '../resume-row';
import { AboutCard } from './about-card';
import { CompletionCard } from './completion-card';
import { ProfileHero } from './profile-hero';
import { TestScoresCard, WorkStyleCard } from './score-cards';

export function ProfileScreen(): ReactElement {
  const navigation = useNavigation();
  const query = useProfileQuery();
  const editProfile = (): void => navigation.navigate('ProfileEdit');

  return (
    <Screen
      title="Profile"
      leading="none"
      query={query}
      onRefresh={refetchActiveQueries}
      headerRight={
        <Button
          size="medium"
          icon="create-outline"
          label="Edit"
          accessibilityLabel="Edit profile"
          onPress={editProfile}
        />
      }
    >
      <QueryView query={query} skeleton={<SkeletonPage cardHeight={214} rowCount={2} />} compact>
        {(profile) => (
          <>
            <ProfileHero profile={profile} />
            {!profile.complete && <CompletionCard profile={profile} onEditPress={editProfile} />}
            <AboutCard profile={profile} />
            {profile.resume && (
              <ListCard>
                <ResumeRow resume={profile.resume} request={downloadOwnResume} />
              </ListCard>
            )}
            <TestScoresCard />
            <WorkStyleCard />
          </>
        )}
      </QueryView>
      <AccountLinks />
    </Screen>
  );
}
