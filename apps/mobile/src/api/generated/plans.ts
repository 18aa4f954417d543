import type { EntitlementDto, PlanCatalogDto, VerifyReceiptDto } from './api.schemas';

import { sendRequest } from '../http-client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const getPlanCatalog = (options?: SecondParameter<typeof sendRequest<PlanCatalogDto>>) => {
  return sendRequest<PlanCatalogDto>({ url: `/plans`, method: 'GET' }, options);
};
export const getEntitlement = (options?: SecondParameter<typeof sendRequest<EntitlementDto>>) => {
  return sendRequest<EntitlementDto>({ url: `/me/entitlement`, method: 'GET' }, options);
};
export const verifyReceipt = (
  verifyReceiptDto: VerifyReceiptDto,
  options?: SecondParameter<typeof sendRequest<EntitlementDto>>,
) => {
  return sendRequest<EntitlementDto>(
    {
      url: `/entitlements/verify`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: verifyReceiptDto,
    },
    options,
  );
};

type AwaitedInput<T> = PromiseLike<T> | T;

type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type GetPlanCatalogResult = NonNullable<Awaited<ReturnType<typeof getPlanCatalog>>>;
export type GetEntitlementResult = NonNullable<Awaited<ReturnType<typeof getEntitlement>>>;
export type VerifyReceiptResult = NonNullable<Awaited<ReturnType<typeof verifyReceipt>>>;
