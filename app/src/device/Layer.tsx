import {Portal, PortalProvider} from '@gorhom/portal';
import {NavigationContext, NavigationRouteContext} from '@react-navigation/native';
import {
  Component,
  Fragment,
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useState,
  type PropsWithChildren,
} from 'react';
import {BackHandler, Keyboard, StyleSheet, View} from 'react-native';
import type {LayerProps} from './types';

/** Layers are drawn after `children`, and before whatever follows the host. */
export function LayerHost({covered, children}: PropsWithChildren<{covered: boolean}>) {
  return (
    <View style={styles.fill}>
      <PortalProvider>
        <View collapsable={false} aria-hidden={covered} style={styles.fill}>
          {children}
        </View>
      </PortalProvider>
    </View>
  );
}

/** What follows the host is already above every layer. */
export const AboveLayers = Fragment;

/**
 * Lies over the screens in the app's own window. A `Modal` is a second window on Android, whose
 * keyboard the bottom sheet never hears of. Of the contexts inside the host, only the screen's
 * navigation reaches `children`.
 */
export function Layer({covered, onClose, children}: LayerProps) {
  const id = useId();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const [crash, setCrash] = useState<Error>();
  const close = useEffectEvent(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    // The newest listener is asked first, so Back closes the top layer.
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => back.remove();
  }, []);

  if (crash) throw crash;
  return (
    <Portal>
      <View
        key={id}
        collapsable={false}
        role="dialog"
        aria-modal={!covered}
        aria-hidden={covered}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}>
        <NavigationContext value={navigation}>
          <NavigationRouteContext value={route}>
            <CrashRelay onCrash={setCrash}>{children}</CrashRelay>
          </NavigationRouteContext>
        </NavigationContext>
      </View>
    </Portal>
  );
}

/** Hands a failure back to the screen that opened the layer, which has the error boundary. */
class CrashRelay extends Component<PropsWithChildren<{onCrash: (error: Error) => void}>> {
  override state = {crashed: false};

  static getDerivedStateFromError = () => ({crashed: true});

  override componentDidCatch(error: Error) {
    this.props.onCrash(error);
  }

  override render() {
    return this.state.crashed ? null : this.props.children;
  }
}

const styles = StyleSheet.create({fill: {flex: 1}});
