import { useEffect, useState, type ReactElement } from 'react';
import type { ApplicantDetailDto } from '@/api/generated/api.schemas';
import { queryClient } from '@/api/query-client';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/layout';
import { getVisibleData, QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { TextCard } from '@/features/applications/text-card';
import { Timeline } from '@/features/applications/timeline';
import { formatNumber } from '@/lib/format-number';
import { STATUS_LABELS } from '@/lib/labels';
import { useIsOffline } from '@/lib/use-is-offline';
import { useLastDefined } from '@/lib/use-last-defined';
import type { ScreenProps } from '@/navigation/route-params';
import { spacing, useIsTextLarge } from '@/theme';
import { ApplicantDecisionSheet } from './applicant-decision-sheet';
import { endSequence, useSequencePosition } from './applicant-sequence';
import { DECISION_VERBS, getForwardDecisions, type Decision } from './decisions';
import { PrivateNote } from './private-note';
import { AboutCard, ContactCard, IdentityCard } from './profile-cards';
import { useApplicantQuery } from './queries';
import { TestsCard, TraitsCard } from './score-cards';
import { ProfileSkeleton } from './skeletons';
import { StatusNotice } from './status-notice';

interface ApplicantProps {
  applicant: ApplicantDetailDto;
  onDecide: (decisions: Decision[]) => void;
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
      <StatusNotice applicant={applicant} onReschedule={() => onDecide(['interview'])} />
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
  const [nextDecision] = forwardDecisions;
  // With large text, short labels keep both buttons on one line, which leaves the profile most of the screen.
  return (
    <Row align="stretch">
      <Button
        label="Reject"
        variant="danger"
        style={!isTextLarge && { paddingHorizontal: spacing.xxl }}
        requiresNetwork
        onPress={() => onDecide(['rejected'])}
      />
      <Button
        label={isTextLarge ? DECISION_VERBS[nextDecision] : `Move to ${STATUS_LABELS[nextDecision]}`}
        trailingIcon={isTextLarge ? undefined : 'arrow-forward'}
        flex
        requiresNetwork
        onPress={() => onDecide(forwardDecisions)}
      />
    </Row>
  );
}

function getFooterNote({ status }: ApplicantDetailDto, isOffline: boolean): string {
  return `Status: ${STATUS_LABELS[status]}. ${isOffline ? 'Reconnect to change it.' : 'We tell them of any change.'}`;
}

export function ApplicantDetailScreen({ route, navigation }: ScreenProps<'ApplicantDetail'>): ReactElement {
  const { jobId, applicationId } = route.params;
  const isOffline = useIsOffline();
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
      title={position ? `${formatNumber(position.index + 1)} of ${formatNumber(position.totalCount)}` : 'Applicant'}
      subtitle={jobTitle}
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
      footerNote={canDecide && getFooterNote(applicant, isOffline)}
      footer={
        canDecide ? (
          <DecisionButtons applicant={applicant} onDecide={setDecisions} />
        ) : (
          applicant &&
          position?.openNext && <Button label="Review next" trailingIcon="arrow-forward" onPress={position.openNext} />
        )
      }
    >
      <QueryView query={query} skeleton={<ProfileSkeleton />}>
        {(loadedApplicant) => <ApplicantProfile applicant={loadedApplicant} onDecide={setDecisions} />}
      </QueryView>
      {applicant && decisions && (
        <ApplicantDecisionSheet applicant={applicant} decisions={decisions} onClose={() => setDecisions(undefined)} />
      )}
    </Screen>
  );
}
