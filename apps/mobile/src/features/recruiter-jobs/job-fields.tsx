import type { ReactElement, Ref } from 'react';
import { type Control, useController, type UseFormSetFocus, useWatch } from 'react-hook-form';
import { JobType } from '@/api/generated/api.schemas';
import { createJobBodyDescriptionMax, createJobBodySkillsMax } from '@/api/generated/limits/jobs';
import { Card } from '@/components/card';
import { Field } from '@/components/field';
import { IconText } from '@/components/icon-text';
import { Column } from '@/components/layout';
import { SectionHeader } from '@/components/section-header';
import { SegmentedControl } from '@/components/segmented-control';
import { SwitchRow } from '@/components/selection';
import { FormTextField } from '@/components/text-field';
import { AddSkillChips } from '@/features/skills/add-skill-chips';
import { CityField } from '@/features/skills/city-field';
import { SkillsField, type SkillsFieldHandle } from '@/features/skills/skills-field';
import { JOB_TYPE_LABELS } from '@/lib/labels';
import type { JobFormValues } from './job-form';
import { useMentionedSkills } from './queries';

interface FieldsProps {
  control: Control<JobFormValues>;
}

const TYPE_OPTIONS = Object.values(JobType).map((value) => ({ value, label: JOB_TYPE_LABELS[value] }));
const MAX_SUGGESTION_COUNT = 8;

function LocationFields({ control }: FieldsProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'location' });
  const { field: remote } = useController({ control, name: 'remote', rules: { deps: 'location' } });
  return (
    <Column gap="xs">
      <CityField
        ref={ref}
        label="Location"
        optional={remote.value}
        placeholder="One or more cities"
        value={value}
        onChange={onChange}
        error={fieldState.error?.message}
      />
      <SwitchRow
        title="Remote"
        subtitle="Can be done from anywhere in India"
        checked={remote.value}
        onChange={remote.onChange}
      />
    </Column>
  );
}

export function RoleFields({
  control,
  setFocus,
}: FieldsProps & { setFocus: UseFormSetFocus<JobFormValues> }): ReactElement {
  const { field: type } = useController({ control, name: 'type' });
  return (
    <Card gap="lg">
      <FormTextField
        control={control}
        name="title"
        label="Job title"
        placeholder="e.g. Junior Backend Engineer"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('location')}
      />
      <Field label="Job type">
        <SegmentedControl options={TYPE_OPTIONS} value={type.value} onChange={type.onChange} />
      </Field>
      <LocationFields control={control} />
      <FormTextField
        multiline
        control={control}
        name="description"
        label="Description"
        placeholder="What will they do, who will they learn from, and who can apply?"
        hint="Never ask candidates to pay."
        characterLimit={createJobBodyDescriptionMax}
      />
    </Card>
  );
}

export function RequiredSkillsFields({ control, ref }: FieldsProps & { ref: Ref<SkillsFieldHandle> }): ReactElement {
  const {
    field: { ref: inputRef, value: skills, onChange },
    fieldState,
  } = useController({ control, name: 'skills' });
  const jobText = useWatch({ control, name: ['title', 'description'] }).join('\n');
  const suggestions = useMentionedSkills(jobText)
    .filter((name) => !skills.includes(name))
    .slice(0, MAX_SUGGESTION_COUNT);
  return (
    <>
      <SectionHeader title="Required skills" trailing={`${skills.length} of ${createJobBodySkillsMax}`} />
      <Card>
        <SkillsField
          ref={ref}
          inputRef={inputRef}
          hidesLabel
          label="Required skills"
          hint="Matches depend most on these, so list what the work really needs."
          value={skills}
          onChange={onChange}
          maxCount={createJobBodySkillsMax}
          error={fieldState.error?.message}
        />
        {suggestions.length > 0 && skills.length < createJobBodySkillsMax && (
          <Column gap="sm">
            <IconText icon="sparkles" variant="label" color="text" iconColor="primary">
              Found in your description
            </IconText>
            <AddSkillChips names={suggestions} background="background" onAdd={(name) => onChange([...skills, name])} />
          </Column>
        )}
      </Card>
    </>
  );
}
