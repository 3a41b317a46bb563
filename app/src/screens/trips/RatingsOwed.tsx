import {useRatingsOwedQuery} from '../../api/bookings';
import {formatDate, routeLabel} from '../../format/time';
import {useRefetchOnFocus} from '../../hooks';
import {RatingPrompt} from '../booking/RatingPrompt';

// More would push the trips themselves off the screen. The next ones follow as these are given.
const MAX_PROMPTS = 2;

export function RatingsOwed() {
  const query = useRatingsOwedQuery();
  useRefetchOnFocus(query);
  return query.currentData?.bookings.slice(0, MAX_PROMPTS).map(booking => {
    const {id, pickup, dropoff} = booking;
    const day = formatDate(pickup.at, pickup.place.timeZone);
    const detail = `${routeLabel(pickup.place, dropoff.place)} • ${day}`;
    return <RatingPrompt key={id} booking={booking} detail={detail} />;
  });
}
