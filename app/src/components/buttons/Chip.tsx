import type {PropsWithChildren, Ref} from 'react';
import {ScrollView, View} from 'react-native';
import {useHaptics} from '../../hooks/useHaptics';
import {t} from '../../i18n';
import {makeStyles, type ColorName} from '../../theme';
import {Icon, type IconName} from '../basics/Icon';
import {Row, UnreadDot} from '../basics/layout';
import {Text} from '../basics/Text';
import {Touchable, type TouchableProps} from '../basics/Touchable';

interface ChipProps extends Pick<TouchableProps, 'disabled' | 'onLayout' | 'testID'> {
  label: string;
  /** A second, smaller line. */
  detail?: string;
  detailColor?: ColorName;
  icon?: IconName;
  count?: number;
  /** Marks unread messages behind this choice. */
  dot?: boolean;
  selected?: boolean;
  /** Shares the width of a wrapping row with its neighbours. */
  grow?: boolean;
  /** A chip with `selected` is one choice among several, unless this says otherwise. */
  role?: 'radio' | 'checkbox' | 'button';
  accessibilityLabel?: string;
  onPress: () => void;
}

export function Chip({
  label,
  detail,
  detailColor = 'muted',
  icon,
  count,
  dot,
  selected,
  grow,
  role = selected === undefined ? 'button' : 'radio',
  accessibilityLabel,
  onPress,
  ...rest
}: ChipProps) {
  const styles = useStyles();
  const haptic = useHaptics();
  const ink = selected ? 'onBrand' : 'text';
  return (
    <Touchable
      {...rest}
      role={role}
      label={accessibilityLabel ?? (dot ? t('common.unreadTab', {tab: label}) : undefined)}
      aria-checked={role === 'button' ? undefined : Boolean(selected)}
      onPress={() => {
        haptic('selection');
        onPress();
      }}
      style={[styles.chip, grow && styles.grown, selected && styles.selected]}>
      {icon && <Icon name={icon} size={16} color={ink} />}
      <View style={[styles.words, grow && styles.centred]}>
        <Text variant="meta" weight={600} color={ink}>
          {label}
        </Text>
        {Boolean(detail) && (
          <Text variant="caption" color={selected ? 'onBrand' : detailColor} tabular>
            {detail}
          </Text>
        )}
      </View>
      {dot && <UnreadDot />}
      {count !== undefined && (
        <View style={[styles.bubble, selected && styles.selectedBubble]}>
          <Text variant="caption" weight={700} color="brand" align="center" tabular>
            {count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

interface ChipRowProps {
  /** Breaks onto more lines instead of scrolling. */
  wrap?: boolean;
  ref?: Ref<ScrollView>;
}

export function ChipRow({wrap, ref, children}: PropsWithChildren<ChipRowProps>) {
  const styles = useStyles();
  if (wrap) return <Row wrap>{children}</Row>;
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}>
      {children}
    </ScrollView>
  );
}

const useStyles = makeStyles(({colors, radius, space}) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: radius.pill + 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
    flexShrink: 1,
  },
  selected: {borderColor: colors.brand, backgroundColor: colors.brand},
  grown: {flexGrow: 1, paddingHorizontal: 6},
  words: {flexShrink: 1},
  centred: {alignItems: 'center'},
  bubble: {
    minWidth: 20,
    paddingHorizontal: 6,
    paddingVertical: space.xxs,
    borderRadius: radius.round,
    backgroundColor: colors.brandTint,
  },
  selectedBubble: {backgroundColor: colors.onBrand},
  // It scrolls out to the edges of a parent that has gutters.
  row: {flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg},
  rowContent: {gap: space.sm, paddingHorizontal: space.lg},
}));
