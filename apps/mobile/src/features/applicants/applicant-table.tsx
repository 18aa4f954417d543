import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ApplicantDto, ApplicantSort, ApplicationStatus } from '@/api/generated/api.schemas';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { ProBadge } from '@/components/pro-badge';
import { ScoreRing } from '@/components/score-ring';
import { CheckboxMark } from '@/components/selection';
import { MaxFontScaleContext, Text, type TextProps } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { formatNumber } from '@/lib/format-number';
import { joinDetails, TRACK_LABELS } from '@/lib/labels';
import { createStyles, MIN_TOUCH_SIZE, radii, spacing, type ColorName } from '@/theme';
import { APPLICANT_STATUS_LABELS, getApplicantName, SORT_LABELS } from './applicant-filters';

const COLUMN_WIDTHS = { rank: 52, testScore: 60, match: 48 };
const SORTABLE_COLUMNS = ['rank', 'testScore', 'match'] as const;
const CHECKBOX_WIDTH = MIN_TOUCH_SIZE;
const HIGHLIGHT_WIDTH = 4;
// Beside the fixed columns, a larger name would break in the middle of a word.
const IDENTITY_MAX_FONT_SCALE = 1.4;

const STATUS_COLORS: Record<ApplicationStatus, ColorName> = {
  applied: 'primary',
  viewed: 'textSecondary',
  shortlisted: 'violet',
  interview: 'text',
  offered: 'success',
  rejected: 'danger',
  withdrawn: 'textSecondary',
};

/** Text in a column of fixed width, which cannot follow the font scale. The row's label holds the same values. */
function CellText(props: TextProps): ReactElement {
  return <Text variant="caption" color="textSecondary" numberOfLines={1} allowFontScaling={false} {...props} />;
}

interface TableHeaderProps {
  sort: ApplicantSort;
  onSortChange: (sort: ApplicantSort) => void;
  onSelectPress: () => void;
}

export function ApplicantTableHeader({ sort, onSortChange, onSelectPress }: TableHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.header]}>
      <Touchable aria-label="Select applicants" haptic="selection" onPress={onSelectPress} style={styles.selectButton}>
        <View style={styles.checkbox}>
          <Icon name="checkmark-done" size={22} color="primary" />
        </View>
        <CellText color="primary">Select</CellText>
      </Touchable>
      {SORTABLE_COLUMNS.map((column) => (
        <Touchable
          key={column}
          aria-label={`Sort by ${SORT_LABELS[column].toLowerCase()}`}
          aria-selected={column === sort}
          haptic="selection"
          onPress={() => onSortChange(column)}
          style={[styles.sortButton, { width: COLUMN_WIDTHS[column] }]}
        >
          <CellText color={column === sort ? 'primary' : 'textSecondary'} style={styles.sortLabel}>
            {SORT_LABELS[column]}
          </CellText>
          {column === sort && <Icon name="arrow-down" size={11} color="primary" />}
        </Touchable>
      ))}
    </View>
  );
}

function describeApplicant({ candidate, status, matchScore }: ApplicantDto): string {
  const { degree, city, rank, bestTest, highlighted } = candidate ?? {};
  return [
    getApplicantName(candidate),
    highlighted && 'Pro',
    APPLICANT_STATUS_LABELS[status],
    matchScore !== null && `${matchScore}% match`,
    rank && `rank ${rank}`,
    bestTest && `${bestTest.bestScore} in ${TRACK_LABELS[bestTest.track]}`,
    degree,
    city,
  ]
    .filter(Boolean)
    .join(', ');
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
  const { candidate, status, matchScore } = applicant;
  const name = getApplicantName(candidate);
  return (
    <View style={[styles.row, styles.applicant, selected && styles.selected, isLast && styles.last]}>
      {candidate?.highlighted && <View style={styles.highlight} />}
      <Touchable
        role="checkbox"
        aria-label={`Select ${name}`}
        aria-checked={selected}
        disabled={!selectable}
        haptic="selection"
        onPress={onToggle}
        style={[styles.checkbox, !selectable && styles.disabled]}
      >
        <CheckboxMark checked={selected} />
      </Touchable>
      <Touchable aria-label={describeApplicant(applicant)} onPress={onPress} style={styles.cells}>
        <MaxFontScaleContext value={IDENTITY_MAX_FONT_SCALE}>
          <Column flex style={styles.identity}>
            <Text variant="subheading" color={candidate ? 'text' : 'textSecondary'} numberOfLines={2}>
              {name}
            </Text>
            {candidate && (
              <Text variant="caption" color="textSecondary" numberOfLines={1}>
                {joinDetails(candidate.city, candidate.degree)}
              </Text>
            )}
            <Row gap="xs">
              {candidate?.highlighted && <ProBadge />}
              {showsStatus && (
                <Text variant="caption" color={STATUS_COLORS[status]} numberOfLines={1}>
                  {APPLICANT_STATUS_LABELS[status]}
                </Text>
              )}
            </Row>
          </Column>
        </MaxFontScaleContext>
        <View style={{ width: COLUMN_WIDTHS.rank }}>
          {candidate?.rank ? (
            <CellText color="accentText" adjustsFontSizeToFit>
              #{formatNumber(candidate.rank)}
            </CellText>
          ) : (
            <CellText>—</CellText>
          )}
        </View>
        <View style={{ width: COLUMN_WIDTHS.testScore }}>
          {candidate?.bestTest && (
            <CellText variant="label" color="text">
              {candidate.bestTest.bestScore}
            </CellText>
          )}
          <CellText numberOfLines={2}>{candidate?.bestTest ? TRACK_LABELS[candidate.bestTest.track] : '—'}</CellText>
        </View>
        <Column align="center" style={{ width: COLUMN_WIDTHS.match }}>
          {matchScore === null ? (
            <CellText>—</CellText>
          ) : (
            <ScoreRing key={applicant.id} size={40} value={matchScore} label={`${matchScore}% match`} />
          )}
        </Column>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', paddingRight: 10, backgroundColor: colors.surface },
  header: { minHeight: MIN_TOUCH_SIZE, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  selectButton: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  sortButton: { flexDirection: 'row', alignItems: 'center' },
  sortLabel: { flexShrink: 0 },
  applicant: { minHeight: 64, borderTopWidth: 1, borderTopColor: colors.divider, overflow: 'hidden' },
  selected: { backgroundColor: colors.primarySoft },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  highlight: { position: 'absolute', top: 0, bottom: 0, width: HIGHLIGHT_WIDTH, backgroundColor: colors.violet },
  checkbox: { width: CHECKBOX_WIDTH, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.35 },
  cells: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm },
  identity: { paddingRight: 6 },
}));
