import type {Feature} from '../../platform/http/feature';
import {withdrawClaim} from './bookings/absence';
import {bookingNotices} from './bookings/notices';
import {addBookingRoutes} from './bookings/routes';
import {addCarRoutes} from './cars/routes';
import {forgetDriver} from './forget';
import {retryPayouts} from './payouts/account';
import {addPayoutRoutes} from './payouts/routes';
import {settleBooking} from './states/settle';
import {tripDeadlines} from './trips/deadlines';
import {addTripRoutes} from './trips/routes';

export {absenceDisputed, claimOrDispute} from './bookings/absence';
export {bookSeat} from './bookings/book';
export {enterCode} from './bookings/enter-code';
export {refundBooking} from './bookings/operator-refund';
export {stopAt} from './bookings/stops';
export {withdrawFromRides} from './bookings/withdraw';
export {addCar} from './cars/garage';
export {setPayoutAccount} from './payouts/account';
export {bookingChanged, ridesCompleted, seatsFreed, tripChanged, tripPosted} from './states/events';
export type {BookingRow, LockedBooking, TripRow} from './states/lock';
export {cancellationOf} from './states/rules';
export {loadBooking} from './bookings/load';
export {completeTrip} from './trips/end-trip';
export {findRoute, findRouteVia} from './trips/find-route';
export {postTrip} from './trips/post-trip';
export {requireDriverOf} from './trips/require-driver';
export {endsOf, timeAtStop} from './trips/summary';

export const rides: Feature = {
  routes(app, services) {
    addCarRoutes(app, services);
    addTripRoutes(app, services);
    addBookingRoutes(app, services);
    addPayoutRoutes(app, services);
  },
  deadlines: {...tripDeadlines, settle_booking: settleBooking, retry_payouts: retryPayouts},
  subscriptions: [...bookingNotices, withdrawClaim, forgetDriver],
};
