import {BottomSheetFooter, type BottomSheetFooterProps} from '@gorhom/bottom-sheet';
import {createContext, useContext, type ReactNode} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Footer} from './Footer';

/** The sheet takes its footer as a component, so the content comes by context to stay mounted. */
export const Pinned = createContext<{content?: ReactNode; onHeight?: (height: number) => void}>({});

export function PinnedFooter({animatedFooterPosition}: BottomSheetFooterProps) {
  const insets = useSafeAreaInsets();
  const {content, onHeight} = useContext(Pinned);
  return (
    <BottomSheetFooter animatedFooterPosition={animatedFooterPosition}>
      <Footer
        onLayout={({nativeEvent}) => onHeight?.(nativeEvent.layout.height)}
        homeBar={insets.bottom}>
        {content}
      </Footer>
    </BottomSheetFooter>
  );
}
