import {useState} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {OfflineStrip, ToastHost} from './components';
import {KeyboardRoot} from './device/KeyboardRoot';
import {Navigation} from './navigation/Navigation';
import {useAppSelector} from './store';
import {startStore} from './store/start';
import {useTheme} from './theme';

function Frame() {
  const {dark, colors} = useTheme();
  const restored = useAppSelector(state => state.session.restored);
  return (
    <GestureHandlerRootView style={{flex: 1, backgroundColor: colors.page}}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardRoot>
          <OfflineStrip>{restored && <Navigation />}</OfflineStrip>
          <ToastHost />
        </KeyboardRoot>
      </SafeAreaProvider>
    </GestureHandlerRootView>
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
