import { zodResolver } from '@hookform/resolvers/zod';
import { type RefObject, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { ProfileDto, ResumeSuggestionsDto } from '@/api/generated/api.schemas';
import { saveProfile } from '@/api/generated/profiles';
import { queryClient } from '@/api/query-client';
import { useFormMutation } from '@/api/use-form-mutation';
import type { SkillsFieldHandle } from '@/features/skills/skills-field';
import { PROFILE_KEY } from '../queries';
import { type Autofill, AUTOFILL_FIELDS, createAutofill } from './autofill';
import { getProfileValues, PROFILE_SCHEMA, type ProfileValues } from './profile-values';
import { useResumeUpload, type ResumeUpload } from './use-resume-upload';

export interface ProfileEditor {
  profile: ProfileDto;
  form: UseFormReturn<ProfileValues>;
  autofill: Autofill | null;
  resumeUpload: ResumeUpload;
  skillsFieldRef: RefObject<SkillsFieldHandle | null>;
  isSaving: boolean;
  isSaved: boolean;
  /** Validates `fields`, including a skill that is typed but not added yet. */
  validateFields: (fields: (keyof ProfileValues)[]) => Promise<boolean>;
  save: () => Promise<void>;
}

interface ProfileEditorOptions {
  initialValues?: ProfileValues | null;
  initialAutofill?: Autofill | null;
  /** The button keeps its spinner until the returned promise settles. */
  onSaved?: () => Promise<void>;
  /** Called when validation, on the device or the server, has put errors on the form. */
  onInvalid?: () => void;
}

/** The state that Profile Setup and Profile Edit share. */
export function useProfileEditor(
  profile: ProfileDto,
  { initialValues, initialAutofill = null, onSaved, onInvalid }: ProfileEditorOptions = {},
): ProfileEditor {
  const skillsFieldRef = useRef<SkillsFieldHandle>(null);
  const [autofill, setAutofill] = useState(initialAutofill);
  const form = useForm({
    resolver: zodResolver(PROFILE_SCHEMA),
    defaultValues: initialValues ?? getProfileValues(profile),
    mode: 'onChange',
  });
  const resumeUpload = useResumeUpload(applySuggestions);
  const saveMutation = useFormMutation(form, {
    mutationFn: (values: ProfileValues) => saveProfile(values),
    onSuccess(savedProfile) {
      queryClient.setQueryData(PROFILE_KEY, savedProfile);
      return onSaved?.();
    },
    onError: () => onInvalid?.(),
  });

  function applySuggestions(suggestions: ResumeSuggestionsDto): void {
    const nextAutofill = createAutofill(suggestions, {
      values: form.getValues(),
      previousAutofill: autofill,
      gradYearOptions: profile.gradYearOptions,
    });
    setAutofill(nextAutofill);
    for (const field of AUTOFILL_FIELDS) {
      const value = nextAutofill.filledValues[field];
      if (value !== undefined) form.setValue(field, value, { shouldDirty: true, shouldValidate: true });
    }
  }

  function validateFields(fields: (keyof ProfileValues)[]): Promise<boolean> {
    skillsFieldRef.current?.addTypedSkills();
    return form.trigger(fields, { shouldFocus: true });
  }

  function save(): Promise<void> {
    skillsFieldRef.current?.addTypedSkills();
    return form.handleSubmit((values) => saveMutation.mutate(values), onInvalid)();
  }

  return {
    profile,
    form,
    autofill,
    resumeUpload,
    skillsFieldRef,
    isSaving: saveMutation.isPending,
    isSaved: saveMutation.isSuccess,
    validateFields,
    save,
  };
}
