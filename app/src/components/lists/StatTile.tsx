import {makeStyles, useFontScale, type Tone} from '../../theme';
import {IconDisc, type IconName} from '../basics/Icon';
import {Stack} from '../basics/layout';
import {Text} from '../basics/Text';

export interface StatTileProps {
  icon: IconName;
  value: string | number;
  label: string;
  tone?: Tone;
}

/** Set tiles in a `<Row wrap align="stretch">`: they share a line until large text needs more room. */
export function StatTile({icon, value, label, tone}: StatTileProps) {
  const styles = useStyles();
  return (
    <Stack
      accessible
      align="center"
      gap="xs"
      style={[styles.tile, {flexBasis: 80 * useFontScale()}]}>
      <IconDisc name={icon} tone={tone} size={36} />
      <Text variant="total" align="center">
        {value}
      </Text>
      <Text variant="caption" color="muted" align="center">
        {label}
      </Text>
    </Stack>
  );
}

const useStyles = makeStyles(({colors, radius, space}) => ({
  tile: {
    flexGrow: 1,
    paddingHorizontal: space.xxs,
    paddingVertical: space.md,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
