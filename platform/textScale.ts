import { useWindowDimensions } from 'react-native';

/** The reader's text size, for layouts that must know it. */
export const useTextScale = (): number => useWindowDimensions().fontScale;

/** A phone scales text by itself. */
export const MANUAL_TEXT_SCALE = 1;
