import {useIsFocused} from '@react-navigation/native';
import {Component, Suspense, type PropsWithChildren, type ReactElement} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {EmptyState, Screen, SkeletonCards} from '../components';
import {t} from '../i18n';

/** A screen that fails to draw offers a retry and the way back, and the rest of the app lives on. */
class CrashBoundary extends Component<PropsWithChildren, {crashed: boolean}> {
  override state = {crashed: false};

  static getDerivedStateFromError = () => ({crashed: true});

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen title={t('common.appName')}>
        <EmptyState
          icon="alert-circle-outline"
          title={t('common.loadFailed')}
          action={{label: t('common.retry'), onPress: () => this.setState({crashed: false})}}
        />
      </Screen>
    );
  }
}

function ScreenFrame({children}: PropsWithChildren) {
  // In a browser, a covered screen would otherwise still take keyboard focus.
  const covered = !useIsFocused() && Platform.OS === 'web';
  const loading = (
    <Screen title={t('common.loading')}>
      <SkeletonCards />
    </Screen>
  );
  return (
    <View style={[styles.frame, covered && styles.covered]}>
      <CrashBoundary>
        <Suspense fallback={loading}>{children}</Suspense>
      </CrashBoundary>
    </View>
  );
}

export const screenLayout = ({children}: {children: ReactElement}) => (
  <ScreenFrame>{children}</ScreenFrame>
);

const styles = StyleSheet.create({
  frame: {flex: 1},
  covered: {contentVisibility: 'hidden'} as object,
});
