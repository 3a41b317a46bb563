import {
  parsePrice,
  type Directions,
  type DirectionsQuery,
  type KnownTerms,
  type RouteStop,
} from '@carpool/core';
import {useDirectionsQuery} from '../../../api/trips';
import {Banner, Skeleton, Stack} from '../../../components';
import {t} from '../../../i18n';
import {PriceSuits} from '../demand/PriceSuits';
import {Earnings} from './Earnings';
import {PartWayFares} from './PartWayFares';
import {PriceAdvice} from './PriceAdvice';
import {PriceControl} from './PriceControl';
import {priceText} from './usePriceControl';

interface Props {
  ride: DirectionsQuery;
  terms: KnownTerms;
  /** Shown until the day's own answer comes. */
  known?: Directions;
  /** The free ones. */
  seats: number;
  bookedFares?: number[];
  stops?: RouteStop[];
  partWayFares: boolean;
  onPartWayFares: (offered: boolean) => void;
  value: string;
  onChange: (text: string) => void;
  error?: string;
}

/** The price control with what it earns and what others ask: the same for posting and repricing. */
export function PriceEditor({
  ride,
  terms,
  known,
  seats,
  bookedFares = [],
  stops,
  partWayFares,
  onPartWayFares,
  ...field
}: Props) {
  const query = useDirectionsQuery(ride);
  const directions = query.currentData ?? known;
  const {cents} = parsePrice(field.value);
  return (
    <Stack>
      <PriceControl
        {...field}
        suggestedCents={directions?.suggestedPriceCents}
        band={directions?.suggestion}
      />
      {stops && cents !== undefined && (
        <PriceSuits
          drive={{...ride, ...terms}}
          stops={stops}
          price={{priceCents: cents, partWayFares}}
        />
      )}
      <Earnings {...{cents, seats, bookedFares, partWayFares}} miles={directions?.miles} />
      <PartWayFares cents={cents} stops={stops} value={partWayFares} onChange={onPartWayFares} />
      {directions ? (
        <PriceAdvice
          directions={directions}
          cents={cents}
          onUse={suggested => field.onChange(priceText(suggested))}
        />
      ) : query.isError ? (
        <Banner
          message={t('drive.price.noSuggestion')}
          action={{label: t('common.retry'), onPress: query.refetch}}
        />
      ) : (
        <Skeleton height={136} />
      )}
    </Stack>
  );
}
