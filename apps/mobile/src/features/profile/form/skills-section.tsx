import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { saveProfileBodySkillsMax } from '@/api/generated/limits/profiles';
import { Card } from '@/components/card';
import { Field } from '@/components/field';
import { IconText } from '@/components/icon-text';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { AddSkillChips } from '@/features/skills/add-skill-chips';
import { mergeSkills } from '@/features/skills/merge-skills';
import { useRelatedSkills } from '@/features/skills/queries';
import { SkillsField } from '@/features/skills/skills-field';
import type { ProfileEditor } from './use-profile-editor';

const MAX_RELATED_SKILL_COUNT = 6;
const COMMON_SKILLS = [
  'Excel',
  'Communication',
  'Python',
  'Java',
  'SQL',
  'Tally',
  'AutoCAD',
  'Digital Marketing',
  'Sales',
];

function SkillSuggestions({
  label,
  names,
  onAdd,
}: {
  label: string;
  names: string[];
  onAdd: (name: string) => void;
}): ReactElement | null {
  if (names.length === 0) return null;
  return (
    <Field label={label}>
      <AddSkillChips names={names} onAdd={onAdd} />
    </Field>
  );
}

export function SkillsSection({ editor: { form, autofill, skillsFieldRef } }: { editor: ProfileEditor }): ReactElement {
  const {
    field: { value: skills, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'skills' });
  const resumeSkills = (autofill?.resumeSkills ?? []).filter((name) => !skills.includes(name));
  const relatedSkills = useRelatedSkills(skills).filter((name) => !resumeSkills.includes(name));
  const isFromResume = autofill?.filledValues.skills?.some((name) => skills.includes(name));
  const addSkill = (name: string): void => onChange(mergeSkills(skills, [name]));

  return (
    <Column gap="lg">
      <Card>
        <Column gap="xxs">
          <Row justify="space-between">
            <IconText
              icon={isFromResume ? 'sparkles' : 'construct-outline'}
              variant="subheading"
              color="text"
              iconColor="primary"
            >
              {isFromResume ? 'We filled these in' : 'Your skills'}
            </IconText>
            <Text variant="caption" color={skills.length > saveProfileBodySkillsMax ? 'danger' : 'textSecondary'}>
              {skills.length} of {saveProfileBodySkillsMax}
            </Text>
          </Row>
          <Text variant="caption" color="textSecondary">
            {isFromResume
              ? 'Found in your résumé. Remove any that don’t fit.'
              : 'Tools, languages and subjects you know.'}
          </Text>
        </Column>
        <SkillsField
          ref={skillsFieldRef}
          label="Skills"
          hidesLabel
          value={skills}
          onChange={onChange}
          maxCount={saveProfileBodySkillsMax}
          error={fieldState.error?.message}
        />
      </Card>
      <SkillSuggestions label="Also in your résumé" names={resumeSkills} onAdd={addSkill} />
      {skills.length === 0 && (
        <SkillSuggestions
          label="Common skills"
          names={COMMON_SKILLS.filter((name) => !resumeSkills.includes(name))}
          onAdd={addSkill}
        />
      )}
      {skills.length < saveProfileBodySkillsMax && (
        <SkillSuggestions
          label="Often listed with these"
          names={relatedSkills.slice(0, MAX_RELATED_SKILL_COUNT)}
          onAdd={addSkill}
        />
      )}
    </Column>
  );
}
