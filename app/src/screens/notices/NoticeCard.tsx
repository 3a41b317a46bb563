import type {Notice} from '@carpool/core';
import moment from 'moment-timezone';
import {Card, IconDisc, Row, Stack, Text, UnreadDot} from '../../components';
import {formatDateTime, spoken} from '../../format/time';
import {useRedrawAtMidnight} from '../../hooks';
import {t} from '../../i18n';
import {openPath} from '../../routes/linking';
import {useLargeText} from '../../theme';

const LOOKS = {
  booking: {name: 'car-outline', tone: 'brand'},
  money: {name: 'wallet-outline', tone: 'success'},
  alert: {name: 'map-marker-alert-outline', tone: 'info'},
  message: {name: 'message-text-outline', tone: 'info'},
  rating: {name: 'star-outline', tone: 'warning'},
} as const;

export function NoticeCard({notice, isNew}: {notice: Notice; isNew: boolean}) {
  useRedrawAtMidnight();
  const {kind, title, body, path, createdAt} = notice;
  const when = formatDateTime(createdAt, moment.tz.guess());
  const label = [isNew && t('notices.new'), title, body, when].filter(Boolean).join(', ');
  return (
    <Card label={spoken(label)} onPress={() => openPath(path)}>
      <Row gap="md" align="flex-start">
        {!useLargeText() && <IconDisc {...LOOKS[kind]} />}
        <Stack grow gap="xxs">
          <Text variant="name">{title}</Text>
          <Text>{body}</Text>
          <Text variant="meta">{when}</Text>
        </Stack>
        {isNew && <UnreadDot />}
      </Row>
    </Card>
  );
}
