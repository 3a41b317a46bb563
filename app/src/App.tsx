import {useEffect, useState} from 'react';
import {StatusBar} from 'react-native';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {ChangeStrip, OfflineStrip, ToastHost} from './components';
import {CheckingContext} from './components/basics/CheckingContext';
import {GestureRoot} from './device/GestureRoot';
import {KeyboardRoot} from './device/KeyboardRoot';
import {Navigation} from './navigation/Navigation';
import {useAppSelector} from './store';
import {beingChecked} from './store/changes';
import {startStore} from './startup/startStore';
import {AppearanceProvider, useTheme} from './theme';

/** Drawn straight from the store's change, the first screen would run its effects before its paint. */
function Screens() {
  const restored = useAppSelector(state => state.session.restored);
  const [shown, setShown] = useState(restored);
  useEffect(() => {
    const timer = setTimeout(() => setShown(restored));
    return () => clearTimeout(timer);
  }, [restored]);
  return shown && <Navigation />;
}

function Frame() {
  const {dark, colors} = useTheme();
  const checking = useAppSelector(state => beingChecked(state) !== undefined);
  return (
    <GestureRoot style={{flex: 1, backgroundColor: colors.page}}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardRoot>
          <CheckingContext value={checking}>
            <OfflineStrip>
              <ChangeStrip>
                <Screens />
              </ChangeStrip>
            </OfflineStrip>
          </CheckingContext>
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
      <AppearanceProvider>
        <Frame />
      </AppearanceProvider>
    </Provider>
  );
}
