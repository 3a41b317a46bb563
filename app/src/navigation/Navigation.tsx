import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useDeferredValue, useEffect, useMemo} from 'react';
import {useGetMeQuery} from '../api/me';
import {renewDeviceToken} from '../api/session';
import {showToast} from '../components';
import {OverlayHost} from '../components/dialogs/Overlay';
import {loadDeferredSoon} from '../device/deferred';
import {t} from '../i18n';
import {OfflineBookings} from '../screens/booking/OfflineBookings';
import {NoticeWatcher} from '../screens/notices/NoticeWatcher';
import {YearPrompt} from '../screens/profile/YearPrompt';
import {useAppSelector} from '../store';
import {useTheme} from '../theme';
import {guestLinking, navigationRef, openEarlyPath, studentLinking} from '../routes/linking';
import {RootStack} from './RootStack';
import {useWaitingLink} from './useWaitingLink';

/** Its requests wait for the first screen to be drawn. */
function WhileSignedIn() {
  const token = useAppSelector(state => state.session.token);
  useGetMeQuery();
  useEffect(() => {
    if (token) void renewDeviceToken(token);
  }, [token]);
  return (
    <>
      <NoticeWatcher />
      <OfflineBookings />
      <YearPrompt />
    </>
  );
}

function useNavigationTheme() {
  const {dark, colors} = useTheme();
  return useMemo(() => {
    const {brand, page, card, text, border, danger} = colors;
    return {
      ...DefaultTheme,
      dark,
      colors: {primary: brand, background: page, card, text, border, notification: danger},
    };
  }, [dark, colors]);
}

export function Navigation() {
  const theme = useNavigationTheme();
  const userId = useAppSelector(state => state.session.user?.id);
  const expired = useAppSelector(state => state.session.expired);
  const signedIn = userId !== undefined;
  const drawn = useDeferredValue(true, false);
  const noteScreen = useWaitingLink();

  useEffect(loadDeferredSoon, []);

  useEffect(() => {
    if (expired) showToast(t('common.sessionEnded'), 'info');
  }, [expired]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={signedIn ? studentLinking : guestLinking}
      documentTitle={{formatter: () => t('common.appName')}}
      onStateChange={noteScreen}
      onReady={() => {
        noteScreen();
        openEarlyPath();
      }}>
      <OverlayHost>
        {/* The key drops one student's screens at once, before they could draw without their data. */}
        <RootStack key={userId} signedIn={signedIn} />
        {signedIn && drawn && <WhileSignedIn />}
      </OverlayHost>
    </NavigationContainer>
  );
}
