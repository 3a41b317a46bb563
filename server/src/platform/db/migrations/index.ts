import foundation from './001-foundation';
import accounts from './002-accounts';
import routes from './003-routes';
import trips from './004-trips';
import bookings from './005-bookings';
import payments from './006-payments';
import people from './007-people';
import search from './008-search';
import chat from './009-chat';
import notices from './010-notices';
import safety from './011-safety';
import fares from './013-fares';
import operator from './014-operator';
import secret from './015-secret';
import history from './018-history';
import cars from './020-cars';
import tripOptions from './021-trip-options';
import availability from './022-availability';
import driverRating from './023-driver-rating';
import outbox from './024-outbox';
import rideStates from './025-ride-states';
import idempotency from './026-idempotency';
import searchAndFares from './027-search-and-fares';
import formerRoute from './028-former-route';
import fairCards from './029-fair-cards';
import alerts from './030-alerts';
import statusAction from './031-status-action';
import absences from './032-absences';
import plates from './033-plates';
import optionalMail from './034-optional-mail';
import quotaCounts from './035-quota-counts';
import photosAndNotices from './036-photos-and-notices';
import alertChanges from './037-alert-changes';

/** Applied in name order. A released migration never changes: add a new one. */
export const migrations: Record<string, string> = {
  '001-foundation': foundation,
  '002-accounts': accounts,
  '003-routes': routes,
  '004-trips': trips,
  '005-bookings': bookings,
  '006-payments': payments,
  '007-people': people,
  '008-search': search,
  '009-chat': chat,
  '010-notices': notices,
  '011-safety': safety,
  '013-fares': fares,
  '014-operator': operator,
  '015-secret': secret,
  '018-history': history,
  '020-cars': cars,
  '021-trip-options': tripOptions,
  '022-availability': availability,
  '023-driver-rating': driverRating,
  '024-outbox': outbox,
  '025-ride-states': rideStates,
  '026-idempotency': idempotency,
  '027-search-and-fares': searchAndFares,
  '028-former-route': formerRoute,
  '029-fair-cards': fairCards,
  '030-alerts': alerts,
  '031-status-action': statusAction,
  '032-absences': absences,
  '033-plates': plates,
  '034-optional-mail': optionalMail,
  '035-quota-counts': quotaCounts,
  '036-photos-and-notices': photosAndNotices,
  '037-alert-changes': alertChanges,
};
