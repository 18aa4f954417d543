import zod from 'zod';

export const reportJobBodyDetailsMin = 0;
export const reportJobBodyDetailsMax = 500;

export const reportJobBody = zod.object({
  reason: zod.enum(['asks_for_money', 'fake_company', 'misleading', 'offensive', 'other']),
  details: zod
    .string()
    .min(reportJobBodyDetailsMin)
    .max(reportJobBodyDetailsMax)
    .optional()
    .describe('Required when the reason is \"other\".'),
});
