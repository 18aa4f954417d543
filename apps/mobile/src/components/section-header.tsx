import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';
import { Button } from './button';
import { AdaptiveRow, Column } from './layout';
import { Text } from './text';

interface SectionHeaderProps {
  title: string;
  /** A caption when it is a string, such as "24 jobs". */
  trailing?: ReactNode;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, trailing, action }: SectionHeaderProps): ReactElement {
  return (
    <AdaptiveRow style={styles.section}>
      <Text variant="heading" role="heading" flex>
        {title}
      </Text>
      {typeof trailing === 'string' ? (
        <Text variant="caption" color="textSecondary">
          {trailing}
        </Text>
      ) : (
        trailing
      )}
      {action && <Button variant="link" style={styles.action} {...action} />}
    </AdaptiveRow>
  );
}

/** The large title and supporting line that open an onboarding or result page. */
export function PageIntro({ title, message }: { title: string; message?: ReactNode }): ReactElement {
  return (
    <Column gap="xs" style={styles.intro}>
      <Text variant="display" role="heading">
        {title}
      </Text>
      {message ? <Text color="textSecondary">{message}</Text> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.xs, paddingHorizontal: spacing.xs },
  action: { marginVertical: -10 },
  intro: { padding: spacing.xs },
});
