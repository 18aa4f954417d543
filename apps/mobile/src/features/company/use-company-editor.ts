import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { type CompanyDto, SizeBand } from '@/api/generated/api.schemas';
import { deleteLogo, saveCompany, uploadLogo } from '@/api/generated/companies';
import { saveCompanyBodyNameMax, saveCompanyBodyWebsiteMax } from '@/api/generated/limits/companies';
import { trackUploadProgress } from '@/api/http-client';
import { queryClient } from '@/api/query-client';
import { useFormMutation } from '@/api/use-form-mutation';
import { createTextSchema } from '@/lib/text-schema';
import { OWN_COMPANY_KEY } from './queries';

const COMPANY_SCHEMA = z.object({
  name: createTextSchema(saveCompanyBodyNameMax).min(1, 'Enter your company’s name.'),
  website: createTextSchema(saveCompanyBodyWebsiteMax),
  sizeBand: z.nativeEnum(SizeBand, { message: 'Choose a size.' }),
  /** Has a `part` until it is uploaded. */
  logo: z.object({ uri: z.string(), part: z.custom<Blob>().optional() }).nullable(),
});

type CompanyValues = z.infer<typeof COMPANY_SCHEMA>;

export interface CompanyEditor {
  form: UseFormReturn<CompanyValues>;
  isSaving: boolean;
  isSaved: boolean;
  /** From 0 to 1, while a new logo is being sent. */
  logoSentFraction?: number;
  /** Points to the logo's error, which a small screen shows only after scrolling. */
  footerNote?: string;
  save: () => Promise<void>;
}

/** The state that Company Setup and Company Edit share. A logo needs a company, so it is sent second. */
export function useCompanyEditor(company: CompanyDto | undefined, onSaved?: () => Promise<void>): CompanyEditor {
  const [sentFraction, setSentFraction] = useState(0);
  const form = useForm({
    resolver: zodResolver(COMPANY_SCHEMA),
    defaultValues: {
      name: company?.name ?? '',
      website: company?.website ?? '',
      sizeBand: company?.sizeBand,
      logo: company?.logoUrl ? { uri: company.logoUrl } : null,
    },
  });
  const saveMutation = useFormMutation(form, {
    async mutationFn({ logo, ...fields }: CompanyValues) {
      setSentFraction(0);
      const savedCompany = await saveCompany(fields);
      queryClient.setQueryData(OWN_COMPANY_KEY, savedCompany);
      if (logo?.part) return uploadLogo({ file: logo.part }, trackUploadProgress(setSentFraction));
      return logo === null && company?.logoUrl ? deleteLogo() : savedCompany;
    },
    defaultErrorField: 'logo',
    onSuccess(savedCompany) {
      queryClient.setQueryData(OWN_COMPANY_KEY, savedCompany);
      return onSaved?.();
    },
  });

  return {
    form,
    isSaving: saveMutation.isPending,
    isSaved: saveMutation.isSuccess,
    logoSentFraction: saveMutation.isPending && saveMutation.variables.logo?.part ? sentFraction : undefined,
    footerNote: form.formState.errors.logo && 'Change or remove the logo to continue.',
    save: form.handleSubmit((values) => saveMutation.mutate(values)),
  };
}
