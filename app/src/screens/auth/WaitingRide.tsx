import {formatPrice, type Preview} from '@carpool/core';
import {toApiError} from '../../api';
import {usePreviewQuery} from '../../api/previews';
import {Card, Row, RouteTimeline, SkeletonCards, Stack, Tag, Text} from '../../components';
import {Headline} from '../../components/basics/Headline';
import {placeLabel} from '../../format/places';
import {formatDay, formatStopDateTime} from '../../format/time';
import {t} from '../../i18n';

function RideFacts({status, origin, dest, date, ride}: Preview) {
  const when = ride
    ? formatStopDateTime({place: origin, at: ride.pickupAt}, ride.departAt)
    : date && formatDay(date, origin.timeZone);
  const stops = [origin, dest].map(place => ({
    title: placeLabel(place),
    muted: status !== 'open' && status !== 'wanted',
  }));
  return (
    <Card>
      {Boolean(when) && <Text variant="bodyStrong">{when}</Text>}
      <RouteTimeline compact stops={stops} />
      {ride && status === 'open' && (
        <Row wrap justify="space-between">
          <Tag tone="info" label={t('auth.waiting.seatsLeft', {count: ride.seatsFree})} />
          <Text variant="subheading" color="money">
            {t('auth.waiting.fare', {fare: formatPrice(ride.fareCents)})}
          </Text>
        </Row>
      )}
    </Card>
  );
}

/** What a signed-out visitor sees of the ride, or the wanted ride, that a link brought her for. */
export function WaitingRide({path}: {path: string}) {
  const {currentData, error} = usePreviewQuery(path);
  if (!currentData && !error) return <SkeletonCards count={1} />;
  const gone = error && toApiError(error).status === 404;
  const state = gone ? 'gone' : (currentData?.status ?? 'unknown');
  return (
    <Stack gap="lg">
      <Headline
        variant="hero"
        gap="sm"
        title={t(`auth.waiting.${state}.title`)}
        message={t(`auth.waiting.${state}.text`)}
      />
      {currentData && !gone && <RideFacts {...currentData} />}
    </Stack>
  );
}
