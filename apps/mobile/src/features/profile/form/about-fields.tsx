import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { Callout } from '@/components/callout';
import { ChipField } from '@/components/chip-field';
import { Icon } from '@/components/icon';
import { Column } from '@/components/layout';
import { FormTextField } from '@/components/text-field';
import { CityField } from '@/features/skills/city-field';
import { describeMissingFields } from '../missing-fields';
import { type Autofill, AUTOFILL_FIELDS, type AutofillField, isAutofilled } from './autofill';
import type { ProfileEditor } from './use-profile-editor';

function AutofillNotice({ autofill: { filledValues, resumeSkills } }: { autofill: Autofill }): ReactElement | null {
  const filledFields = AUTOFILL_FIELDS.filter((field) => field in filledValues);
  if (filledFields.length > 0) {
    return (
      <Callout
        icon="sparkles"
        title="Filled in from your résumé"
        message={`Check your ${describeMissingFields(filledFields)}.`}
      />
    );
  }
  if (resumeSkills.length > 0) return null;
  return (
    <Callout
      icon="create-outline"
      tone="neutral"
      title="Your résumé is saved"
      message="We found nothing to fill in from it, so check your details below."
    />
  );
}

export function AboutFields({ editor: { form, profile, autofill } }: { editor: ProfileEditor }): ReactElement {
  const { control, setFocus } = form;
  const values = useWatch({ control, compute: (currentValues) => currentValues });

  function renderAutofillMark(field: AutofillField): ReactElement | null {
    return isAutofilled(field, values, autofill) ? <Icon name="sparkles" size={16} color="primary" /> : null;
  }

  return (
    <Column gap="lg">
      {autofill && <AutofillNotice autofill={autofill} />}
      <FormTextField
        control={control}
        name="name"
        label="Full name"
        icon="person-outline"
        placeholder="As on your certificates"
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('city')}
        trailing={renderAutofillMark('name')}
      />
      <Controller
        control={control}
        name="city"
        render={({ field, fieldState }) => (
          <CityField
            {...field}
            label="City"
            placeholder="Where you live"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('degree')}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormTextField
        control={control}
        name="degree"
        label="Degree"
        icon="ribbon-outline"
        placeholder="B.Tech Computer Science, B.Com, MBA"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('college')}
        trailing={renderAutofillMark('degree')}
      />
      <FormTextField
        control={control}
        name="college"
        label="College"
        icon="school-outline"
        placeholder="College or university"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"

        trailing={renderAutofillMark('college')}
      />
      <Controller
        control={control}
        name="gradYear"
        render={({ field, fieldState }) => (
          <ChipField
            label="Graduation year"
            options={profile.gradYearOptions.map((year) => ({ value: year, label: String(year) }))}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </Column>
  );
}
