import {useNavigation} from '@react-navigation/native';
import type {ReactNode, Ref} from 'react';
import {View, type ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {KeyboardScroll} from '../../device/KeyboardScroll';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {t} from '../../i18n';
import {makeStyles, MIN_TARGET, space} from '../../theme';
import {IconButton, type IconButtonProps} from '../buttons/Button';
import {Footer} from './Footer';
import {Heading} from '../basics/Text';

interface Props {
  /** Without a title there is no header. */
  title?: string;
  action?: IconButtonProps;
  /** Replaces going back. */
  onBack?: () => void;
  /** False for a body that scrolls by itself, such as a list, and sets its own gutters. */
  scroll?: boolean;
  footer?: ReactNode;
  /** Lays the footer over the body, so that one which comes and goes moves nothing under a finger. */
  floatingFooter?: boolean;
  onRefresh?: () => unknown;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

export function Screen({
  title,
  action,
  onBack,
  scroll = true,
  footer,
  floatingFooter,
  onRefresh,
  scrollRef,
  children,
}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const refreshControl = usePullToRefresh(onRefresh);
  const inTab = navigation.getState()?.type === 'tab';
  const goBack = onBack ?? (!inTab && navigation.canGoBack() ? navigation.goBack : undefined);
  // The tab bar already keeps clear of the home bar.
  const homeBar = inTab ? 0 : insets.bottom;
  const clearance = footer && !floatingFooter ? 0 : homeBar;

  return (
    <View
      role="main"
      style={[
        styles.page,
        {paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right},
      ]}>
      {title !== undefined && (
        <View style={styles.header}>
          <View style={styles.slot}>
            {goBack && <IconButton icon="chevron-left" label={t('common.back')} onPress={goBack} />}
          </View>
          <Heading
            grow
            aria-level={1}
            aria-hidden={!title}
            variant="heading"
            align="center"
            numberOfLines={2}>
            {title}
          </Heading>
          <View style={styles.slot}>{action && <IconButton {...action} />}</View>
        </View>
      )}
      {scroll ? (
        <KeyboardScroll
          ref={scrollRef}
          style={styles.fill}
          contentContainerStyle={[styles.content, {paddingBottom: clearance + space.xl}]}
          refreshControl={refreshControl}>
          {children}
        </KeyboardScroll>
      ) : (
        <View style={[styles.fill, {paddingBottom: clearance}]}>{children}</View>
      )}
      {Boolean(footer) && (
        <Footer homeBar={homeBar} style={floatingFooter && styles.floating}>
          {footer}
        </Footer>
      )}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  page: {flex: 1, backgroundColor: colors.page},
  fill: {flex: 1},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  slot: {width: MIN_TARGET},
  content: {flexGrow: 1, paddingHorizontal: space.lg, paddingTop: space.sm, gap: space.lg},
  floating: {position: 'absolute', right: 0, bottom: 0, left: 0},
}));
