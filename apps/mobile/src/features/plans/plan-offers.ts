import type { Plan, PlanLimitName, PlanOfferDto } from '@/api/generated/api.schemas';

/** Returns `Infinity` for no limit. */
export function getLimit(offer: PlanOfferDto, limitName: PlanLimitName): number {
  return offer.limits.find(({ name }) => name === limitName)?.value ?? Infinity;
}

export function getOffer(offers: PlanOfferDto[], plan: Plan): PlanOfferDto {
  return offers.find((offer) => offer.plan === plan) ?? offers[0];
}

/** Returns the offers above `plan`, lowest first. With `limitName`, only those that raise that limit. */
export function getUpgrades(offers: PlanOfferDto[], plan: Plan, limitName?: PlanLimitName): PlanOfferDto[] {
  const currentOffer = getOffer(offers, plan);
  return offers
    .slice(offers.indexOf(currentOffer) + 1)
    .filter((offer) => !limitName || getLimit(offer, limitName) > getLimit(currentOffer, limitName));
}
