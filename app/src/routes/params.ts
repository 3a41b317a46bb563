import type {ChosenStops, Unsubscribe} from '@carpool/core';
import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {
  useNavigation,
  type CompositeScreenProps,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {StackNavigationProp, StackScreenProps} from '@react-navigation/stack';

export type TabParams = {
  /** `openLatest` shows the results of the most recent search. */
  Find: {openLatest?: boolean} | undefined;
  /** Fills the draft in from an earlier trip, or from the places and day of a wanted ride. */
  Drive:
    | {
        fromTripId?: string;
        reverse?: boolean;
        origin?: string;
        dest?: string;
        date?: string;
        alert?: string;
      }
    | undefined;
  Trips: undefined;
  Profile: undefined;
};

/** Any signed-out screen can carry `next`, the path that waits for sign-in. */
type Next = {next?: string};

export type StackParams = {
  Welcome: Next | undefined;
  SignUp: undefined;
  CheckInbox: {email: string};
  SignIn: undefined;
  ForgotPassword: {email: string} | undefined;

  Verify: {token?: string} | undefined;
  ResetPassword: {token?: string} | undefined;
  Unsubscribe: Partial<Record<keyof Unsubscribe, string>> | undefined;
  Terms: undefined;
  DemoMail: undefined;

  Tabs: NavigatorScreenParams<TabParams> | undefined;
  WantedRides: undefined;
  RideDetails: {tripId: string} & ChosenStops;
  Checkout: {tripId: string; seatNo: number} & ChosenStops;
  YourBooking: {bookingId: string};
  MyTrip: {tripId: string};
  Payouts: undefined;
  PayoutSettings: undefined;
  Person: {userId: string};
  EditProfile: undefined;
  Rate: {bookingId: string};
  Chat: {bookingId: string};
  Notices: undefined;
  MailSettings: undefined;
  Report: {userId: string; bookingId?: string};
  Blocked: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = StackScreenProps<StackParams, Name>;

export type TabProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  StackScreenProps<StackParams>
>;

export const useAppNavigation = () => useNavigation<StackNavigationProp<StackParams>>();
