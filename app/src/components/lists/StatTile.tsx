import {space, useFontScale, type Tone} from '../../theme';
import {Card} from '../basics/Card';
import {IconDisc, type IconName} from '../basics/Icon';
import {Stack} from '../basics/layout';
import {Text} from '../basics/Text';

interface Props {
  icon: IconName;
  value: string | number;
  label: string;
  tone?: Tone;
}

/** Set tiles in a `<Row wrap align="stretch">`: they share a line until large text needs more room. */
export function StatTile({icon, value, label, tone}: Props) {
  const size = {flexGrow: 1, flexBasis: 80 * useFontScale()};
  return (
    <Card padded={false} style={[size, {paddingHorizontal: space.xxs, paddingVertical: space.md}]}>
      <Stack accessible align="center" gap="xs">
        <IconDisc name={icon} tone={tone} size={36} />
        <Text variant="total" align="center">
          {value}
        </Text>
        <Text variant="caption" align="center">
          {label}
        </Text>
      </Stack>
    </Card>
  );
}
