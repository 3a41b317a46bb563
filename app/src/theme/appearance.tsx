import {createContext, useContext, type PropsWithChildren} from 'react';
import {useColorScheme} from 'react-native';
import {useSystemFontScale} from './fontUnits';

const IsDark = createContext(false);
const FontScale = createContext(1);

/** Follows the system's settings once, for the hundreds of parts that a screen draws with them. */
export function AppearanceProvider({children}: PropsWithChildren) {
  return (
    <IsDark value={useColorScheme() === 'dark'}>
      <FontScale value={useSystemFontScale()}>{children}</FontScale>
    </IsDark>
  );
}

export const useIsDark = () => useContext(IsDark);

/** How much the reader has enlarged text: 1 by default, 2 at 200%. */
export const useFontScale = () => useContext(FontScale);

/** True when text is so large that things set side by side should be stacked. */
export const useLargeText = () => useFontScale() >= 1.4;
