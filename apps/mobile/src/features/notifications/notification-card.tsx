import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ApplicationStatus, NotificationDto, NotificationType } from '@/api/generated/api.schemas';
import { Card } from '@/components/card';
import type { IconName } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import { AdaptiveRow, Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { formatTimeAgo } from '@/lib/format-date';
import { useNow } from '@/lib/use-now';
import { createStyles, radii, type Tone } from '@/theme';

const CLOCK_INTERVAL_MS = 60_000;

interface Tile {
  icon: IconName;
  tone: Tone;
}

const TILES_BY_TYPE: Record<NotificationType, Tile> = {
  application_status: { icon: 'document-text-outline', tone: 'neutral' },
  interview_rescheduled: { icon: 'calendar-outline', tone: 'primary' },
  job_deleted: { icon: 'trash-outline', tone: 'neutral' },
  job_taken_down: { icon: 'alert-circle-outline', tone: 'danger' },
  invitation: { icon: 'mail-open-outline', tone: 'violet' },
  new_applicants: { icon: 'people-outline', tone: 'primary' },
  referral_qualified: { icon: 'gift-outline', tone: 'accent' },
};

const TILES_BY_STATUS: Partial<Record<ApplicationStatus, Tile>> = {
  viewed: { icon: 'eye-outline', tone: 'primary' },
  shortlisted: { icon: 'bookmark-outline', tone: 'violet' },
  interview: { icon: 'calendar-outline', tone: 'primary' },
  offered: { icon: 'ribbon-outline', tone: 'success' },
};

interface NotificationCardProps {
  notification: NotificationDto;
  onPress: () => void;
}

export function NotificationCard({ notification, onPress }: NotificationCardProps): ReactElement {
  const styles = useStyles();
  const { type, status, title, body, read, createdAt } = notification;
  const timeAgo = formatTimeAgo(createdAt, useNow(CLOCK_INTERVAL_MS));
  const tile = (status && TILES_BY_STATUS[status]) ?? TILES_BY_TYPE[type];

  return (
    <Card aria-label={`${read ? '' : 'Unread. '}${title}. ${body} ${timeAgo}`} onPress={onPress}>
      <Row gap="md" align="flex-start">
        <IconTile {...tile} />
        <Column flex gap="xxs">
          <AdaptiveRow gap="xs">
            <Text variant="subheading" color={read ? 'textSecondary' : 'text'} flex>
              {title}
            </Text>
            <Row>
              <Text variant="caption" color="textSecondary">
                {timeAgo}
              </Text>
              {!read && <View style={styles.unreadDot} />}
            </Row>
          </AdaptiveRow>
          <Text color="textSecondary">{body}</Text>
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  unreadDot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.danger },
}));
