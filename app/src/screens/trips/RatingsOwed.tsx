import {useRatingsOwedQuery} from '../../api/bookings';
import {useRedrawAtMidnight, useRefetchOnFocus} from '../../hooks';
import {RatingPrompt} from '../booking/RatingPrompt';
import {describeLeg} from '../../components/ride/leg';

// More would push the trips themselves off the screen. The next ones follow as these are given.
const MAX_PROMPTS = 2;

export function RatingsOwed() {
  useRedrawAtMidnight();
  const query = useRatingsOwedQuery();
  useRefetchOnFocus(query);
  return query.currentData?.bookings
    .slice(0, MAX_PROMPTS)
    .map(booking => (
      <RatingPrompt key={booking.id} booking={booking} detail={describeLeg(booking)} />
    ));
}
