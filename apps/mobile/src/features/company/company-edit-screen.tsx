import type { ReactElement } from 'react';
import type { CompanyDto } from '@/api/generated/api.schemas';
import { Button } from '@/components/button';
import { getVisibleData, QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { SkeletonForm } from '@/components/skeleton';
import { useCloseAfterSave } from '@/components/use-close-after-save';
import { CompanyFields } from './company-fields';
import { useOwnCompanyQuery } from './queries';
import { useCompanyEditor } from './use-company-editor';

const TITLE = 'Edit company';

function CompanyEditForm({ company }: { company: CompanyDto }): ReactElement {
  const editor = useCompanyEditor(company);
  useCloseAfterSave({
    hasChanges: editor.form.formState.isDirty,
    isSaved: editor.isSaved,
    savedMessage: 'Company saved',
  });

  return (
    <Screen
      title={TITLE}
      hidesBell
      gap="lg"
      footerNote={editor.footerNote}
      footer={<Button label="Save changes" requiresNetwork loading={editor.isSaving} onPress={editor.save} />}
    >
      <CompanyFields editor={editor} />
    </Screen>
  );
}

export function CompanyEditScreen(): ReactElement {
  const query = useOwnCompanyQuery();
  const company = getVisibleData(query);
  if (company) return <CompanyEditForm company={company} />;
  return (
    <Screen title={TITLE} hidesBell>
      <QueryView query={query} skeleton={<SkeletonForm />} />
    </Screen>
  );
}
