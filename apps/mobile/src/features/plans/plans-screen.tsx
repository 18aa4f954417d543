import { useState, type ReactElement } from 'react';
import { useAdapters } from '@/adapters/adapters';
import { useCurrentUser } from '@/api/current-user';
import type { EntitlementDto, Plan, Role } from '@/api/generated/api.schemas';
import { Button } from '@/components/button';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { PageIntro } from '@/components/section-header';
import { Text } from '@/components/text';
import { playHaptic } from '@/lib/haptics';
import { PLAN_LABELS } from '@/lib/labels';
import { showToast } from '@/lib/toast';
import type { ScreenProps } from '@/navigation/route-params';
import { useIsTextLarge } from '@/theme';
import { ActivationCodeSheet } from './activation-code-sheet';
import { PlanComparison } from './plan-comparison';
import { PlanNotice } from './plan-notice';
import { getUpgrades } from './plan-offers';
import { PlanPicker } from './plan-picker';
import { PlanUsage } from './plan-usage';
import { PlansSkeleton } from './plans-skeleton';
import { usePlanOverviewQuery, usePurchasePlan, useRestorePurchases } from './queries';

const INTRODUCTIONS: Record<Role, { title: string; message: string }> = {
  candidate: { title: 'Climb faster', message: 'Apply without limits and open every lab.' },
  recruiter: { title: 'Hire faster', message: 'Open more jobs and search for graduates.' },
};

export function PlansScreen({ route, navigation }: ScreenProps<'Plans'>): ReactElement {
  const user = useCurrentUser();
  const { purchaseTerms } = useAdapters().billing;
  const isTextLarge = useIsTextLarge();
  const query = usePlanOverviewQuery();
  const [chosenPlan, setChosenPlan] = useState<Plan>();

  const role = user.role ?? 'candidate';
  const offers = query.data?.offers ?? [];
  const currentPlan = query.data?.entitlement.plan ?? user.plan;
  // A link can name any limit, so it counts only if the current plan has it.
  const currentLimits = offers.find(({ plan }) => plan === currentPlan)?.limits;
  const limitName = currentLimits?.find(({ name, value }) => name === route.params?.limit && value !== null)?.name;
  const upgrades = getUpgrades(offers, currentPlan, limitName);
  const selectedPlan = chosenPlan ?? upgrades.at(0)?.plan ?? currentPlan;

  function handleEntitlement({ plan }: EntitlementDto): void {
    if (plan === 'free') return showToast('We found no purchase to restore.', { type: 'info' });
    playHaptic('success');
    showToast(`${PLAN_LABELS[plan]} is active`);
    setChosenPlan(plan);
    const unblocksAction = limitName && upgrades.some((upgrade) => upgrade.plan === plan);
    if (unblocksAction && navigation.isFocused()) navigation.goBack();
  }
  const purchase = usePurchasePlan(handleEntitlement);
  const restore = useRestorePurchases(handleEntitlement);

  // With large text, this and the terms follow the prices, because the footer would fill a third of the screen.
  const restoreButton = (
    <Button
      variant="link"
      size="small"
      label="Restore purchases"
      loading={restore.isPending}
      requiresNetwork
      onPress={() => restore.mutate()}
    />
  );

  return (
    <Screen
      title="Plans"
      leading="close"
      hidesBell
      query={query}
      footerNote={!isTextLarge && purchaseTerms}
      footer={
        query.data && (
          <>
            <Button
              label={`${selectedPlan === currentPlan ? 'Extend' : 'Get'} ${PLAN_LABELS[selectedPlan]}`}
              loading={purchase.isPending}
              requiresNetwork
              onPress={() => purchase.mutate(selectedPlan)}
            />
            {!isTextLarge && restoreButton}
          </>
        )
      }
    >
      <QueryView query={query} skeleton={<PlansSkeleton />}>
        {(overview) => (
          <>
            {!limitName && currentPlan === 'free' && <PageIntro {...INTRODUCTIONS[role]} />}
            <PlanNotice overview={overview} limitName={limitName} />
            <PlanPicker
              offers={offers}
              currentPlan={currentPlan}
              selectedPlan={selectedPlan}
              onSelect={setChosenPlan}
            />
            {isTextLarge && (
              <>
                <Text variant="caption" color="textSecondary" align="center">
                  {purchaseTerms}
                </Text>
                {restoreButton}
              </>
            )}
            <PlanComparison offers={offers} role={role} selectedPlan={selectedPlan} />
            <PlanUsage usage={overview.usage} />
          </>
        )}
      </QueryView>
      <ActivationCodeSheet />
    </Screen>
  );
}
