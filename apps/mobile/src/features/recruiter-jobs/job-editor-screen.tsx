import { type ReactElement, useRef, useState } from 'react';
import type { JobState, OwnJobDto } from '@/api/generated/api.schemas';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/layout';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { SkeletonForm } from '@/components/skeleton';
import type { SkillsFieldHandle } from '@/features/skills/skills-field';
import { useIsOffline } from '@/lib/use-is-offline';
import type { ScreenProps } from '@/navigation/route-params';
import { useIsTextLarge } from '@/theme';
import { RequiredSkillsFields, RoleFields } from './job-fields';
import { JobMenu } from './job-menu';
import { useEditableJobQuery } from './queries';
import { SalaryFields } from './salary-fields';
import { type SubmitAction, useJobEditor } from './use-job-editor';

interface StateWording {
  subtitle: string;
  saveLabel: string;
  publishLabel?: string;
}

const STATE_WORDING: Record<JobState, StateWording> = {
  draft: { subtitle: 'Draft · Only you can see it', saveLabel: 'Save draft', publishLabel: 'Publish' },
  open: { subtitle: 'Open to applications', saveLabel: 'Save changes' },
  closed: { subtitle: 'Closed', saveLabel: 'Save', publishLabel: 'Save and reopen' },
};

// With large text, these keep the footer on one line, which leaves room for a field above the keyboard.
const SHORT_WORDING: Record<JobState, Partial<StateWording>> = {
  draft: { saveLabel: 'Save' },
  open: {},
  closed: { publishLabel: 'Reopen' },
};

function JobForm({ job }: { job?: OwnJobDto }): ReactElement {
  const { form, pendingAction, isKeptAsDraft, hasRestoredEdits, submit, discardRestoredEdits, leave } =
    useJobEditor(job);
  const isOffline = useIsOffline();
  const isTextLarge = useIsTextLarge();
  const skillsRef = useRef<SkillsFieldHandle>(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const state = job?.state ?? 'draft';
  const { subtitle, saveLabel, publishLabel } = { ...STATE_WORDING[state], ...(isTextLarge && SHORT_WORDING[state]) };

  function getFooterNote(): string | undefined {
    if (isOffline) return 'Kept on this phone. Reconnect to save.';
    if (Object.keys(form.formState.errors).length > 0) return 'Fix the marked fields.';
    return isKeptAsDraft ? 'Saved as a draft. It isn’t published yet.' : undefined;
  }

  function renderButton(action: SubmitAction, label: string, isMain: boolean): ReactElement {
    return (
      <Button
        flex
        requiresNetwork
        label={label}
        variant={isMain ? 'action' : 'secondary'}
        loading={pendingAction === action}
        disabled={pendingAction !== undefined && pendingAction !== action}
        onPress={() => {
          skillsRef.current?.addTypedSkills();
          void submit(action);
        }}
      />
    );
  }

  return (
    <Screen
      hidesBell
      title={job ? 'Edit job' : 'Post a job'}
      subtitle={job && subtitle}
      headerRight={
        job && <IconButton icon="ellipsis-horizontal" label="Job options" onPress={() => setIsMenuOpen(true)} />
      }
      footerNote={getFooterNote()}
      footer={
        <Row align="stretch">
          {renderButton('save', saveLabel, !publishLabel)}
          {publishLabel && renderButton('publish', publishLabel, true)}
        </Row>
      }
    >
      {hasRestoredEdits && (
        <Callout
          icon="save-outline"
          title="We kept what you typed"
          trailing={<Button variant="link" size="small" label="Discard" onPress={discardRestoredEdits} />}
        />
      )}
      <RoleFields control={form.control} setFocus={form.setFocus} />
      <RequiredSkillsFields control={form.control} ref={skillsRef} />
      <SalaryFields control={form.control} />
      <JobMenu job={isMenuOpen ? job : undefined} onClose={() => setIsMenuOpen(false)} onDeleted={() => leave(state)} />
    </Screen>
  );
}

function ExistingJobEditor({ jobId }: { jobId: string }): ReactElement {
  const query = useEditableJobQuery(jobId);
  // Once loaded, the form stays, so that a failed refresh loses nothing that was typed.
  if (query.data) return <JobForm job={query.data} />;
  return (
    <Screen hidesBell title="Edit job" query={query}>
      <QueryView query={query} skeleton={<SkeletonForm />} />
    </Screen>
  );
}

export function JobEditorScreen({ route }: ScreenProps<'JobEditor'>): ReactElement {
  const jobId = route.params?.jobId;
  return jobId ? <ExistingJobEditor key={jobId} jobId={jobId} /> : <JobForm />;
}
