import zod from 'zod';

export const completeLabBodyCompletionMax = 2000;

export const completeLabBody = zod.object({
  completion: zod
    .string()
    .min(1)
    .max(completeLabBodyCompletionMax)
    .describe('Signed by the lab server when every check passes.'),
});
