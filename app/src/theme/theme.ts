import {StyleSheet, type TextStyle} from 'react-native';
import {radius, space} from './metrics';
import {palettes} from './palettes';
import {type} from './typography';
import {useIsDark} from './appearance';

const themeFor = (scheme: keyof typeof palettes) => ({
  dark: scheme === 'dark',
  colors: palettes[scheme],
  shadow: `0 2px 8px ${palettes[scheme].shadow}`,
  space,
  radius,
  type,
});

export type Theme = ReturnType<typeof themeFor>;

const themes = {light: themeFor('light'), dark: themeFor('dark')};

export const useTheme = (): Theme => themes[useIsDark() ? 'dark' : 'light'];

/** Makes a hook that gives styles for the current theme, each built once. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
) {
  const built = new Map<Theme, Styles>();
  return function useStyles(): Styles {
    const theme = useTheme();
    const styles = built.get(theme) ?? StyleSheet.create<Styles>(build(theme));
    built.set(theme, styles);
    return styles;
  };
}

/**
 * For parts that a screen draws by the hundred: builds one style for each set of choices, once.
 * In a browser that is a class, where a style written in place is converted at every render.
 */
export function styleBy<Choices extends (string | number | boolean | undefined)[]>(
  build: (...choices: Choices) => TextStyle,
) {
  const built = new Map<string, TextStyle>();
  return (...choices: Choices): TextStyle => {
    const key = choices.join();
    const style = built.get(key) ?? StyleSheet.create({style: build(...choices)}).style;
    built.set(key, style);
    return style;
  };
}
