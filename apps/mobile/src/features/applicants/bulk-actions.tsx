import { useContext, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { ApplicantStatusCountDto } from '@/api/generated/api.schemas';
import { changeApplicantStatuses } from '@/api/generated/applicants';
import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { ContentBottomPaddingContext } from '@/components/screen';
import { Text } from '@/components/text';
import { useAndroidBack } from '@/components/use-android-back';
import { countApplications, PROGRESS_STATUSES } from '@/features/applications/statuses';
import { formatCount, formatNumber } from '@/lib/format-number';
import { joinDetails } from '@/lib/labels';
import { showToast } from '@/lib/toast';
import { createStyles, spacing } from '@/theme';
import { APPLICANT_STATUS_LABELS } from './applicant-labels';
import { DecisionSheet, type DecisionWording } from './decision-sheet';
import { DECISION_VERBS, getForwardDecisions, type Decision, type DecisionChange } from './decisions';
import type { BulkTarget } from './selection';

const BAR_RADIUS = 30;
const MIN_WINDOW_WIDTH_FOR_ICON = 390;

const RESULT_LABELS: Record<Decision, string> = {
  shortlisted: 'shortlisted',
  interview: 'invited to interview',
  offered: 'offered the job',
  rejected: 'rejected',
};

interface BulkActionsProps {
  jobId: string;
  target: BulkTarget;
  selectedCounts: ApplicantStatusCountDto[];
  onClear: () => void;
  onHeightChange: (height: number) => void;
}

/** Frozen when the confirmation opens, so that a live arrival cannot change what is being confirmed. */
type BulkRequest = Pick<BulkActionsProps, 'target' | 'selectedCounts'> & { decisions: Decision[] };

function getBulkWording(decision: Decision, selectedCounts: ApplicantStatusCountDto[]): DecisionWording {
  const movableCounts = selectedCounts.filter(({ nextStatuses }) => nextStatuses.includes(decision));
  const movableCount = countApplications(movableCounts);
  const skippedCount = countApplications(selectedCounts) - movableCount;
  const breakdown = PROGRESS_STATUSES.filter((status) => countApplications(movableCounts, status) > 0).map(
    (status) =>
      `${formatNumber(countApplications(movableCounts, status))} ${APPLICANT_STATUS_LABELS[status].toLowerCase()}`,
  );
  const applicants = formatCount(movableCount, 'applicant');
  return {
    title: decision === 'offered' ? `Make an offer to ${applicants}?` : `${DECISION_VERBS[decision]} ${applicants}?`,
    subtitle: joinDetails(breakdown.join(', '), skippedCount > 0 && `${formatNumber(skippedCount)} will be skipped`),
    confirmLabel: `${DECISION_VERBS[decision]} and notify ${formatNumber(movableCount)}`,
  };
}

/** The floating bar of a selection, and its confirmation. */
export function BulkActions({
  jobId,
  target,
  selectedCounts,
  onClear,
  onHeightChange,
}: BulkActionsProps): ReactElement {
  const styles = useStyles();
  const bottom = useContext(ContentBottomPaddingContext);
  const fitsIcon = useWindowDimensions().width >= MIN_WINDOW_WIDTH_FOR_ICON;
  const [request, setRequest] = useState<BulkRequest>();
  const nextStatuses = selectedCounts.flatMap((entry) => entry.nextStatuses);
  const forwardDecisions = getForwardDecisions(nextStatuses);
  const openSheet = (decisions: Decision[]): void => setRequest({ decisions, target, selectedCounts });

  useAndroidBack(selectedCounts.length > 0, onClear);

  async function changeStatuses(change: DecisionChange): Promise<void> {
    const { changedCount, skippedCount } = await changeApplicantStatuses(jobId, { ...change, ...request?.target });
    onClear();
    const changed = `${formatCount(changedCount, 'applicant')} ${RESULT_LABELS[change.status]}`;
    showToast(joinDetails(changed, skippedCount > 0 && `${formatNumber(skippedCount)} skipped`));
  }

  return (
    <>
      {selectedCounts.length > 0 && (
        <View
          role="toolbar"
          onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
          style={[styles.bar, { bottom }]}
        >
          <IconButton icon="close" label="Clear selection" color="onHero" background="none" onPress={onClear} />
          <Text variant="subheading" color="onHero" aria-live="polite" style={styles.count}>
            {formatNumber(countApplications(selectedCounts))} selected
          </Text>
          {nextStatuses.includes('rejected') ? (
            <View style={styles.actions}>
              <Button
                label="Reject"
                variant="hero"
                size="medium"
                requiresNetwork
                onPress={() => openSheet(['rejected'])}
              />
              <Button
                label={DECISION_VERBS[forwardDecisions[0]]}
                variant="light"
                icon={fitsIcon ? 'checkmark' : undefined}
                size="medium"
                requiresNetwork
                onPress={() => openSheet(forwardDecisions)}
              />
            </View>
          ) : (
            <Text variant="caption" color="onHeroSecondary" style={styles.note}>
              Their status is final
            </Text>
          )}
        </View>
      )}
      {request && (
        <DecisionSheet
          decisions={request.decisions}
          getWording={(decision) => getBulkWording(decision, request.selectedCounts)}
          onSubmit={changeStatuses}
          onClose={() => setRequest(undefined)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: spacing.sm,
    paddingLeft: spacing.xxs,
    borderRadius: BAR_RADIUS,
    borderWidth: 1,
    borderColor: colors.heroRaised,
    backgroundColor: colors.heroStart,
    boxShadow: shadows.floating,
  },
  count: { flexGrow: 1, marginLeft: -spacing.xs },
  actions: { flexDirection: 'row', flexShrink: 1, flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
  note: { paddingRight: spacing.md },
}));
