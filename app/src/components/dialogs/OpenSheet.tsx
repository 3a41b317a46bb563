import BottomSheet, {
  BottomSheetScrollView,
  BottomSheetTextInput,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import {useEffect, useRef, useState} from 'react';
import {View, type TextInput, type ViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {t} from '../../i18n';
import {makeStyles, space, useLargeText} from '../../theme';
import {IconButton} from '../buttons/Button';
import {Row} from '../basics/layout';
import {Backdrop, Overlay} from './Overlay';
import {Pinned, PinnedFooter} from '../page/PinnedFooter';
import type {SheetProps} from './Sheet';
import {Heading} from '../basics/Text';
import {InputKind} from './InputKind';

const TALL = ['100%'];
const SheetInput = BottomSheetTextInput as unknown as typeof TextInput;

export function OpenSheet({
  onClose,
  title,
  tall,
  dismissible = true,
  footer,
  pinFooter,
  children,
}: Omit<SheetProps, 'visible'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  const scroll = useRef<BottomSheetScrollViewMethods>(null);
  const [swipes, setSwipes] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  // With large text a pinned footer would leave no room for the rest.
  const pinned = !useLargeText() && pinFooter;
  const close = () => dismissible && onClose();

  // Still mounted after a swipe down means that the owner chose to keep it open.
  useEffect(() => {
    if (swipes > 0) sheet.current?.expand();
  }, [swipes]);

  // A new title is a new step, which is read from its top.
  useEffect(() => {
    scroll.current?.scrollTo({y: 0, animated: false});
  }, [title]);

  return (
    <Overlay label={title} onClose={close}>
      <Backdrop onPress={close} />
      <Pinned value={{content: footer, onHeight: setFooterHeight}}>
        <BottomSheet
          ref={sheet}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          snapPoints={tall ? TALL : undefined}
          enableDynamicSizing={!tall}
          enablePanDownToClose={dismissible}
          animationConfigs={{duration: 220}}
          topInset={insets.top + space.xxl}
          keyboardBehavior={tall ? 'extend' : 'interactive'}
          keyboardBlurBehavior="restore"
          backgroundComponent={Surface}
          handleComponent={Handle}
          footerComponent={pinned ? PinnedFooter : undefined}
          onClose={() => {
            onClose();
            setSwipes(count => count + 1);
          }}>
          <BottomSheetScrollView ref={scroll} keyboardShouldPersistTaps="handled">
            <View
              style={[
                styles.content,
                {paddingBottom: (pinned ? footerHeight : insets.bottom) + space.lg},
              ]}>
              <Row style={styles.header}>
                <Heading grow variant="title">
                  {title}
                </Heading>
                <IconButton
                  icon="close"
                  color="muted"
                  label={t('common.close')}
                  disabled={!dismissible}
                  onPress={close}
                />
              </Row>
              <InputKind value={SheetInput}>
                {children}
                {!pinned && footer}
              </InputKind>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </Pinned>
    </Overlay>
  );
}

function Surface({style}: Pick<ViewProps, 'style'>) {
  return <View style={[style, useStyles().surface]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

const useStyles = makeStyles(({colors, radius}) => ({
  surface: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: space.md,
    marginBottom: space.xs,
    borderRadius: 2,
    backgroundColor: colors.borderStrong,
  },
  header: {marginTop: space.xxs, marginRight: -space.sm, marginBottom: -space.sm},
  content: {gap: space.lg, paddingHorizontal: space.lg},
}));
