import {useContext, useRef} from 'react';
import {ActivityIndicator, type StyleProp, type ViewStyle} from 'react-native';
import {t} from '../../i18n';
import {makeStyles, MIN_TARGET, useTheme, type ColorName} from '../../theme';
import {CheckingContext} from '../basics/CheckingContext';
import {Icon, type IconName} from '../basics/Icon';
import {UnreadDot} from '../basics/layout';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';

const VARIANTS = {
  primary: {ink: 'onBrand', ground: 'brand', edge: 'brand'},
  outline: {ink: 'brand', ground: 'clear', edge: 'brand'},
  quiet: {ink: 'text', ground: 'fill', edge: 'fill'},
  text: {ink: 'link', ground: 'clear', edge: 'clear'},
  danger: {ink: 'onDark', ground: 'dangerSolid', edge: 'dangerSolid'},
  'danger-text': {ink: 'dangerText', ground: 'clear', edge: 'clear'},
} as const;

const DOUBLE_TAP_MS = 300;

export interface Action {
  label: string;
  onPress: () => unknown;
}

export interface ButtonProps extends Action {
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Where the label alone doesn't say what it acts on. */
  accessibilityLabel?: string;
  /** On by default for the `text` variant. */
  compact?: boolean;
  loading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** Ignores a double tap, and any tap while `loading` or while the promise from `onPress` is open. */
export function Button({
  label,
  onPress,
  accessibilityLabel,
  variant = 'primary',
  icon,
  compact = variant === 'text',
  loading,
  style,
  ...rest
}: ButtonProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {ink, ground, edge} = VARIANTS[variant];
  const checking = useContext(CheckingContext) && loading;
  const words = checking ? t('changes.checking') : label;
  const last = useRef({at: -Infinity, running: false});

  async function press() {
    const now = performance.now();
    if (loading || last.current.running || now - last.current.at < DOUBLE_TAP_MS) return;
    last.current = {at: now, running: true};
    try {
      // A form that refused its input did nothing, so it may be sent again at once.
      if ((await onPress()) === false) last.current.at = -Infinity;
    } finally {
      last.current.running = false;
    }
  }

  return (
    <Touchable
      {...rest}
      label={accessibilityLabel ?? words}
      aria-busy={loading}
      onPress={press}
      style={[
        styles.button,
        compact && styles.compact,
        {backgroundColor: colors[ground], borderColor: colors[edge]},
        style,
      ]}>
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <Text variant={compact ? 'bodyStrong' : 'subheading'} color={ink} align="center">
        {words}
      </Text>
    </Touchable>
  );
}

export interface IconButtonProps extends Action {
  icon: IconName;
  color?: ColorName;
  filled?: boolean;
  dot?: boolean;
  disabled?: boolean;
  testID?: string;
}

export function IconButton({icon, color = 'text', filled, dot, onPress, ...rest}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable {...rest} onPress={() => onPress()} style={[styles.round, filled && styles.filled]}>
      <Icon name={icon} size={24} color={color} />
      {dot && <UnreadDot style={styles.dot} />}
    </Touchable>
  );
}

const useStyles = makeStyles(({colors, radius, space}) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1.5,
  },
  compact: {minHeight: MIN_TARGET, paddingHorizontal: space.md, borderRadius: radius.control},
  round: {width: MIN_TARGET, height: MIN_TARGET, alignItems: 'center', borderRadius: radius.round},
  filled: {backgroundColor: colors.fill},
  dot: {position: 'absolute', top: 8, right: 8},
}));
