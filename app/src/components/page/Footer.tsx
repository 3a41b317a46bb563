import {View, type ViewProps} from 'react-native';
import {makeStyles, space} from '../../theme';

/** The bar of buttons under a screen or a sheet. `homeBar` is the height to keep clear below it. */
export function Footer({homeBar, style, ...props}: ViewProps & {homeBar: number}) {
  const {footer} = useStyles();
  return <View {...props} style={[footer, {paddingBottom: Math.max(homeBar, space.md)}, style]} />;
}

const useStyles = makeStyles(({colors}) => ({
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
