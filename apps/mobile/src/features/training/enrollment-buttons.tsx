import { type ReactElement } from 'react';
import type { TrainingPathDto } from '@/api/generated/api.schemas';
import { Button } from '@/components/button';
import { useConfirm } from '@/components/confirm-dialog';
import { useDropPath, useEnrollInPath } from './queries';

export function EnrollButton({ path }: { path: TrainingPathDto }): ReactElement {
  const enroll = useEnrollInPath();
  return (
    <Button
      label={path.enrollment ? 'Resume path' : 'Start this path'}
      requiresNetwork
      loading={enroll.isPending}
      onPress={() => enroll.mutate(path.id)}
    />
  );
}

export function DropButton({ path }: { path: TrainingPathDto }): ReactElement {
  const drop = useDropPath();
  const confirm = useConfirm();

  async function confirmDrop(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Drop ${path.title}?`,
      message: 'You keep your finished labs and your points, and you can resume any time.',
      confirmLabel: 'Drop path',
      destructive: true,
    });
    if (isConfirmed) drop.mutate(path.id);
  }

  return (
    <Button
      label="Drop this path"
      variant="link"
      requiresNetwork
      loading={drop.isPending}
      onPress={() => void confirmDrop()}
    />
  );
}
