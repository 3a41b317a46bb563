import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {Platform} from 'react-native';
import {DriveScreen} from '../screens/drive/DriveScreen';
import {FindScreen} from '../screens/find/FindScreen';
import {ProfileScreen} from '../screens/profile/ProfileScreen';
import {TripsScreen} from '../screens/trips/TripsScreen';
import type {TabParams} from '../routes/params';
import {screenLayout} from './screenLayout';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs() {
  return (
    <Tab.Navigator
      // A browser detaches a tab by taking away its size, which resets its list.
      detachInactiveScreens={Platform.OS !== 'web'}
      screenOptions={{headerShown: false}}
      screenLayout={screenLayout}
      tabBar={props => <TabBar {...props} />}>
      <Tab.Screen name="Find" component={FindScreen} />
      <Tab.Screen name="Drive" component={DriveScreen} />
      <Tab.Screen name="Trips" component={TripsScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
