import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Plan, PlanOfferDto, Role } from '@/api/generated/api.schemas';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { PLAN_LABELS } from '@/lib/labels';
import { createStyles, spacing, useIsTextLarge } from '@/theme';
import { LIMIT_WORDING, type ComparisonValue } from './limit-wording';
import { getLimit } from './plan-offers';

const FEATURES_OF_EVERY_PLAN: Record<Role, string[]> = {
  candidate: ['Job matches and rank'],
  recruiter: ['Ranked applicants', 'Bulk replies and export'],
};

interface Feature {
  label: string;
  getValue: (offer: PlanOfferDto) => ComparisonValue;
}

function listFeatures(offers: PlanOfferDto[], role: Role): Feature[] {
  const features: Feature[] = [
    ...offers[0].limits.map(({ name }) => ({
      label: LIMIT_WORDING[name].label,
      getValue: (offer: PlanOfferDto) => LIMIT_WORDING[name].formatValue(getLimit(offer, name)),
    })),
    ...FEATURES_OF_EVERY_PLAN[role].map((label) => ({ label, getValue: () => true })),
    { label: 'Highlighted profile', getValue: (offer) => offer.highlighted },
  ];
  return features.filter(({ getValue }) => offers.some(getValue));
}

function describeValue(value: ComparisonValue): string {
  if (typeof value === 'string') return value;
  return value ? 'included' : 'not included';
}

function renderValue(value: ComparisonValue, isSelected: boolean): ReactNode {
  if (value === true) return <Icon name="checkmark-circle" size={20} color="primary" />;
  if (value === false) return <Icon name="remove" size={18} color="textSecondary" />;
  return (
    <Text
      variant="label"
      align="center"
      color={isSelected ? 'primary' : 'text'}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.4}
    >
      {value}
    </Text>
  );
}

interface PlanComparisonProps {
  offers: PlanOfferDto[];
  role: Role;
  selectedPlan: Plan;
}

export function PlanComparison({ offers, role, selectedPlan }: PlanComparisonProps): ReactElement {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const rowDirection = { flexDirection: isTextLarge ? 'column' : 'row' } as const;

  function renderCells(getValue: Feature['getValue']): ReactElement {
    const cells = offers.map((offer) => (
      <View key={offer.plan} style={[styles.cell, offer.plan === selectedPlan && styles.selectedCell]}>
        {renderValue(getValue(offer), offer.plan === selectedPlan)}
      </View>
    ));
    return <View style={[styles.cells, !isTextLarge && { flex: offers.length }]}>{cells}</View>;
  }

  return (
    <Card style={styles.table}>
      <View aria-hidden style={rowDirection}>
        {!isTextLarge && <View style={styles.labelCell} />}
        {renderCells(({ plan }) => PLAN_LABELS[plan])}
      </View>
      {listFeatures(offers, role).map(({ label, getValue }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}. ${offers.map((offer) => `${PLAN_LABELS[offer.plan]}: ${describeValue(getValue(offer))}`).join('. ')}`}
          style={[styles.row, rowDirection]}
        >
          <View style={isTextLarge ? styles.labelLine : styles.labelCell}>
            <Text>{label}</Text>
          </View>
          {renderCells(getValue)}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  table: { gap: 0, paddingVertical: 0, paddingRight: 0, overflow: 'hidden' },
  row: { minHeight: 60, borderTopWidth: 1, borderTopColor: colors.divider },
  labelCell: { flex: 1.2, justifyContent: 'center', paddingVertical: spacing.sm },
  labelLine: { paddingVertical: spacing.sm, paddingRight: spacing.lg },
  cells: { flexDirection: 'row' },
  cell: { flex: 1, minHeight: 44, alignItems: 'center', justifyContent: 'center' },
  selectedCell: { backgroundColor: colors.primarySoft },
}));
