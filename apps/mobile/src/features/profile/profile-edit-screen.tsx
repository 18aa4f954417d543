import { type ReactElement, useState } from 'react';
import type { ProfileDto } from '@/api/generated/api.schemas';
import { Button } from '@/components/button';
import { getVisibleData, QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { SkeletonForm } from '@/components/skeleton';
import { useCloseAfterSave } from '@/components/use-close-after-save';
import { AboutFields } from './form/about-fields';
import { BioFields } from './form/bio-fields';
import { ResumeCard } from './form/resume-card';
import { SkillsSection } from './form/skills-section';
import { useProfileEditor } from './form/use-profile-editor';
import { useProfileQuery } from './queries';

const TITLE = 'Edit profile';

function ProfileEditForm({ profile }: { profile: ProfileDto }): ReactElement {
  const editor = useProfileEditor(profile);
  // Home's "Add skills" opens this screen, so an empty skills section comes first.
  const [startsWithSkills] = useState(profile.skills.length === 0);
  const { isDirty, errors, isSubmitted } = editor.form.formState;
  useCloseAfterSave({ hasChanges: isDirty, isSaved: editor.isSaved, savedMessage: 'Profile saved' });

  return (
    <Screen
      title={TITLE}
      hidesBell
      gap="lg"
      footerNote={isSubmitted && Object.keys(errors).length > 0 && 'Fix the marked fields, then save again'}
      footer={
        <Button
          label="Save changes"
          requiresNetwork
          loading={editor.isSaving}
          disabled={editor.resumeUpload.pending !== undefined}
          onPress={editor.save}
        />
      }
    >
      {startsWithSkills && <SkillsSection editor={editor} />}
      <ResumeCard resume={profile.resume} upload={editor.resumeUpload} />
      <AboutFields editor={editor} />
      {!startsWithSkills && <SkillsSection editor={editor} />}
      <BioFields editor={editor} />
    </Screen>
  );
}

export function ProfileEditScreen(): ReactElement {
  const query = useProfileQuery();
  const profile = getVisibleData(query);
  if (profile) return <ProfileEditForm profile={profile} />;
  return (
    <Screen title={TITLE} hidesBell>
      <QueryView query={query} skeleton={<SkeletonForm />} />
    </Screen>
  );
}
