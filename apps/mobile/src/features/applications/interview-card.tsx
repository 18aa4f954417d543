import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import type { InterviewDto } from '@/api/generated/api.schemas';
import { Button, type ButtonProps } from '@/components/button';
import { HeroCard } from '@/components/card';
import { IconText } from '@/components/icon-text';
import { AdaptiveRow, Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { copyText } from '@/lib/copy-text';
import { formatUrl } from '@/lib/labels';
import { openLink } from '@/lib/open-link';
import { createStyles, radii } from '@/theme';

const MAP_SEARCH_URL = Platform.OS === 'ios' ? 'maps:?q=' : 'geo:0,0?q=';

/** "11:00 am IST". The zone is named because the two sides may be in different ones. */
function formatZonedTime(startsAt: string): string {
  return new Date(startsAt).toLocaleTimeString('en-IN', { hour: 'numeric', minute: '2-digit', timeZoneName: 'short' });
}

function getActions({ meetingUrl, location = '' }: InterviewDto): [open: ButtonProps, copy: ButtonProps] {
  if (meetingUrl) {
    return [
      { label: 'Join call', icon: 'videocam-outline', onPress: () => openLink(meetingUrl) },
      { label: 'Copy link', icon: 'copy-outline', onPress: () => copyText(meetingUrl, 'Link copied') },
    ];
  }
  return [
    {
      label: 'Directions',
      icon: 'navigate-outline',
      onPress: () => openLink(MAP_SEARCH_URL + encodeURIComponent(location)),
    },
    {
      label: 'Copy',
      accessibilityLabel: 'Copy address',
      icon: 'copy-outline',
      onPress: () => copyText(location, 'Address copied'),
    },
  ];
}

interface InterviewCardProps {
  interview: InterviewDto;
  /** Replaces the copy button. */
  secondAction?: ButtonProps;
}

export function InterviewCard({ interview, secondAction }: InterviewCardProps): ReactElement {
  const styles = useStyles();
  const { startsAt, meetingUrl, location } = interview;
  const [openAction, copyAction] = getActions(interview);
  return (
    <HeroCard>
      <Row gap="md">
        <View accessible aria-label={format(startsAt, 'd MMMM')} style={styles.date}>
          <Text variant="caption" color="onAccent" allowFontScaling={false}>
            {format(startsAt, 'MMM')}
          </Text>
          <Text variant="title" color="onAccent" allowFontScaling={false}>
            {format(startsAt, 'd')}
          </Text>
        </View>
        <Column flex gap="xxs">
          <Text variant="caption" color="onHeroSecondary">
            {meetingUrl ? 'Video interview' : 'In-person interview'}
          </Text>
          <Text variant="heading" color="onHero">
            {format(startsAt, 'EEEE')}, {formatZonedTime(startsAt)}
          </Text>
          {meetingUrl ? (
            <IconText icon="link-outline" color="onHeroSecondary" numberOfLines={1}>
              {formatUrl(meetingUrl)}
            </IconText>
          ) : null}
          {location ? (
            <IconText icon="location-outline" color="onHeroSecondary" selectable>
              {location}
            </IconText>
          ) : null}
        </Column>
      </Row>
      <AdaptiveRow align="stretch">
        <Button variant="light" size="medium" flex {...openAction} />
        <Button variant="hero" size="medium" flex {...(secondAction ?? copyAction)} />
      </AdaptiveRow>
    </HeroCard>
  );
}

const useStyles = createStyles(({ colors }) => ({
  date: {
    width: 56,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.medium,
    backgroundColor: colors.onHero,
  },
}));
