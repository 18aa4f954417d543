import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { saveProfileBodyBioMax } from '@/api/generated/limits/profiles';
import { Column } from '@/components/layout';
import { ListCard } from '@/components/list-row';
import { FormTextField } from '@/components/text-field';
import { SearchableSwitch } from '../searchable-switch';
import type { ProfileEditor } from './use-profile-editor';

export function BioFields({ editor: { form } }: { editor: ProfileEditor }): ReactElement {
  return (
    <Column gap="lg">
      <FormTextField
        control={form.control}
        name="bio"
        label="Short bio"
        optional
        multiline
        placeholder="What have you built or studied, and what would you like to work on next?"
        hint="It improves your matches too."
        characterLimit={saveProfileBodyBioMax}
      />
      <ListCard>
        <Controller
          control={form.control}
          name="searchable"
          render={({ field }) => <SearchableSwitch checked={field.value} onChange={field.onChange} />}
        />
      </ListCard>
    </Column>
  );
}
