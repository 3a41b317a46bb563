import type {AccountTables} from './accounts';
import type {BookingTables} from './bookings';
import type {FoundationTables} from './foundation';
import type {NoticeTables} from './notices';
import type {PeopleTables} from './people';
import type {RouteTables} from './routes';
import type {TripTables} from './trips';

export type Tables = FoundationTables &
  AccountTables &
  RouteTables &
  TripTables &
  BookingTables &
  PeopleTables &
  NoticeTables;
