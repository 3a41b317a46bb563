/** The queries whose last answers are kept on the phone and given back when there is no network. */
export const OFFLINE_ENDPOINTS = [
  'getTripBookings',
  'getTrip',
  'getBooking',
  'getMyTrips',
  'getMyBookings',
];
