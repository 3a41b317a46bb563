import {BottomSheetFooter, type BottomSheetFooterProps} from '@gorhom/bottom-sheet';
import {createContext, useContext, type ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles, space} from '../theme';

/** The sheet takes its footer as a component, so the content comes by context to stay mounted. */
export const Pinned = createContext<{content?: ReactNode; onHeight?: (height: number) => void}>({});

export function PinnedFooter({animatedFooterPosition}: BottomSheetFooterProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {content, onHeight} = useContext(Pinned);
  return (
    <BottomSheetFooter animatedFooterPosition={animatedFooterPosition}>
      <View
        onLayout={({nativeEvent}) => onHeight?.(nativeEvent.layout.height)}
        style={[styles.footer, {paddingBottom: Math.max(insets.bottom, space.md)}]}>
        {content}
      </View>
    </BottomSheetFooter>
  );
}

const useStyles = makeStyles(({colors}) => ({
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
