import {createContext, useContext, useEffect, useReducer, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {Layer, LayerHost} from '../../device/Layer';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useScreenInFront} from '../../hooks/useScreenInFront';
import {useTheme} from '../../theme';

type Props = PropsWithChildren<{label: string; onClose: () => void}>;

/** Tells what lies beneath, an overlay or the screens, that one more or one fewer covers it. */
const Beneath = createContext<((change: 1 | -1) => void) | undefined>(undefined);

const useCovers = () => useReducer((count: number, change: 1 | -1) => count + change, 0);

/** Wraps the screens. Their sheets and dialogs are drawn over it. */
export function OverlayHost({children}: PropsWithChildren) {
  const [covers, cover] = useCovers();
  return (
    <LayerHost covered={covers > 0}>
      <Beneath value={cover}>{children}</Beneath>
    </LayerHost>
  );
}

/** The scrim under a sheet or dialog. It holds focus, and closes on Back or Escape. */
export function Overlay(props: Props) {
  return useScreenInFront() ? <OpenOverlay {...props} /> : null;
}

function OpenOverlay({label, onClose, children}: Props) {
  const {colors} = useTheme();
  const [covers, cover] = useCovers();
  const coverBeneath = useContext(Beneath);
  useEffect(() => {
    coverBeneath?.(1);
    return () => coverBeneath?.(-1);
  }, [coverBeneath]);
  useAnnouncement(label);
  return (
    <Layer label={label} covered={covers > 0} onClose={onClose}>
      <View style={{flex: 1, backgroundColor: colors.scrim}}>
        <Beneath value={cover}>{children}</Beneath>
      </View>
    </Layer>
  );
}

/** Catches taps outside. Keyboards and screen readers have the Close or Cancel button instead. */
export function Backdrop({onPress}: {onPress: () => void}) {
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={onPress}
      style={StyleSheet.absoluteFill}
    />
  );
}
