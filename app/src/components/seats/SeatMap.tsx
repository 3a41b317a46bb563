import {DRIVER_SEAT, type Layout, type Seat} from '@carpool/core';
import {Pressable, StyleSheet, View} from 'react-native';
import {useHaptics} from '../../hooks/useHaptics';
import {t} from '../../i18n';
import {Divider, Row, Stack} from '../basics/layout';
import {Tag} from '../basics/Tag';
import {Titled} from '../basics/Titled';
import {carLength, seatPositions} from './cabin';
import {CarBody} from './CarBody';
import type {SeatKind} from './looks';
import {SeatKey} from './SeatKey';
import {SeatShape} from './SeatShape';

type Mode = 'pick' | 'block' | 'view';

interface Props {
  layout: Layout;
  seats: readonly Seat[];
  /** `pick` offers free seats, `block` free and blocked ones, and `view` none. */
  mode: Mode;
  selectedSeat?: number;
  onPressSeat?: (seatNo: number) => void;
}

const PRESSABLE: Record<Mode, SeatKind[]> = {
  pick: ['available', 'selected'],
  block: ['available', 'blocked'],
  view: [],
};

const KEYED: SeatKind[] = ['available', 'booked', 'blocked', 'selected'];

const aboutRider = ({year, school}: NonNullable<Seat['rider']>) =>
  `${t(`profile.years.${year}`)}, ${school}`;

function labelOf({seatNo, rider}: Seat, kind: SeatKind) {
  return rider && kind === 'booked'
    ? t('drive.seats.bookedBy', {seatNo, name: rider.firstName, about: aboutRider(rider)})
    : t(`drive.seats.label.${kind}`, {seatNo});
}

export function SeatMap({layout, seats, mode, selectedSeat, onPressSeat}: Props) {
  const haptic = useHaptics();
  const kindOf = ({seatNo, state}: Seat): SeatKind => {
    if (seatNo === DRIVER_SEAT) return 'driver';
    return seatNo === selectedSeat && state === 'available' ? 'selected' : state;
  };
  // Blocking needs both of its kinds explained, and a key that stays put while seats change.
  const keyed = KEYED.filter(
    kind =>
      (mode === 'block' && PRESSABLE.block.includes(kind)) ||
      seats.some(seat => kindOf(seat) === kind),
  );
  const riders = seats.flatMap(({seatNo, rider}) => (rider ? [{seatNo, ...rider}] : []));

  return (
    <Stack>
      <View role="group" aria-label={t('drive.seats.map')} style={styles.car}>
        <CarBody length={carLength(layout)} />
        {seatPositions(layout).map(({seatNo, ...position}) => {
          const seat = seats.find(each => each.seatNo === seatNo) ?? {seatNo, state: 'blocked'};
          const kind = kindOf(seat);
          const caption = seat.rider?.firstName ?? t(`drive.seats.kind.${kind}`);
          return (
            <Pressable
              key={seatNo}
              role="button"
              aria-label={labelOf(seat, kind)}
              disabled={!PRESSABLE[mode].includes(kind)}
              onPress={() => {
                haptic('selection');
                onPressSeat?.(seatNo);
              }}
              style={({pressed}) => [styles.seat, position, pressed && styles.pressed]}>
              <SeatShape kind={kind} seatNo={seatNo} caption={caption} />
            </Pressable>
          );
        })}
      </View>
      <SeatKey kinds={keyed} />
      {riders.length > 0 && <Divider />}
      {riders.map(rider => (
        <Row key={rider.seatNo} gap="md">
          <Titled title={rider.firstName} detail={aboutRider(rider)} />
          <Tag tone="info" label={t('drive.seats.number', {seatNo: rider.seatNo})} />
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  car: {alignSelf: 'center'},
  seat: {position: 'absolute'},
  pressed: {opacity: 0.8, transform: [{scale: 0.95}]},
});
