import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { SizeBand } from '@/api/generated/api.schemas';
import { ChipField } from '@/components/chip-field';
import { FormTextField } from '@/components/text-field';
import { formatSizeBand } from '@/lib/labels';
import { LogoField } from './logo-field';
import type { CompanyEditor } from './use-company-editor';

const SIZE_OPTIONS = Object.values(SizeBand).map((value) => ({ value, label: formatSizeBand(value) }));

export function CompanyFields({ editor }: { editor: CompanyEditor }): ReactElement {
  const { control, setFocus } = editor.form;
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Company name"
        icon="business-outline"
        placeholder="As candidates know it"
        autoCapitalize="words"
        autoCorrect={false}
        textContentType="organizationName"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('website')}
      />
      <Controller
        control={control}
        name="sizeBand"
        render={({ field, fieldState }) => (
          <ChipField
            label="Number of people"
            options={SIZE_OPTIONS}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormTextField
        control={control}
        name="website"
        label="Website"
        optional
        icon="globe-outline"
        placeholder="example.com"
        hint="Your jobs show “Email verified” if it matches your email."
        inputMode="url"
        autoCapitalize="none"
        autoComplete="url"
        autoCorrect={false}
        returnKeyType="done"
      />
      <LogoField editor={editor} />
    </>
  );
}
