import type { AssessmentDto, AssessmentSubmissionDto, SaveAssessmentAnswersDto } from './api.schemas';

import { sendRequest } from '../http-client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const getAssessment = (options?: SecondParameter<typeof sendRequest<AssessmentDto>>) => {
  return sendRequest<AssessmentDto>({ url: `/assessment`, method: 'GET' }, options);
};
export const saveAssessmentAnswers = (
  saveAssessmentAnswersDto: SaveAssessmentAnswersDto,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    {
      url: `/assessment/answers`,
      method: 'PATCH',
      headers: { 'Content-Type': 'application/json' },
      data: saveAssessmentAnswersDto,
    },
    options,
  );
};
export const submitAssessment = (options?: SecondParameter<typeof sendRequest<AssessmentSubmissionDto>>) => {
  return sendRequest<AssessmentSubmissionDto>({ url: `/assessment/submit`, method: 'POST' }, options);
};

type AwaitedInput<T> = PromiseLike<T> | T;

type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type GetAssessmentResult = NonNullable<Awaited<ReturnType<typeof getAssessment>>>;
export type SaveAssessmentAnswersResult = NonNullable<Awaited<ReturnType<typeof saveAssessmentAnswers>>>;
export type SubmitAssessmentResult = NonNullable<Awaited<ReturnType<typeof submitAssessment>>>;
