import {createStackNavigator} from '@react-navigation/stack';
import {lazy} from 'react';
import {Platform} from 'react-native';
import {useReducedMotion} from '../device/reducedMotion';
import {CheckInboxScreen} from '../screens/auth/CheckInboxScreen';
import {DemoMailScreen} from '../screens/auth/DemoMailScreen';
import {ForgotPasswordScreen} from '../screens/auth/ForgotPasswordScreen';
import {ResetPasswordScreen} from '../screens/auth/ResetPasswordScreen';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {SignUpScreen} from '../screens/auth/SignUpScreen';
import {TermsScreen} from '../screens/auth/TermsScreen';
import {VerifyScreen} from '../screens/auth/VerifyScreen';
import {WelcomeScreen} from '../screens/auth/WelcomeScreen';
import {YourBookingScreen} from '../screens/booking/YourBookingScreen';
import {CheckoutScreen} from '../screens/booking/CheckoutScreen';
import {MyTripScreen} from '../screens/drive/MyTripScreen';
import {WantedRidesScreen} from '../screens/find/alerts/WantedRidesScreen';
import {MailSettingsScreen} from '../screens/notices/MailSettingsScreen';
import {NoticesScreen} from '../screens/notices/NoticesScreen';
import {UnsubscribeScreen} from '../screens/notices/UnsubscribeScreen';
import {PayoutSettingsScreen} from '../screens/payouts/PayoutSettingsScreen';
import {PayoutsScreen} from '../screens/payouts/PayoutsScreen';
import {EditProfileScreen} from '../screens/profile/EditProfileScreen';
import {PersonScreen} from '../screens/profile/PersonScreen';
import {RateScreen} from '../screens/profile/RateScreen';
import {BlockedScreen} from '../screens/safety/BlockedScreen';
import {DeleteAccountScreen} from '../screens/safety/DeleteAccountScreen';
import {ReportScreen} from '../screens/safety/ReportScreen';
import {RideDetailsScreen} from '../screens/trip/RideDetailsScreen';
import type {StackParams} from '../routes/params';
import {screenLayout} from './screenLayout';
import {Tabs} from './Tabs';

const ChatScreen = lazy(async () => ({
  default: (await import('../screens/chat/ChatScreen')).ChatScreen,
}));

const Stack = createStackNavigator<StackParams>();

export function RootStack({signedIn}: {signedIn: boolean}) {
  const still = useReducedMotion() || Platform.OS === 'web';
  return (
    <Stack.Navigator
      screenLayout={screenLayout}
      screenOptions={{
        headerShown: false,
        cardStyle: {flex: 1},
        animation: still ? 'none' : 'default',
        // Without animation a covered screen would lose its size, and its list its scroll position.
        detachPreviousScreen: !still,
      }}>
      {signedIn ? (
        <>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="WantedRides" component={WantedRidesScreen} />
          <Stack.Screen name="RideDetails" component={RideDetailsScreen} />
          <Stack.Screen name="Checkout" component={CheckoutScreen} />
          <Stack.Screen name="YourBooking" component={YourBookingScreen} />
          <Stack.Screen name="MyTrip" component={MyTripScreen} />
          <Stack.Screen name="Payouts" component={PayoutsScreen} />
          <Stack.Screen name="PayoutSettings" component={PayoutSettingsScreen} />
          <Stack.Screen name="Person" component={PersonScreen} />
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
          <Stack.Screen name="Rate" component={RateScreen} />
          <Stack.Screen name="Chat" component={ChatScreen} />
          <Stack.Screen name="Notices" component={NoticesScreen} />
          <Stack.Screen name="MailSettings" component={MailSettingsScreen} />
          <Stack.Screen name="Report" component={ReportScreen} />
          <Stack.Screen name="Blocked" component={BlockedScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        </>
      ) : (
        <>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
          <Stack.Screen name="CheckInbox" component={CheckInboxScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
        </>
      )}
      <Stack.Screen name="Verify" component={VerifyScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      <Stack.Screen name="Unsubscribe" component={UnsubscribeScreen} />
      <Stack.Screen name="Terms" component={TermsScreen} />
      <Stack.Screen name="DemoMail" component={DemoMailScreen} />
    </Stack.Navigator>
  );
}
