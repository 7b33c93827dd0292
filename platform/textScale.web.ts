/** react-native-web sets sizes in pixels, which ignore the browser's text size setting. */
export const MANUAL_TEXT_SCALE =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export const useTextScale = (): number => MANUAL_TEXT_SCALE;
