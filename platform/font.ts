import { Platform } from 'react-native';

/** For text outside `Text`, which in a browser would otherwise get another typeface. */
export const SYSTEM_FONT = Platform.select({
  web: '-apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
});
