import {useState} from 'react';
import {StatusBar} from 'react-native';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {OfflineStrip, ToastHost} from './components';
import {GestureRoot} from './device/GestureRoot';
import {KeyboardRoot} from './device/KeyboardRoot';
import {Navigation} from './navigation/Navigation';
import {useAppSelector} from './store';
import {startStore} from './startup/startStore';
import {useTheme} from './theme';

function Frame() {
  const {dark, colors} = useTheme();
  const restored = useAppSelector(state => state.session.restored);
  return (
    <GestureRoot style={{flex: 1, backgroundColor: colors.page}}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardRoot>
          <OfflineStrip>{restored && <Navigation />}</OfflineStrip>
          <ToastHost />
        </KeyboardRoot>
      </SafeAreaProvider>
    </GestureRoot>
  );
}

export default function App() {
  const [store] = useState(startStore);
  return (
    <Provider store={store}>
      <Frame />
    </Provider>
  );
}
