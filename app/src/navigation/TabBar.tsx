import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {View} from 'react-native';
import {Icon, Text, Touchable, UnreadDot, type IconName} from '../components';
import {useUnread} from '../hooks/useUnread';
import {t} from '../i18n';
import {makeStyles} from '../theme';
import type {TabParams} from '../routes/params';

const ICONS: Record<keyof TabParams, {idle: IconName; active: IconName}> = {
  Find: {idle: 'map-search-outline', active: 'map-search'},
  Drive: {idle: 'car-outline', active: 'car'},
  Trips: {idle: 'ticket-confirmation-outline', active: 'ticket-confirmation'},
  Profile: {idle: 'account-outline', active: 'account'},
};

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const styles = useStyles();
  const tripsUnread = useUnread().bookingIds.length > 0;
  return (
    <View role="navigation">
      <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const active = index === state.index;
          const color = active ? 'brand' : 'muted';
          const label = t(`common.tabs.${name}`);
          const unread = name === 'Trips' && tripsUnread;
          const open = () => {
            const press = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (!active && !press.defaultPrevented) navigation.navigate(name, route.params);
          };
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={active}
              label={unread ? t('common.unreadTab', {tab: label}) : label}
              onPress={open}
              style={styles.tab}>
              {active && <View style={styles.marker} />}
              <View>
                <Icon name={ICONS[name][active ? 'active' : 'idle']} size={26} color={color} />
                {unread && <UnreadDot style={styles.dot} />}
              </View>
              <Text variant="tab" color={color} numberOfLines={1}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    boxShadow: `0 -2px 12px ${colors.shadow}`,
  },
  tab: {flex: 1, minHeight: 65, alignItems: 'center', gap: space.xxs, paddingVertical: space.sm},
  marker: {
    position: 'absolute',
    top: 0,
    width: 20,
    height: 3,
    borderRadius: 2,
    backgroundColor: colors.brand,
  },
  dot: {position: 'absolute', top: -2, right: -5},
}));
