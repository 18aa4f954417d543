import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import type { ApplicationEventDto, ApplicationStatus } from '@/api/generated/api.schemas';
import { Card } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { formatDateTime } from '@/lib/format-date';
import { STATUS_LABELS } from '@/lib/labels';
import { createStyles, radii, spacing, useTheme, type ColorName } from '@/theme';
import { formatInterviewStart } from './interview';
import { PROGRESS_STATUSES } from './statuses';
import { STEP_MARKER_SIZE, StepMarker, type StepState } from './step-marker';

interface StepAppearance {
  state: StepState;
  color: ColorName;
  labelColor: ColorName;
}

const PAST_STEP: StepAppearance = { state: 'done', color: 'primary', labelColor: 'text' };
const CURRENT_STEP: StepAppearance = { state: 'current', color: 'primary', labelColor: 'primary' };
const UPCOMING_STEP: StepAppearance = { state: 'upcoming', color: 'outline', labelColor: 'textSecondary' };
const FINAL_STEPS: Partial<Record<ApplicationStatus, StepAppearance>> = {
  offered: { state: 'done', color: 'success', labelColor: 'success' },
  rejected: { state: 'ended', color: 'danger', labelColor: 'danger' },
  withdrawn: { state: 'ended', color: 'textSecondary', labelColor: 'textSecondary' },
};

interface TimelineStepProps extends PropsWithChildren {
  appearance: StepAppearance;
  label: string;
  at?: string;
  /** The colour of the line to the next step. The last step has none. */
  lineColor?: ColorName;
}

function TimelineStep({ appearance, label, at, lineColor, children }: TimelineStepProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Row role="listitem" align="flex-start" style={lineColor && styles.linkedStep}>
      {lineColor && <View style={[styles.line, { backgroundColor: colors[lineColor] }]} />}
      <StepMarker state={appearance.state} color={appearance.color} />
      <Column flex gap="xs">
        <Row justify="space-between" wrap style={styles.stepTitle}>
          <Text variant="label" color={appearance.labelColor}>
            {label}
          </Text>
          {at ? (
            <Text variant="caption" color="textSecondary">
              {formatDateTime(at)}
            </Text>
          ) : null}
        </Row>
        {children}
      </Column>
    </Row>
  );
}

function EventDetails({ interview, message }: Pick<ApplicationEventDto, 'interview' | 'message'>): ReactElement {
  const styles = useStyles();
  return (
    <>
      {interview && (
        <Text variant="caption" color="textSecondary">
          Set for {formatInterviewStart(interview)}
        </Text>
      )}
      {message ? (
        <View style={styles.message}>
          <Text selectable>{message}</Text>
        </View>
      ) : null}
    </>
  );
}

interface TimelineProps {
  history: ApplicationEventDto[];
  /** An event whose message the screen already shows above the timeline. */
  featuredEvent?: ApplicationEventDto;
}

export function Timeline({ history, featuredEvent }: TimelineProps): ReactElement {
  const styles = useStyles();
  const { status } = history[history.length - 1];
  const finalStep = FINAL_STEPS[status];
  const upcomingStatuses = finalStep ? [] : PROGRESS_STATUSES.slice(PROGRESS_STATUSES.indexOf(status) + 1);
  const lineAfterHistory = finalStep ? undefined : 'divider';

  return (
    <Card>
      <Text variant="subheading" role="heading">
        Timeline
      </Text>
      <View role="list" style={styles.steps}>
        {history.map((event, index) => {
          const isLatest = index === history.length - 1;
          const isReschedule = history[index - 1]?.status === event.status;
          return (
            <TimelineStep
              key={index}
              appearance={isLatest ? (finalStep ?? CURRENT_STEP) : PAST_STEP}
              label={isReschedule ? 'Rescheduled' : STATUS_LABELS[event.status]}
              at={event.at}
              lineColor={isLatest ? lineAfterHistory : 'primary'}
            >
              <EventDetails interview={event.interview} message={event === featuredEvent ? undefined : event.message} />
            </TimelineStep>
          );
        })}
        {upcomingStatuses.map((step) => (
          <TimelineStep
            key={step}
            appearance={UPCOMING_STEP}
            label={STATUS_LABELS[step]}
            lineColor={step === 'offered' ? undefined : 'divider'}
          />
        ))}
      </View>
    </Card>
  );
}

const LINE_WIDTH = 2;

const useStyles = createStyles(({ colors }) => ({
  steps: { marginLeft: -spacing.xs },
  linkedStep: { paddingBottom: 14 },
  stepTitle: { minHeight: STEP_MARKER_SIZE, alignContent: 'center' },
  line: {
    position: 'absolute',
    top: STEP_MARKER_SIZE / 2,
    bottom: -STEP_MARKER_SIZE / 2,
    left: (STEP_MARKER_SIZE - LINE_WIDTH) / 2,
    width: LINE_WIDTH,
  },
  message: { padding: spacing.md, borderRadius: radii.medium, backgroundColor: colors.background },
}));
