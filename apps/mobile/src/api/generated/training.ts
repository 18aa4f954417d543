import type {
  CompleteLabDto,
  LabCompletionDto,
  LabSessionDto,
  TrainingPathDto,
  TrainingPathPageDto,
} from './api.schemas';

import { sendRequest } from '../http-client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const listTrainingPaths = (options?: SecondParameter<typeof sendRequest<TrainingPathPageDto>>) => {
  return sendRequest<TrainingPathPageDto>({ url: `/training-paths`, method: 'GET' }, options);
};
export const getTrainingPath = (id: string, options?: SecondParameter<typeof sendRequest<TrainingPathDto>>) => {
  return sendRequest<TrainingPathDto>({ url: `/training-paths/${id}`, method: 'GET' }, options);
};
export const enrollInPath = (id: string, options?: SecondParameter<typeof sendRequest<TrainingPathDto>>) => {
  return sendRequest<TrainingPathDto>({ url: `/training-paths/${id}/enrollment`, method: 'PUT' }, options);
};
export const dropPath = (id: string, options?: SecondParameter<typeof sendRequest<TrainingPathDto>>) => {
  return sendRequest<TrainingPathDto>({ url: `/training-paths/${id}/enrollment`, method: 'DELETE' }, options);
};
export const createLabSession = (
  id: string,
  week: number,
  options?: SecondParameter<typeof sendRequest<LabSessionDto>>,
) => {
  return sendRequest<LabSessionDto>(
    { url: `/training-paths/${id}/modules/${week}/lab-session`, method: 'POST' },
    options,
  );
};
export const completeLab = (
  id: string,
  week: number,
  completeLabDto: CompleteLabDto,
  options?: SecondParameter<typeof sendRequest<LabCompletionDto>>,
) => {
  return sendRequest<LabCompletionDto>(
    {
      url: `/training-paths/${id}/modules/${week}/completion`,
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      data: completeLabDto,
    },
    options,
  );
};

type AwaitedInput<T> = PromiseLike<T> | T;

type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type ListTrainingPathsResult = NonNullable<Awaited<ReturnType<typeof listTrainingPaths>>>;
export type GetTrainingPathResult = NonNullable<Awaited<ReturnType<typeof getTrainingPath>>>;
export type EnrollInPathResult = NonNullable<Awaited<ReturnType<typeof enrollInPath>>>;
export type DropPathResult = NonNullable<Awaited<ReturnType<typeof dropPath>>>;
export type CreateLabSessionResult = NonNullable<Awaited<ReturnType<typeof createLabSession>>>;
export type CompleteLabResult = NonNullable<Awaited<ReturnType<typeof completeLab>>>;
