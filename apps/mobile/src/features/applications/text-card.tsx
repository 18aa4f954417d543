import type { ReactElement } from 'react';
import { Card } from '@/components/card';
import { Text } from '@/components/text';

/** A titled card of text that a user wrote. */
export function TextCard({ title, text }: { title: string; text: string }): ReactElement {
  return (
    <Card gap="sm">
      <Text variant="subheading" role="heading">
        {title}
      </Text>
      <Text selectable>{text}</Text>
    </Card>
  );
}
