import zod from 'zod';

export const saveAssessmentAnswersBodyAnswersItemValueMax = 5;
export const saveAssessmentAnswersBodyAnswersMax = 30;

export const saveAssessmentAnswersBody = zod.object({
  answers: zod
    .array(
      zod.object({
        itemId: zod.string(),
        value: zod.number().min(1).max(saveAssessmentAnswersBodyAnswersItemValueMax),
      }),
    )
    .max(saveAssessmentAnswersBodyAnswersMax),
});
