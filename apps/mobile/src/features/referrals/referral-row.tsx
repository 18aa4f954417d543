import type { ReactElement } from 'react';
import { useAdapters } from '@/adapters/adapters';
import type { IneligibilityReason, ReferralDto, ReferralStep } from '@/api/generated/api.schemas';
import { Avatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { IconText } from '@/components/icon-text';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import { formatDate } from '@/lib/format-date';
import { formatNumber } from '@/lib/format-number';

const STEP_WORDING: Record<ReferralStep, { need: string; task: string }> = {
  profile: { need: 'a profile', task: 'finish your profile' },
  test: { need: 'a test', task: 'take one mock test' },
};

const INELIGIBILITY_LABELS: Record<IneligibilityReason, string> = {
  recruiter: 'No reward · Joined as a recruiter',
  alreadyRewarded: 'No reward · Was referred before',
};

function ReferralStatus({ qualifiedAt, ineligibilityReason, remainingSteps }: ReferralDto): ReactElement {
  if (qualifiedAt) {
    return (
      <IconText icon="checkmark-circle" color="success">
        Qualified · {formatDate(qualifiedAt)}
      </IconText>
    );
  }
  if (ineligibilityReason)
    return <IconText icon="remove-circle-outline">{INELIGIBILITY_LABELS[ineligibilityReason]}</IconText>;
  return (
    <IconText icon="time-outline">
      Pending · Needs {remainingSteps.map((step) => STEP_WORDING[step].need).join(' and ')}
    </IconText>
  );
}

function getReminderMessage(remainingSteps: ReferralStep[]): string {
  const tasks = remainingSteps.map((step) => STEP_WORDING[step].task).join(' and ');
  return `You’re nearly set on Firstrung! Just ${tasks} so recruiters can see what you know.`;
}

export function ReferralRow({ referral }: { referral: ReferralDto }): ReactElement {
  const { textSharer } = useAdapters();
  const { name, state, rewardPoints, remainingSteps, createdAt } = referral;
  const title = name ?? `A friend, ${formatDate(createdAt)}`;

  return (
    <ListRow
      title={title}
      subtitle={<ReferralStatus {...referral} />}
      leading={name ? <Avatar name={name} /> : <IconTile icon="person-outline" tone="neutral" round />}
      style={{ minHeight: 64 }}
      trailing={
        state === 'qualified' && (
          <Text variant="heading" color="accentText">
            +{formatNumber(rewardPoints)}
          </Text>
        )
      }
      action={
        remainingSteps.length > 0 && (
          <Button
            variant="secondary"
            size="small"
            label="Remind"
            accessibilityLabel={`Remind ${name ?? 'your friend'}`}
            onPress={() => void textSharer.shareOnWhatsApp(getReminderMessage(remainingSteps))}
          />
        )
      }
    />
  );
}
