import {formatPrice, type TripSummary} from '@carpool/core';
import moment from 'moment-timezone';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {usePostedTripsInfiniteQuery} from '../../../api/trips';
import {Icon} from '../../../components';
import {DiscRow} from '../../../components/lists/DiscRow';
import {Section} from '../../../components/basics/Section';
import {formatTime, routeLabel, spoken} from '../../../format/time';
import {t} from '../../../i18n';
import {useAppNavigation} from '../../../routes/params';

const SHOWN = 3;

/** Each route's latest trip, so that a copy lands in the first week that has none. */
function latestOfEachRoute(trips: TripSummary[]) {
  const newestFirst = trips
    .filter(({status}) => status !== 'cancelled')
    .sort((a, b) => Date.parse(b.departAt) - Date.parse(a.departAt));
  return newestFirst.filter(
    trip =>
      trip ===
      newestFirst.find(
        ({origin, dest}) => origin.id === trip.origin.id && dest.id === trip.dest.id,
      ),
  );
}

function habitOf({departAt, origin: {timeZone}, priceCents}: TripSummary) {
  const weekday = moment.tz(departAt, timeZone).format('dddd');
  return `${weekday} • ${formatTime(departAt, timeZone)} · ${formatPrice(priceCents)}`;
}

/** The driver's routes, each a tap away from a filled-in draft. */
export function UsualTrips({whenNone}: {whenNone: ReactElement}) {
  const navigation = useAppNavigation();
  const lists = [usePostedTripsInfiniteQuery('upcoming'), usePostedTripsInfiniteQuery('past')];
  if (lists.some(({isLoading}) => isLoading)) return null;
  const trips = latestOfEachRoute(lists.flatMap(({data}) => data?.pages[0]?.trips ?? []));
  if (trips.length === 0) return whenNone;
  return (
    <Section title={t('drive.route.usual')} gap="xs">
      <View>
        {trips.slice(0, SHOWN).map(trip => {
          const [title, detail] = [routeLabel(trip.origin, trip.dest), habitOf(trip)];
          return (
            <DiscRow
              key={trip.id}
              icon="repeat"
              tone="brand"
              title={title}
              detail={detail}
              label={spoken(`${title} · ${detail}`)}
              trailing={<Icon name="chevron-right" color="muted" />}
              onPress={() =>
                navigation.navigate('Tabs', {screen: 'Drive', params: {fromTripId: trip.id}})
              }
            />
          );
        })}
      </View>
    </Section>
  );
}
