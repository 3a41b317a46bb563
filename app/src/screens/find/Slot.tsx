import type {StyleProp, ViewStyle} from 'react-native';
import {Icon, Row, Stack, Text, Touchable, type Action, type IconName} from '../../components';
import {space, useLargeText, type ColorName} from '../../theme';

interface Props extends Action {
  icon: IconName;
  color?: ColorName;
  value?: string;
  placeholder?: string;
  style?: StyleProp<ViewStyle>;
}

/** One field of the search card. */
export function Slot({label, icon, color = 'link', value, placeholder, style, onPress}: Props) {
  const largeText = useLargeText();
  const shown = value ?? placeholder;
  return (
    <Touchable
      label={`${label}: ${shown}`}
      onPress={onPress}
      style={[{paddingLeft: space.lg, paddingRight: space.sm, paddingVertical: space.md}, style]}>
      <Row gap="md">
        {!largeText && <Icon name={icon} color={color} />}
        <Stack gap="none" style={{flexShrink: 1}}>
          <Text variant="label">{label}</Text>
          <Text variant="subheading" weight={value ? 700 : 500} color={value ? 'text' : 'muted'}>
            {shown}
          </Text>
        </Stack>
      </Row>
    </Touchable>
  );
}
