import {
  earningsAt,
  fareFor,
  formatMoney,
  formatPrice,
  milesBetween,
  MIN_PRICE_CENTS,
  placeName,
  type RouteStop,
} from '@carpool/core';
import {Card, ReceiptRow, Stack, Text, ToggleRow} from '../../../components';
import {t} from '../../../i18n';
import {makeStyles} from '../../../theme';
import {mainStops} from './mainStops';

interface Props {
  /** Undefined while the price is half typed. */
  cents?: number;
  stops?: RouteStop[];
  value: boolean;
  onChange: (offered: boolean) => void;
}

export function PartWayFares({cents, stops, value, onChange}: Props) {
  return (
    <Card divided padded={false}>
      <ToggleRow
        inset
        label={t('drive.partWay.label')}
        detail={
          value
            ? t('drive.partWay.on', {min: formatPrice(MIN_PRICE_CENTS)})
            : t('drive.partWay.off')
        }
        value={value}
        onChange={onChange}
      />
      {value && stops && <Fares cents={cents} stops={stops} />}
    </Card>
  );
}

function Fares({cents, stops}: {cents?: number; stops: RouteStop[]}) {
  const styles = useStyles();
  const start = stops[0]!;
  const shown = mainStops(stops);

  function fareTo(stop: RouteStop) {
    if (cents === undefined) return '—';
    const fare = fareFor({priceCents: cents, partWayFares: true}, milesBetween(stops, start, stop));
    const share = formatMoney(earningsAt(fare, 1).perSeatCents);
    return t('drive.partWay.fare', {fare: formatPrice(fare), share});
  }

  return (
    <Stack gap="sm" style={styles.fares}>
      <Text variant="metaStrong" color="muted">
        {shown.length > 0
          ? t('drive.partWay.from', {origin: placeName(start.place)})
          : t('drive.partWay.noStops')}
      </Text>
      {shown.map(stop => (
        <ReceiptRow key={stop.place.id} label={placeName(stop.place)} value={fareTo(stop)} />
      ))}
    </Stack>
  );
}

const useStyles = makeStyles(({space}) => ({fares: {padding: space.lg}}));
