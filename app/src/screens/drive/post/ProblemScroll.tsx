import {
  createContext,
  useContext,
  useEffect,
  useRef,
  type PropsWithChildren,
  type RefObject,
} from 'react';
import {View, type ScrollView} from 'react-native';
import {Stack} from '../../../components';
import type {TripField} from './steps';

interface Scrolling {
  scroll: RefObject<ScrollView | null>;
  /** A new object for each refusal, so that a second tap scrolls again. */
  refused: {at?: TripField};
}

const Context = createContext<(Scrolling & {content: RefObject<View | null>}) | undefined>(
  undefined,
);

/** Wraps all of a scroll view's content, and brings the refused field's `Anchor` into view. */
export function ProblemScroll({children, ...scrolling}: PropsWithChildren<Scrolling>) {
  const content = useRef<View>(null);
  return (
    <Context value={{...scrolling, content}}>
      <View ref={content} collapsable={false}>
        <Stack gap="lg">{children}</Stack>
      </View>
    </Context>
  );
}

export function Anchor({field, children}: PropsWithChildren<{field: TripField}>) {
  const view = useRef<View>(null);
  const {scroll, content, refused} = useContext(Context) ?? {};
  useEffect(() => {
    if (refused?.at !== field || !content?.current) return;
    view.current?.measureLayout(content.current, (_, y) =>
      scroll?.current?.scrollTo({y, animated: false}),
    );
  }, [refused, field, scroll, content]);
  return (
    <View ref={view} collapsable={false}>
      {children}
    </View>
  );
}
