import {useWindowDimensions} from 'react-native';

/** Phones apply the system's font scale to every text size by themselves. */
export const textSize = (points: number) => points;

export const fontStack = (family: string) => family;

export const useSystemFontScale = () => useWindowDimensions().fontScale;
