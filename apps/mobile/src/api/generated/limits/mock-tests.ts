import zod from 'zod';

export const startTestBody = zod.object({
  track: zod.enum(['java', 'react', 'devops', 'python', 'datascience']),
});

export const saveTestAnswersBodyAnswersItemMin = 0;
export const saveTestAnswersBodyAnswersItemMax = 3;
export const saveTestAnswersBodyAnswersMin = 20;
export const saveTestAnswersBodyAnswersMax = 20;

export const saveTestAnswersBody = zod.object({
  answers: zod
    .array(zod.number().min(saveTestAnswersBodyAnswersItemMin).max(saveTestAnswersBodyAnswersItemMax).nullable())
    .min(saveTestAnswersBodyAnswersMin)
    .max(saveTestAnswersBodyAnswersMax)
    .describe('For each question, the index of the chosen option. Null keeps the saved answer.'),
});

export const submitTestBodyAnswersItemMin = 0;
export const submitTestBodyAnswersItemMax = 3;
export const submitTestBodyAnswersMin = 20;
export const submitTestBodyAnswersMax = 20;

export const submitTestBody = zod.object({
  answers: zod
    .array(zod.number().min(submitTestBodyAnswersItemMin).max(submitTestBodyAnswersItemMax).nullable())
    .min(submitTestBodyAnswersMin)
    .max(submitTestBodyAnswersMax)
    .optional()
    .describe('For each question, the index of the chosen option. Null keeps the saved answer.'),
});
