import {View, type ViewProps, type ViewStyle} from 'react-native';
import {space, styleBy, useTheme, type Space} from '../../theme';

export interface StackProps extends ViewProps {
  gap?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  grow?: boolean;
}

const spacing = styleBy(
  (gap: Space, align: StackProps['align'], justify: StackProps['justify'], grow?: boolean) => ({
    gap: space[gap],
    alignItems: align,
    justifyContent: justify,
    ...(grow && {flex: 1}),
  }),
);

const across = styleBy((wrap?: boolean) => ({
  flexDirection: 'row',
  flexWrap: wrap ? 'wrap' : 'nowrap',
}));

export function Stack({gap = 'md', align, justify, grow, style, ...rest}: StackProps) {
  return <View {...rest} style={[spacing(gap, align, justify, grow), style]} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...rest
}: StackProps & {wrap?: boolean}) {
  return <Stack {...rest} gap={gap} align={align} style={[across(wrap), style]} />;
}

export function Divider({dashed}: {dashed?: boolean}) {
  const {colors} = useTheme();
  if (!dashed) return <View style={{height: 1, backgroundColor: colors.border}} />;
  // Phones dash only a border that goes all the way round, so three sides are clipped away.
  return (
    <View style={{height: 1, overflow: 'hidden'}}>
      <View
        style={{height: 4, borderWidth: 1, borderStyle: 'dashed', borderColor: colors.borderStrong}}
      />
    </View>
  );
}

export function UnreadDot({style}: Pick<ViewProps, 'style'>) {
  const {colors} = useTheme();
  return (
    <View
      style={[{width: 10, height: 10, borderRadius: 5, backgroundColor: colors.danger}, style]}
    />
  );
}
