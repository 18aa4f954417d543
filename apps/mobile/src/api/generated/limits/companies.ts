import zod from 'zod';

export const saveCompanyBodyNameMax = 100;
export const saveCompanyBodyWebsiteMax = 200;

export const saveCompanyBody = zod.object({
  name: zod.string().min(1).max(saveCompanyBodyNameMax),
  website: zod.string().max(saveCompanyBodyWebsiteMax).nullish(),
  sizeBand: zod.enum(['1-10', '11-50', '51-200', '200+']),
});

export const uploadLogoBody = zod.object({
  file: zod.instanceof(File),
});
