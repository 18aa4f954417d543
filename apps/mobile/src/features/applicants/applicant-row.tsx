import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ApplicantDto, ApplicationStatus } from '@/api/generated/api.schemas';
import { Column, Row } from '@/components/layout';
import { ProBadge } from '@/components/pro-badge';
import { ScoreRing } from '@/components/score-ring';
import { CheckboxMark } from '@/components/selection';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { formatNumber } from '@/lib/format-number';
import { joinDetails, TRACK_LABELS } from '@/lib/labels';
import { createStyles, spacing, useIsTextLarge, type ColorName } from '@/theme';
import { APPLICANT_STATUS_LABELS, getApplicantName } from './applicant-labels';
import { CellText } from './cell-text';
import { useTableStyles } from './table-layout';

const HIGHLIGHT_WIDTH = 4;

const STATUS_COLORS: Record<ApplicationStatus, ColorName> = {
  applied: 'primary',
  viewed: 'textSecondary',
  shortlisted: 'violet',
  interview: 'text',
  offered: 'success',
  rejected: 'danger',
  withdrawn: 'textSecondary',
};

function isOutOfProcess({ status }: ApplicantDto): boolean {
  return status === 'rejected' || status === 'withdrawn';
}

function listScores({ candidate, matchScore }: ApplicantDto): string[] {
  const { rank, bestTest } = candidate ?? {};
  return [
    matchScore !== null && `${matchScore}% match`,
    rank && `Rank ${formatNumber(rank)}`,
    bestTest && `${bestTest.bestScore} in ${TRACK_LABELS[bestTest.track]}`,
  ].filter((text) => typeof text === 'string');
}

function describeApplicant(applicant: ApplicantDto): string {
  const { candidate, status } = applicant;
  return [
    getApplicantName(candidate),
    candidate?.highlighted && 'Pro',
    APPLICANT_STATUS_LABELS[status],
    ...listScores(applicant),
    candidate?.degree,
    candidate?.city,
  ]
    .filter(Boolean)
    .join(', ');
}

function ScoreCells({ applicant }: { applicant: ApplicantDto }): ReactElement {
  const tableStyles = useTableStyles();
  const { id, candidate, matchScore } = applicant;
  const { rank, bestTest } = candidate ?? {};
  return (
    <>
      <View style={tableStyles.rank}>
        {rank ? (
          <CellText color="accentText" adjustsFontSizeToFit>
            #{formatNumber(rank)}
          </CellText>
        ) : (
          <CellText>—</CellText>
        )}
      </View>
      <View style={tableStyles.testScore}>
        {bestTest && (
          <CellText variant="label" color="text">
            {bestTest.bestScore}
          </CellText>
        )}
        <CellText numberOfLines={2}>{bestTest ? TRACK_LABELS[bestTest.track] : '—'}</CellText>
      </View>
      <Column align="center" style={tableStyles.match}>
        {matchScore === null ? (
          <CellText>—</CellText>
        ) : (
          <ScoreRing
            key={id}
            size={40}
            value={matchScore}
            label={`${matchScore}% match`}
            color={isOutOfProcess(applicant) ? 'outline' : 'success'}
          />
        )}
      </Column>
    </>
  );
}

interface ApplicantRowProps {
  applicant: ApplicantDto;
  selected: boolean;
  selectable: boolean;
  showsStatus: boolean;
  isLast: boolean;
  onToggle: () => void;
  onPress: () => void;
}

export function ApplicantRow({
  applicant,
  selected,
  selectable,
  showsStatus,
  isLast,
  onToggle,
  onPress,
}: ApplicantRowProps): ReactElement {
  const styles = useStyles();
  const tableStyles = useTableStyles();
  const isTextLarge = useIsTextLarge();
  const { candidate, status } = applicant;
  const name = getApplicantName(candidate);
  return (
    <View style={[tableStyles.row, tableStyles.bodyRow, selected && styles.selected, isLast && tableStyles.lastRow]}>
      {candidate?.highlighted && <View style={styles.highlight} />}
      <Touchable
        role="checkbox"
        aria-label={`Select ${name}`}
        aria-checked={selected}
        disabled={!selectable}
        haptic="selection"
        onPress={onToggle}
        style={[tableStyles.checkboxCell, !selectable && styles.disabled]}
      >
        <CheckboxMark checked={selected} />
      </Touchable>
      <Touchable aria-label={describeApplicant(applicant)} onPress={onPress} style={styles.cells}>
        <Column flex style={styles.identity}>
          <Text variant="subheading" color={isOutOfProcess(applicant) ? 'textSecondary' : 'text'} numberOfLines={2}>
            {name}
          </Text>
          {candidate && (
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {joinDetails(candidate.city, candidate.degree)}
            </Text>
          )}
          {candidate && isTextLarge && <Text variant="caption">{listScores(applicant).join('\n')}</Text>}
          <Row gap="xs">
            {candidate?.highlighted && <ProBadge />}
            {showsStatus && (
              <Text variant="caption" color={STATUS_COLORS[status]} numberOfLines={1}>
                {APPLICANT_STATUS_LABELS[status]}
              </Text>
            )}
          </Row>
        </Column>
        {!isTextLarge && <ScoreCells applicant={applicant} />}
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  selected: { borderTopColor: colors.surface, backgroundColor: colors.primarySoft },
  highlight: { position: 'absolute', top: 0, bottom: 0, width: HIGHLIGHT_WIDTH, backgroundColor: colors.violet },
  disabled: { opacity: 0.35 },
  cells: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm },
  identity: { paddingRight: 6 },
}));
