import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import type { JobDetailDto } from '@/api/generated/api.schemas';
import { applyToJob } from '@/api/generated/applications';
import { applyToJobBodyCoverNoteMax as MAX_NOTE_LENGTH } from '@/api/generated/limits/applications';
import { useFormMutation } from '@/api/use-form-mutation';
import { createUserStore } from '@/api/user-storage';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { Card } from '@/components/card';
import { QueryView, type QueryState } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { SkeletonRows } from '@/components/skeleton';
import { FormTextField } from '@/components/text-field';
import { getApplyNote } from '@/features/discovery/job-detail/apply-footer';
import { JobHeading } from '@/features/discovery/job-heading';
import { useRequestPushPermissionOnce } from '@/features/notifications/push-permission';
import { describeMissingFields } from '@/features/profile/missing-fields';
import { useProfileQuery } from '@/features/profile/queries';
import { playHaptic } from '@/lib/haptics';
import { createTextSchema } from '@/lib/text-schema';
import { useIsOffline } from '@/lib/use-is-offline';
import { openPlans } from '@/navigation/navigation-ref';
import { SharedProfile } from './shared-profile';

const APPLY_SCHEMA = z.object({
  coverNote: createTextSchema(MAX_NOTE_LENGTH),
});

/** Unsent cover notes by job id. */
const useCoverNoteDraftStore = createUserStore<Record<string, string | undefined>>('cover-note-drafts', {});

interface ApplyFormProps {
  job: JobDetailDto;
  jobQuery: QueryState;
  onSent: (applicationId: string) => void;
}

export function ApplyForm({ job, jobQuery, onSent }: ApplyFormProps): ReactElement {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const profileQuery = useProfileQuery();
  const missingFields = profileQuery.data?.missingFields ?? [];
  const form = useForm({
    resolver: zodResolver(APPLY_SCHEMA),
    defaultValues: { coverNote: useCoverNoteDraftStore.getState()[job.id] ?? '' },
  });
  const editProfile = (): void => navigation.navigate('ProfileEdit');

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => useCoverNoteDraftStore.setState({ [job.id]: values.coverNote }),
      }),
    [form, job.id],
  );

  const requestPushPermission = useRequestPushPermissionOnce();
  const apply = useFormMutation(form, {
    mutationFn: (values: z.infer<typeof APPLY_SCHEMA>) => applyToJob(job.id, values),
    onSuccess(application) {
      useCoverNoteDraftStore.setState({ [job.id]: undefined });
      playHaptic('success');
      onSent(application.id);
      requestPushPermission();
    },
  });

  function renderAction(): ReactElement {
    if (missingFields.length > 0) return <Button label="Finish my profile" onPress={editProfile} />;
    if (job.applicationQuota?.remaining === 0)
      return <Button label="Upgrade to apply" onPress={() => openPlans('applications')} />;
    return (
      <Button
        label="Send application"
        icon="paper-plane-outline"
        requiresNetwork
        loading={apply.isPending}
        onPress={form.handleSubmit((values) => apply.mutate(values))}
      />
    );
  }

  return (
    <Screen title="Apply" query={jobQuery} hidesBell footerNote={getApplyNote(job, isOffline)} footer={renderAction()}>
      <Card background="jobCard">
        <JobHeading job={job} variant="heading" />
      </Card>
      {missingFields.length > 0 && (
        <Callout
          icon="person-circle-outline"
          title="Finish your profile to apply"
          message={`Add your ${describeMissingFields(missingFields)}.`}
          onPress={editProfile}
        />
      )}
      <Card>
        <FormTextField
          control={form.control}
          name="coverNote"
          label="Cover note"
          optional
          multiline
          placeholder="Why this role? Name a project that shows you can do it."
          hint="Your draft is kept on this phone."
          characterLimit={MAX_NOTE_LENGTH}
        />
      </Card>
      {missingFields.length === 0 && (
        <QueryView query={profileQuery} compact skeleton={<SkeletonRows count={4} />}>
          {(profile) => <SharedProfile profile={profile} onEditPress={editProfile} />}
        </QueryView>
      )}
    </Screen>
  );
}
