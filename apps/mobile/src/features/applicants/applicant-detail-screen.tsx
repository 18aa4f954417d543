import { useEffect, useState, type ReactElement } from 'react';
import type { ApplicantDetailDto } from '@/api/generated/api.schemas';
import { queryClient } from '@/api/query-client';
import { Button, type ButtonProps } from '@/components/button';
import { Callout } from '@/components/callout';
import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/layout';
import { getVisibleData, QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { getCurrentInterview } from '@/features/applications/interview';
import { InterviewCard } from '@/features/applications/interview-card';
import { TextCard } from '@/features/applications/text-card';
import { Timeline } from '@/features/applications/timeline';
import { formatNumber } from '@/lib/format-number';
import { getFirstName } from '@/lib/get-first-name';
import { joinDetails, STATUS_LABELS } from '@/lib/labels';
import { useLastDefined } from '@/lib/use-last-defined';
import type { ScreenProps } from '@/navigation/route-params';
import { spacing, useIsTextLarge } from '@/theme';
import { ApplicantDecisionSheet } from './applicant-decision-sheet';
import { getApplicantName } from './applicant-filters';
import { endSequence, useSequencePosition } from './applicant-sequence';
import { getForwardDecisions, type Decision } from './decisions';
import { PrivateNote } from './private-note';
import { AboutCard, ContactCard, IdentityCard } from './profile-cards';
import { useApplicantQuery } from './queries';
import { TestsCard, TraitsCard } from './score-cards';

interface ApplicantProps {
  applicant: ApplicantDetailDto;
  onDecide: (decisions: Decision[]) => void;
}

function StatusNotice({ applicant: { status, history }, onDecide }: ApplicantProps): ReactElement | null {
  const interview = getCurrentInterview(history);
  const reschedule: ButtonProps = {
    label: 'Reschedule',
    icon: 'calendar-outline',
    requiresNetwork: true,
    onPress: () => onDecide(['interview']),
  };

  if (interview) return <InterviewCard interview={interview} secondAction={reschedule} />;
  if (status === 'interview')
    return <Callout icon="calendar-outline" title="Set the interview’s time" onPress={reschedule.onPress} />;
  if (status === 'shortlisted')
    return <Callout icon="checkmark-circle-outline" tone="violet" title="On your shortlist" />;
  if (status === 'offered') return <Callout icon="ribbon-outline" tone="success" title="You made an offer" />;
  if (status === 'rejected')
    return <Callout icon="close-circle-outline" tone="danger" title="You rejected this application" />;
  if (status === 'withdrawn')
    return (
      <Callout
        icon="arrow-undo-outline"
        tone="neutral"
        title="Withdrawn"
        message="Their email and résumé are no longer shared with you."
      />
    );
  return null;
}

function ApplicantProfile({ applicant, onDecide }: ApplicantProps): ReactElement {
  const { id, candidate, match, coverNote, note, history } = applicant;
  if (!candidate) {
    return (
      <>
        <Callout
          icon="person-remove-outline"
          tone="neutral"
          title="Deleted account"
          message="This applicant left Firstrung, and their details were erased."
        />
        <Timeline history={history} />
      </>
    );
  }
  return (
    <>
      <IdentityCard candidate={candidate} match={match} />
      <StatusNotice applicant={applicant} onDecide={onDecide} />
      <TestsCard tests={candidate.tests} />
      <TraitsCard traits={candidate.traits} />
      {candidate.email ? <ContactCard applicationId={id} candidate={candidate} /> : null}
      {coverNote ? <TextCard title="Cover note" text={coverNote} /> : null}
      <AboutCard candidate={candidate} match={match} />
      <PrivateNote applicationId={id} savedNote={note} />
      <Timeline history={history} />
    </>
  );
}

function DecisionButtons({ applicant: { status, nextStatuses }, onDecide }: ApplicantProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  const forwardDecisions = getForwardDecisions(nextStatuses).filter((decision) => decision !== status);
  return (
    <Row align="stretch">
      <Button
        label="Reject"
        variant="danger"
        style={{ paddingHorizontal: spacing.xxl }}
        requiresNetwork
        onPress={() => onDecide(['rejected'])}
      />
      <Button
        label={`Move to ${STATUS_LABELS[forwardDecisions[0]]}`}
        trailingIcon={isTextLarge ? undefined : 'arrow-forward'}
        flex
        requiresNetwork
        onPress={() => onDecide(forwardDecisions)}
      />
    </Row>
  );
}

export function ApplicantDetailScreen({ route, navigation }: ScreenProps<'ApplicantDetail'>): ReactElement {
  const { jobId, applicationId } = route.params;
  const query = useApplicantQuery(applicationId);
  const applicant = getVisibleData(query);
  const jobTitle = useLastDefined(applicant?.jobTitle);
  const position = useSequencePosition(jobId, applicationId, (nextId) =>
    navigation.setParams({ applicationId: nextId }),
  );
  const [decisions, setDecisions] = useState<Decision[]>();
  const canDecide = applicant && applicant.nextStatuses.length > 0;

  // Opening an applicant sets "viewed" without a mutation, so the lists below are refreshed on the way back.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        endSequence();
        void queryClient.invalidateQueries();
      }),
    [navigation],
  );

  return (
    <Screen
      key={applicationId}
      title="Applicant"
      subtitle={joinDetails(
        position && `${formatNumber(position.index + 1)} of ${formatNumber(position.totalCount)}`,
        jobTitle,
      )}
      hidesBell={position !== undefined}
      headerRight={
        position && (
          <>
            <IconButton
              icon="chevron-up"
              label="Previous applicant"
              disabled={!position.openPrevious}
              onPress={() => position.openPrevious?.()}
            />
            <IconButton
              icon="chevron-down"
              label="Next applicant"
              disabled={!position.openNext}
              onPress={() => position.openNext?.()}
            />
          </>
        )
      }
      query={query}
      footerNote={
        canDecide &&
        `Status: ${STATUS_LABELS[applicant.status]}. ${getFirstName(getApplicantName(applicant.candidate))} is notified of any change.`
      }
      footer={canDecide && <DecisionButtons applicant={applicant} onDecide={setDecisions} />}
    >
      <QueryView query={query}>
        {(loadedApplicant) => <ApplicantProfile applicant={loadedApplicant} onDecide={setDecisions} />}
      </QueryView>
      {applicant && decisions && (
        <ApplicantDecisionSheet applicant={applicant} decisions={decisions} onClose={() => setDecisions(undefined)} />
      )}
    </Screen>
  );
}
