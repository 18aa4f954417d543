import zod from 'zod';

export const chooseRoleBodyReferralCodeMin = 0;
export const chooseRoleBodyReferralCodeMax = 20;

export const chooseRoleBody = zod.object({
  role: zod.enum(['candidate', 'recruiter']),
  referralCode: zod.string().min(chooseRoleBodyReferralCodeMin).max(chooseRoleBodyReferralCodeMax).optional(),
});
