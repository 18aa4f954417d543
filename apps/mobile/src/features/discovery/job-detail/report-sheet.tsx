import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import type { ReportReason } from '@/api/generated/api.schemas';
import { reportJobBodyDetailsMax } from '@/api/generated/limits/moderation';
import { reportJob } from '@/api/generated/moderation';
import { useFormMutation } from '@/api/use-form-mutation';
import { Button } from '@/components/button';
import { RadioRow } from '@/components/selection';
import { Sheet } from '@/components/sheet';
import { FormTextField } from '@/components/text-field';
import { showToast } from '@/lib/toast';

const REASONS: { value: ReportReason; label: string }[] = [
  { value: 'asks_for_money', label: 'They asked for money' },
  { value: 'fake_company', label: 'The company looks fake' },
  { value: 'misleading', label: 'The job isn’t as described' },
  { value: 'offensive', label: 'It’s offensive or discriminates' },
  { value: 'other', label: 'Something else' },
];

interface ReportSheetProps {
  jobId: string;
  visible: boolean;
  onClose: () => void;
}

/** Stays mounted while closed, so that a dismissed sheet keeps what was typed. */
export function ReportSheet({ jobId, visible, onClose }: ReportSheetProps): ReactElement {
  const [reason, setReason] = useState<ReportReason>();
  const form = useForm({ defaultValues: { details: '' } });
  const mutation = useFormMutation(form, {
    mutationFn: (body: Parameters<typeof reportJob>[1]) => reportJob(jobId, body),
    onSuccess() {
      onClose();
      showToast('Thanks. We’ll look into this job.');
    },
  });
  const submitReport = form.handleSubmit(({ details }) => reason && mutation.mutate({ reason, details }));

  return (
    <Sheet
      visible={visible}
      title="Report this job"
      subtitle="The company won’t know who reported it."
      onClose={onClose}
      footer={
        <Button
          label="Send report"
          disabled={!reason}
          loading={mutation.isPending}
          requiresNetwork
          onPress={() => void submitReport()}
        />
      }
    >
      <View role="radiogroup">
        {REASONS.map(({ value, label }) => (
          <RadioRow key={value} title={label} checked={value === reason} onChange={() => setReason(value)} />
        ))}
      </View>
      {reason && (
        <FormTextField
          control={form.control}
          name="details"
          label="What happened?"
          optional={reason !== 'other'}
          multiline
          characterLimit={reportJobBodyDetailsMax}
        />
      )}
    </Sheet>
  );
}
