import type { ComponentType, ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Callout } from '@/components/callout';
import { AboutFields } from '../form/about-fields';
import { BioFields } from '../form/bio-fields';
import { isBlank, type ProfileValues } from '../form/profile-values';
import { ResumeCard } from '../form/resume-card';
import { SkillsSection } from '../form/skills-section';
import type { ProfileEditor } from '../form/use-profile-editor';
import { describeMissingFields } from '../missing-fields';

interface StepProps {
  editor: ProfileEditor;
}

interface SetupStep {
  name: string;
  title: string;
  message: string;
  fields: (keyof ProfileValues)[];
  Content: ComponentType<StepProps>;
}

function AboutStep({ editor }: StepProps): ReactElement {
  return (
    <>
      <ResumeCard resume={editor.profile.resume} upload={editor.resumeUpload} />
      <AboutFields editor={editor} />
    </>
  );
}

function SkillsStep({ editor }: StepProps): ReactElement {
  return (
    <>
      <ResumeCard resume={editor.profile.resume} upload={editor.resumeUpload} />
      <SkillsSection editor={editor} />
    </>
  );
}

function BioStep({ editor }: StepProps): ReactElement {
  const { form, profile } = editor;
  const values = useWatch({ control: form.control, compute: (currentValues) => currentValues });
  const missingFields = profile.missingFields.filter((field) =>
    field === 'resume' ? !profile.resume : isBlank(values[field]),
  );
  return (
    <>
      <BioFields editor={editor} />
      {missingFields.length > 0 && (
        <Callout
          icon="information-circle-outline"
          title="You can look around first"
          message={`Add your ${describeMissingFields(missingFields)} before you apply.`}
        />
      )}
    </>
  );
}

export const SETUP_STEPS: SetupStep[] = [
  {
    name: 'About you',
    title: 'Start with you',
    message: 'Upload your résumé and we’ll fill in what we can.',
    fields: ['name', 'city', 'degree', 'college', 'gradYear'],
    Content: AboutStep,
  },
  {
    name: 'Skills',
    title: 'Show what you know',
    message: 'Your skills decide which jobs you see first.',
    fields: ['skills'],
    Content: SkillsStep,
  },
  {
    name: 'Short bio',
    title: 'Say hello',
    message: 'A few lines help recruiters remember you.',
    fields: ['bio', 'searchable'],
    Content: BioStep,
  },
];
