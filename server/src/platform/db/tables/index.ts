import type {AccountTables} from './accounts';
import type {BookingTables} from './bookings';
import type {ChatTables} from './chat';
import type {FoundationTables} from './foundation';
import type {NoticeTables} from './notices';
import type {OperatorTables} from './operator';
import type {PeopleTables} from './people';
import type {PaymentTables} from './payments';
import type {RouteTables} from './routes';
import type {SafetyTables} from './safety';
import type {AlertTables} from './alerts';
import type {TripTables} from './trips';

export type Tables = FoundationTables &
  AccountTables &
  RouteTables &
  AlertTables &
  SafetyTables &
  TripTables &
  BookingTables &
  PaymentTables &
  PeopleTables &
  ChatTables &
  OperatorTables &
  NoticeTables;
