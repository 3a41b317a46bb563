import {formatMoney, type Earning, type Payout} from '@carpool/core';
import moment from 'moment-timezone';
import {Card, IconDisc, Row, Stack, Tag, Text} from '../../components';
import {formatDay} from '../../format/time';
import {useRedrawAtMidnight} from '../../hooks';
import {t} from '../../i18n';
import {useLargeText} from '../../theme';

const LOOKS = {
  upcoming: {name: 'clock-outline', tone: 'info'},
  scheduled: {name: 'clock-outline', tone: 'warning'},
  paid: {name: 'arrow-bottom-left', tone: 'success'},
  failed: {name: 'alert-circle-outline', tone: 'danger'},
} as const;

export function PayoutRow({payout}: {payout: Payout | Earning}) {
  useRedrawAtMidnight();
  const stacked = useLargeText();
  const status = 'status' in payout ? payout.status : 'upcoming';
  const look = LOOKS[status];
  const day = 'createdAt' in payout && formatDay(moment(payout.createdAt).format('YYYY-MM-DD'));
  const facts = [payout.riderName, t(`payouts.reason.${payout.reason}`), day];
  const Line = stacked ? Stack : Row;
  return (
    <Card testID="payout">
      <Line accessible gap="md">
        {!stacked && <IconDisc {...look} />}
        <Stack grow={!stacked} gap="xxs">
          <Text variant="bodyStrong">
            {t('payouts.route', {from: payout.originName, to: payout.destName})}
          </Text>
          <Text variant="meta">{facts.filter(Boolean).join(' • ')}</Text>
        </Stack>
        <Stack gap="xs" align={stacked ? 'flex-start' : 'flex-end'}>
          <Text variant="price" color={status === 'paid' ? 'money' : 'text'}>
            {formatMoney(payout.amountCents)}
          </Text>
          <Row>
            <Tag label={t(`payouts.status.${status}`)} tone={look.tone} />
          </Row>
        </Stack>
      </Line>
    </Card>
  );
}
