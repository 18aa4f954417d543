import type { ReactElement } from 'react';
import { type Control, useFormState, useWatch } from 'react-hook-form';
import { Card } from '@/components/card';
import { IconText } from '@/components/icon-text';
import { AdaptiveRow, Column } from '@/components/layout';
import { SectionHeader } from '@/components/section-header';
import { FormTextField } from '@/components/text-field';
import { getErrorMessage } from '@/lib/error-messages';
import { isRejectedRequest } from '@/lib/errors';
import { formatSalary } from '@/lib/format-salary';
import type { JobFormValues } from './job-form';
import { useSalaryPreviewQuery } from './queries';

interface SalaryProps {
  control: Control<JobFormValues>;
}

const PERIOD_WORDING = {
  month: { title: 'Stipend per month', minExample: '10k', maxExample: '15,000' },
  year: { title: 'Salary per year', minExample: '3.5 LPA', maxExample: '5,00,000' },
};

function SalaryPreview({ control }: SalaryProps): ReactElement | null {
  const [type, salaryMin, salaryMax] = useWatch({ control, name: ['type', 'salaryMin', 'salaryMax'] });
  const { errors } = useFormState({ control, name: ['salaryMin', 'salaryMax'] });
  const { data, error, fetchStatus } = useSalaryPreviewQuery(type, salaryMin, salaryMax);

  if (errors.salaryMin || errors.salaryMax || fetchStatus === 'paused') return null;
  if (isRejectedRequest(error))
    return (
      <IconText icon="help-circle-outline" aria-live="polite">
        {getErrorMessage(error)}
      </IconText>
    );
  if (!data) return null;
  const isDisclosed = data.salaryMin !== null || data.salaryMax !== null;
  return (
    <IconText icon="eye-outline" color={isDisclosed ? 'success' : 'textSecondary'} aria-live="polite">
      Candidates see “{formatSalary({ type, ...data })}”
    </IconText>
  );
}

export function SalaryFields({ control }: SalaryProps): ReactElement {
  const type = useWatch({ control, name: 'type' });
  const { title, minExample, maxExample } = PERIOD_WORDING[type === 'internship' ? 'month' : 'year'];
  // The default keyboard, because amounts take letters: "LPA", "k".
  const inputProps = { control, autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' } as const;
  return (
    <>
      <SectionHeader title={title} trailing="Optional" />
      <Card>
        <AdaptiveRow gap="md" align="flex-start">
          <Column flex>
            <FormTextField name="salaryMin" label="Minimum" placeholder={`e.g. ${minExample}`} {...inputProps} />
          </Column>
          <Column flex>
            <FormTextField name="salaryMax" label="Maximum" placeholder={`e.g. ${maxExample}`} {...inputProps} />
          </Column>
        </AdaptiveRow>
        <SalaryPreview control={control} />
      </Card>
    </>
  );
}
