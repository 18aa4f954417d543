import type { NameListDto, SkillListDto, SkillTextDto, SuggestCitiesParams, SuggestSkillsParams } from './api.schemas';

import { sendRequest } from '../http-client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const suggestSkills = (
  params: SuggestSkillsParams,
  options?: SecondParameter<typeof sendRequest<NameListDto>>,
) => {
  return sendRequest<NameListDto>({ url: `/skills/suggestions`, method: 'GET', params }, options);
};
export const suggestRelatedSkills = (
  skillListDto: SkillListDto,
  options?: SecondParameter<typeof sendRequest<NameListDto>>,
) => {
  return sendRequest<NameListDto>(
    { url: `/skills/related`, method: 'POST', headers: { 'Content-Type': 'application/json' }, data: skillListDto },
    options,
  );
};
export const extractSkills = (
  skillTextDto: SkillTextDto,
  options?: SecondParameter<typeof sendRequest<NameListDto>>,
) => {
  return sendRequest<NameListDto>(
    { url: `/skills/extraction`, method: 'POST', headers: { 'Content-Type': 'application/json' }, data: skillTextDto },
    options,
  );
};
export const canonicalizeSkills = (
  skillListDto: SkillListDto,
  options?: SecondParameter<typeof sendRequest<NameListDto>>,
) => {
  return sendRequest<NameListDto>(
    {
      url: `/skills/canonicalization`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: skillListDto,
    },
    options,
  );
};
export const suggestCities = (
  params: SuggestCitiesParams,
  options?: SecondParameter<typeof sendRequest<NameListDto>>,
) => {
  return sendRequest<NameListDto>({ url: `/cities/suggestions`, method: 'GET', params }, options);
};

type AwaitedInput<T> = PromiseLike<T> | T;

type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type SuggestSkillsResult = NonNullable<Awaited<ReturnType<typeof suggestSkills>>>;
export type SuggestRelatedSkillsResult = NonNullable<Awaited<ReturnType<typeof suggestRelatedSkills>>>;
export type ExtractSkillsResult = NonNullable<Awaited<ReturnType<typeof extractSkills>>>;
export type CanonicalizeSkillsResult = NonNullable<Awaited<ReturnType<typeof canonicalizeSkills>>>;
export type SuggestCitiesResult = NonNullable<Awaited<ReturnType<typeof suggestCities>>>;
