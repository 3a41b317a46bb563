import {Animated, View} from 'react-native';
import {useHaptics} from '../../hooks/useHaptics';
import {makeStyles} from '../../theme';
import {Icon, type IconName} from '../basics/Icon';
import {useSpring} from '../basics/motion';
import {Titled} from '../basics/Titled';
import {Touchable} from '../basics/Touchable';

interface RowProps {
  label: string;
  detail?: string;
  icon?: IconName;
  disabled?: boolean;
  /** Its own gutters, for a row in a `<Card padded={false}>`. */
  inset?: boolean;
}

function Words({label, detail, icon, danger}: RowProps & {danger?: boolean}) {
  return (
    <>
      {icon && <Icon name={icon} size={22} color={danger ? 'dangerText' : 'brand'} />}
      <Titled
        variant="name"
        weight={600}
        color={danger ? 'dangerText' : 'text'}
        title={label}
        detail={detail}
      />
    </>
  );
}

interface MenuRowProps extends RowProps {
  onPress: () => void;
  danger?: boolean;
}

export function MenuRow({onPress, disabled, inset = true, ...words}: MenuRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.row, inset && styles.inset]}>
      <Words {...words} />
      <Icon name="chevron-right" color="muted" />
    </Touchable>
  );
}

interface ToggleRowProps extends RowProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, which makes it one large target with one label. */
export function ToggleRow({value, onChange, disabled, inset, ...words}: ToggleRowProps) {
  const styles = useStyles();
  const haptic = useHaptics();
  const translateX = useSpring(value ? 20 : 0);
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => {
        haptic('selection');
        onChange(!value);
      }}
      style={[styles.row, inset && styles.inset]}>
      <Words {...words} />
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View style={[styles.knob, {transform: [{translateX}]}]} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingVertical: space.sm,
  },
  inset: {paddingHorizontal: space.lg},
  track: {
    width: 50,
    height: 30,
    padding: 3,
    borderRadius: 15,
    backgroundColor: colors.borderStrong,
  },
  trackOn: {backgroundColor: colors.brand},
  knob: {width: 24, height: 24, borderRadius: 12, backgroundColor: colors.card},
}));
