import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { InterviewDto } from '@/api/generated/api.schemas';
import { changeApplicationStatusBodyMessageMax as MAX_MESSAGE_LENGTH } from '@/api/generated/limits/applications';
import { useFormMutation } from '@/api/use-form-mutation';
import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { useConfirm } from '@/components/confirm-dialog';
import { IconText } from '@/components/icon-text';
import { Row } from '@/components/layout';
import { SegmentedControl } from '@/components/segmented-control';
import { Sheet } from '@/components/sheet';
import { FormTextField } from '@/components/text-field';
import { DISCARD_CONFIRMATION } from '@/components/use-discard-guard';
import { hasErrorCode } from '@/lib/errors';
import { playHaptic } from '@/lib/haptics';
import { createDecisionValues, createStatusChange, DECISION_SCHEMA, rethrowWithFormFields } from './decision-form';
import { DECISION_VERBS, type Decision, type DecisionChange } from './decisions';
import { InterviewFields } from './interview-fields';

const REJECTION_TEMPLATES = {
  'Role filled': 'Thank you for applying. We have filled this role, and we wish you the best with your search.',
  'Skills gap': 'Thank you for applying. We chose candidates whose skills are closer to what this role needs.',
};

const FINAL_WARNINGS: Partial<Record<Decision, string>> = {
  offered: 'An offer is final.',
  rejected: 'A rejection is final.',
};

export interface DecisionWording {
  title: string;
  subtitle?: string;
  confirmLabel: string;
}

interface DecisionSheetProps {
  /** The decisions on offer. The first is preselected. */
  decisions: Decision[];
  getWording: (decision: Decision) => DecisionWording;
  /** The interview to reschedule. */
  interview?: InterviewDto;
  onSubmit: (change: DecisionChange) => Promise<void>;
  onClose: () => void;
}

/** Confirms a status change for one applicant or many, with its message and interview. */
export function DecisionSheet({
  decisions,
  getWording,
  interview,
  onSubmit,
  onClose,
}: DecisionSheetProps): ReactElement {
  const confirm = useConfirm();
  const form = useForm({
    resolver: zodResolver(DECISION_SCHEMA),
    defaultValues: createDecisionValues(decisions[0], interview),
  });
  const [decision, message] = useWatch({ control: form.control, name: ['status', 'message'] });
  const { dirtyFields } = form.formState;
  const hasInput = message.trim() !== '' || dirtyFields.startsAt || dirtyFields.meetingUrl || dirtyFields.location;
  const { title, subtitle, confirmLabel } = getWording(decision);

  const change = useFormMutation(form, {
    mutationFn: (request: DecisionChange) => onSubmit(request).catch(rethrowWithFormFields),
    onSuccess() {
      onClose();
      playHaptic('success');
    },
    onError(error) {
      if (hasErrorCode(error, 'invalid_status_transition') && !hasInput) onClose();
    },
  });

  async function requestClose(): Promise<void> {
    if (!hasInput || (await confirm(DISCARD_CONFIRMATION))) onClose();
  }

  return (
    <Sheet
      visible
      title={title}
      subtitle={subtitle}
      onClose={requestClose}
      footer={
        <>
          {FINAL_WARNINGS[decision] ? (
            <IconText icon="alert-circle-outline" centered>
              {FINAL_WARNINGS[decision]}
            </IconText>
          ) : null}
          <Button
            label={confirmLabel}
            variant={decision === 'rejected' ? 'danger' : 'action'}
            requiresNetwork
            loading={change.isPending}
            onPress={form.handleSubmit((values) => change.mutate(createStatusChange(values)))}
          />
        </>
      }
    >
      {decisions.length > 1 && (
        <SegmentedControl
          options={decisions.map((value) => ({ value, label: DECISION_VERBS[value] }))}
          value={decision}
          onChange={(status) => form.setValue('status', status)}
        />
      )}
      {decision === 'interview' && <InterviewFields control={form.control} />}
      <FormTextField
        control={form.control}
        name="message"
        label="Message"
        optional
        multiline
        placeholder={decision === 'rejected' ? 'A kind word or a reason helps a lot.' : 'Tell them what happens next.'}
        hint="Signed with your company’s name."
        characterLimit={MAX_MESSAGE_LENGTH}
      />
      {decision === 'rejected' && message === '' && (
        <Row wrap>
          {Object.entries(REJECTION_TEMPLATES).map(([label, template]) => (
            <Chip
              key={label}
              label={label}
              icon="add"
              background="background"
              onPress={() => form.setValue('message', template)}
            />
          ))}
        </Row>
      )}
    </Sheet>
  );
}
