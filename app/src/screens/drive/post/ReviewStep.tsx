import {formatPrice, parsePrice, placeName} from '@carpool/core';
import {Card, MenuRow, Stack, Text} from '../../../components';
import {CompactPersonCard} from '../../../components/person/PersonCard';
import {luggageLabel} from '../../../format/luggage';
import {formatDateTime, routeLabel} from '../../../format/time';
import {useMe, useRedrawAtMidnight} from '../../../hooks';
import {t} from '../../../i18n';
import {readDeparture} from '../departure';
import {carName} from '../describe';
import {PickupNoteField} from '../PickupNoteField';
import {earningsLine} from '../price/Earnings';
import {Anchor} from './ProblemScroll';
import type {Posting} from './usePosting';

export function ReviewStep({
  draft,
  route,
  stops,
  car,
  seats,
  refused,
  edit,
  setAskingForBank,
}: Posting) {
  useRedrawAtMidnight();
  const me = useMe();
  const {origin, dest, vias} = draft;
  const {departAt, problem} = readDeparture(draft.departure, origin.timeZone);
  const {cents} = parsePrice(draft.price);
  const towns = vias.map(via => placeName(via)).join(' and ');
  const schedule = [
    departAt ? formatDateTime(departAt, origin.timeZone) : problem,
    vias.length > 0 &&
      t('drive.route.viaName', {name: [route.currentData?.via, towns].filter(Boolean).join(' · ')}),
    stops && t('drive.route.stops', {count: stops.length - 2}),
  ];

  return (
    <>
      <Card divided padded={false}>
        <MenuRow
          icon="map-marker-path"
          label={dest ? routeLabel(origin, dest) : t('drive.route.chooseDest')}
          detail={schedule.filter(Boolean).join('\n')}
          onPress={() => edit({step: 0})}
        />
        <MenuRow
          icon="car-seat"
          label={car ? t('drive.seats.offered', {count: seats}) : t('drive.car.notLoaded')}
          detail={
            car &&
            [carName(car), draft.luggage && luggageLabel(draft.luggage)].filter(Boolean).join('\n')
          }
          onPress={() => edit({step: 1})}
        />
        <MenuRow
          icon="cash"
          label={
            cents ? `${formatPrice(cents)} ${t('drive.price.perSeat')}` : t('drive.steps.price')
          }
          detail={[
            cents && earningsLine(cents, seats),
            draft.partWayFares && t('drive.partWay.summary'),
          ]
            .filter(Boolean)
            .join('\n')}
          onPress={() => edit({step: 2})}
        />
      </Card>
      {!me.hasPayoutAccount && (
        <Card dashed padded={false}>
          <MenuRow
            icon="bank-outline"
            label={t('drive.review.payoutMissing')}
            detail={t('drive.review.payoutHelp')}
            onPress={() => setAskingForBank(true)}
          />
        </Card>
      )}
      <Anchor field="pickupNote">
        <PickupNoteField
          value={draft.pickupNote}
          error={refused.fields.pickupNote}
          onChangeText={pickupNote => edit({pickupNote})}
        />
      </Anchor>
      <Stack gap="xs">
        <Text variant="metaStrong">{t('drive.review.seenAs')}</Text>
        <Card>
          <CompactPersonCard role="driver" person={me} />
        </Card>
      </Stack>
      <Text variant="meta">{t('drive.review.terms')}</Text>
    </>
  );
}
