import {createStackNavigator} from '@react-navigation/stack';
import {lazy} from 'react';
import {Platform} from 'react-native';
import {useReducedMotion} from '../device/reducedMotion';
import {WelcomeScreen} from '../screens/auth/WelcomeScreen';
import type {StackParams} from '../routes/params';
import {later} from './later';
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
          <Stack.Screen name="WantedRides" getComponent={later('WantedRidesScreen')} />
          <Stack.Screen name="RideDetails" getComponent={later('RideDetailsScreen')} />
          <Stack.Screen name="Checkout" getComponent={later('CheckoutScreen')} />
          <Stack.Screen name="YourBooking" getComponent={later('YourBookingScreen')} />
          <Stack.Screen name="MyTrip" getComponent={later('MyTripScreen')} />
          <Stack.Screen name="Payouts" getComponent={later('PayoutsScreen')} />
          <Stack.Screen name="PayoutSettings" getComponent={later('PayoutSettingsScreen')} />
          <Stack.Screen name="Person" getComponent={later('PersonScreen')} />
          <Stack.Screen name="EditProfile" getComponent={later('EditProfileScreen')} />
          <Stack.Screen name="Rate" getComponent={later('RateScreen')} />
          <Stack.Screen name="Chat" component={ChatScreen} />
          <Stack.Screen name="Notices" getComponent={later('NoticesScreen')} />
          <Stack.Screen name="MailSettings" getComponent={later('MailSettingsScreen')} />
          <Stack.Screen name="Report" getComponent={later('ReportScreen')} />
          <Stack.Screen name="Blocked" getComponent={later('BlockedScreen')} />
          <Stack.Screen name="DeleteAccount" getComponent={later('DeleteAccountScreen')} />
        </>
      ) : (
        <>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="SignUp" getComponent={later('SignUpScreen')} />
          <Stack.Screen name="CheckInbox" getComponent={later('CheckInboxScreen')} />
          <Stack.Screen name="SignIn" getComponent={later('SignInScreen')} />
          <Stack.Screen name="ForgotPassword" getComponent={later('ForgotPasswordScreen')} />
        </>
      )}
      <Stack.Screen name="Verify" getComponent={later('VerifyScreen')} />
      <Stack.Screen name="ResetPassword" getComponent={later('ResetPasswordScreen')} />
      <Stack.Screen name="Unsubscribe" getComponent={later('UnsubscribeScreen')} />
      <Stack.Screen name="Terms" getComponent={later('TermsScreen')} />
      <Stack.Screen name="DemoMail" getComponent={later('DemoMailScreen')} />
    </Stack.Navigator>
  );
}
