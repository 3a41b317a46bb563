import {useWindowDimensions} from 'react-native';

/** Phones apply the system's font scale to every text size by themselves. */
export const textSize = (points: number) => points;

export const fontStack = (family: string) => family;

/** How much the reader has enlarged text: 1 by default, 2 at 200%. */
export const useFontScale = () => useWindowDimensions().fontScale;
