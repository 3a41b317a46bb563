import {offeredSeats, unbookedSeats, type Layout, type Seat} from '@carpool/core';
import {FieldError, Stack, Text} from '../../components';
import {SeatMap} from '../../components/seats/SeatMap';
import {t} from '../../i18n';

interface Props {
  layout: Layout;
  blockedSeats: number[];
  bookedSeats?: Seat[];
  onChange: (blockedSeats: number[]) => void;
  error?: string;
}

export function SeatBlocker({layout, blockedSeats, bookedSeats = [], onChange, error}: Props) {
  const seats = unbookedSeats(layout, blockedSeats).map(
    seat => bookedSeats.find(({seatNo}) => seatNo === seat.seatNo) ?? seat,
  );
  const toggle = (seatNo: number) =>
    onChange(
      blockedSeats.includes(seatNo)
        ? blockedSeats.filter(other => other !== seatNo)
        : [...blockedSeats, seatNo],
    );
  return (
    <Stack>
      <Stack gap="xxs">
        <Text aria-live="polite" variant="subheading">
          {t('drive.seats.offered', {count: offeredSeats(layout, blockedSeats).length})}
        </Text>
        <Text variant="meta">{t('drive.seats.blockHelp')}</Text>
        <FieldError>{error}</FieldError>
      </Stack>
      <SeatMap mode="block" layout={layout} seats={seats} onPressSeat={toggle} />
    </Stack>
  );
}
