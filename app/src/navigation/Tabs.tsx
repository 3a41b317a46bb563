import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {Platform} from 'react-native';
import {FindScreen} from '../screens/find/FindScreen';
import type {TabParams} from '../routes/params';
import {later} from './later';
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
      <Tab.Screen name="Drive" getComponent={later('DriveScreen')} />
      <Tab.Screen name="Trips" getComponent={later('TripsScreen')} />
      <Tab.Screen name="Profile" getComponent={later('ProfileScreen')} />
    </Tab.Navigator>
  );
}
