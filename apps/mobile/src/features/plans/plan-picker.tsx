import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Plan, PlanOfferDto } from '@/api/generated/api.schemas';
import { Card, HeroCard } from '@/components/card';
import { Icon } from '@/components/icon';
import { AdaptiveRow, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { formatRupees } from '@/lib/format-number';
import { PLAN_LABELS } from '@/lib/labels';
import { spacing } from '@/theme';

interface PlanTileProps {
  offer: PlanOfferDto;
  isCurrent: boolean;
  isSelected: boolean;
  /** Absent for a plan that cannot be bought. */
  onSelect?: () => void;
}

function PlanTile({ offer: { plan, monthlyPrice }, isCurrent, isSelected, onSelect }: PlanTileProps): ReactElement {
  const Surface = isSelected ? HeroCard : Card;
  const price = formatRupees(monthlyPrice);
  const pricePeriod = monthlyPrice > 0 ? 'a month' : 'always';
  const caption = isCurrent ? 'Current plan' : pricePeriod;
  const tile = (
    <Surface gap="xxs" style={styles.tile}>
      <Row gap="xxs" justify="space-between" style={styles.titleRow}>
        <Text variant="label" color={isSelected ? 'onHero' : 'text'} numberOfLines={1} adjustsFontSizeToFit>
          {PLAN_LABELS[plan]}
        </Text>
        {onSelect && (
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={20}
            color={isSelected ? 'brandMint' : 'outline'}
          />
        )}
      </Row>
      <Text variant="title" color={isSelected ? 'onHero' : 'text'} numberOfLines={1} adjustsFontSizeToFit>
        {price}
      </Text>
      <Text variant="caption" color={isSelected ? 'onHeroSecondary' : 'textSecondary'}>
        {caption}
      </Text>
    </Surface>
  );

  if (!onSelect) return <View style={styles.slot}>{tile}</View>;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${PLAN_LABELS[plan]}, ${price}, ${caption}`}
      haptic="selection"
      onPress={onSelect}
      style={styles.slot}
    >
      {tile}
    </Touchable>
  );
}

interface PlanPickerProps {
  offers: PlanOfferDto[];
  currentPlan: Plan;
  selectedPlan: Plan;
  onSelect: (plan: Plan) => void;
}

export function PlanPicker({ offers, currentPlan, selectedPlan, onSelect }: PlanPickerProps): ReactElement {
  const currentIndex = offers.findIndex(({ plan }) => plan === currentPlan);
  return (
    <AdaptiveRow role="radiogroup" aria-label="Plan" align="stretch">
      {offers.map((offer, index) => (
        <PlanTile
          key={offer.plan}
          offer={offer}
          isCurrent={index === currentIndex}
          isSelected={offer.plan === selectedPlan}
          onSelect={offer.plan !== 'free' && index >= currentIndex ? () => onSelect(offer.plan) : undefined}
        />
      ))}
    </AdaptiveRow>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1 },
  tile: { flexGrow: 1, paddingHorizontal: spacing.md },
  titleRow: { minHeight: 24, marginBottom: spacing.xxs },
});
