import type {
  ListTestResultsParams,
  SaveTestAnswersDto,
  ServerTimeDto,
  StartTestDto,
  SubmitTestDto,
  TestAttemptDto,
  TestOverviewDto,
  TestResultPageDto,
  TestReviewDto,
} from './api.schemas';

import { sendRequest } from '../http-client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const getTestOverview = (options?: SecondParameter<typeof sendRequest<TestOverviewDto>>) => {
  return sendRequest<TestOverviewDto>({ url: `/tests`, method: 'GET' }, options);
};
export const listTestResults = (
  params: ListTestResultsParams,
  options?: SecondParameter<typeof sendRequest<TestResultPageDto>>,
) => {
  return sendRequest<TestResultPageDto>({ url: `/test-attempts`, method: 'GET', params }, options);
};
export const startTest = (
  startTestDto: StartTestDto,
  options?: SecondParameter<typeof sendRequest<TestAttemptDto>>,
) => {
  return sendRequest<TestAttemptDto>(
    { url: `/test-attempts`, method: 'POST', headers: { 'Content-Type': 'application/json' }, data: startTestDto },
    options,
  );
};
export const getTestAttempt = (id: string, options?: SecondParameter<typeof sendRequest<TestAttemptDto>>) => {
  return sendRequest<TestAttemptDto>({ url: `/test-attempts/${id}`, method: 'GET' }, options);
};
export const saveTestAnswers = (
  id: string,
  saveTestAnswersDto: SaveTestAnswersDto,
  options?: SecondParameter<typeof sendRequest<ServerTimeDto>>,
) => {
  return sendRequest<ServerTimeDto>(
    {
      url: `/test-attempts/${id}/answers`,
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      data: saveTestAnswersDto,
    },
    options,
  );
};
export const submitTest = (
  id: string,
  submitTestDto: SubmitTestDto,
  options?: SecondParameter<typeof sendRequest<TestReviewDto>>,
) => {
  return sendRequest<TestReviewDto>(
    {
      url: `/test-attempts/${id}/submit`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: submitTestDto,
    },
    options,
  );
};
export const getTestReview = (id: string, options?: SecondParameter<typeof sendRequest<TestReviewDto>>) => {
  return sendRequest<TestReviewDto>({ url: `/test-attempts/${id}/review`, method: 'GET' }, options);
};

type AwaitedInput<T> = PromiseLike<T> | T;

type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type GetTestOverviewResult = NonNullable<Awaited<ReturnType<typeof getTestOverview>>>;
export type ListTestResultsResult = NonNullable<Awaited<ReturnType<typeof listTestResults>>>;
export type StartTestResult = NonNullable<Awaited<ReturnType<typeof startTest>>>;
export type GetTestAttemptResult = NonNullable<Awaited<ReturnType<typeof getTestAttempt>>>;
export type SaveTestAnswersResult = NonNullable<Awaited<ReturnType<typeof saveTestAnswers>>>;
export type SubmitTestResult = NonNullable<Awaited<ReturnType<typeof submitTest>>>;
export type GetTestReviewResult = NonNullable<Awaited<ReturnType<typeof getTestReview>>>;
