import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAdapters } from '@/adapters/adapters';
import type { ReferralSummaryDto } from '@/api/generated/api.schemas';
import { Button } from '@/components/button';
import { HeroCard } from '@/components/card';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { copyText } from '@/lib/copy-text';
import { formatCount } from '@/lib/format-number';
import { createStyles, radii, spacing, useIsTextLarge } from '@/theme';

function getInviteMessage({ code, inviteUrl }: ReferralSummaryDto): string {
  return `I’m using Firstrung to practise for tests and find fresher jobs. Join with my code ${code}: ${inviteUrl}`;
}

export function InviteCard({ summary }: { summary: ReferralSummaryDto }): ReactElement {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const { textSharer } = useAdapters();
  return (
    <>
      <HeroCard>
        <Row align="flex-start" gap="md">
          <Column flex gap="xs">
            <Text variant="title" color="onHero" role="heading">
              <Text variant="title" color="accent">
                {formatCount(summary.rewardPoints, 'point')}
              </Text>{' '}
              for every friend who qualifies
            </Text>
            <Text color="onHeroSecondary">They join with your code, complete a profile and take one test.</Text>
          </Column>
          {!isTextLarge && (
            <View style={styles.gift}>
              <Icon name="gift-outline" size={28} color="onAccent" />
            </View>
          )}
        </Row>
        <Row wrap justify="space-between" style={styles.codePanel}>
          <Column>
            <Text variant="caption" color="textSecondary">
              Your code
            </Text>
            <Text variant="title" selectable>
              {summary.code}
            </Text>
          </Column>
          <Button
            variant="secondary"
            size="medium"
            icon="copy-outline"
            label="Copy"
            accessibilityLabel="Copy your code"
            onPress={() => copyText(summary.code, 'Code copied')}
          />
        </Row>
      </HeroCard>
      <Button
        variant="success"
        icon="logo-whatsapp"
        label="Share on WhatsApp"
        style={styles.shareButton}
        onPress={() => void textSharer.shareOnWhatsApp(getInviteMessage(summary))}
      />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  gift: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  shareButton: { marginBottom: spacing.md },
  codePanel: {
    padding: spacing.md,
    paddingLeft: spacing.lg,
    borderRadius: radii.medium,
    backgroundColor: colors.surface,
  },
}));
