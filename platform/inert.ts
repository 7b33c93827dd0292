import { Platform, type ViewProps } from 'react-native';

/** Takes a view out of reach of screen readers and, in a browser, of the Tab key. */
export const inertProps = (inert: boolean): ViewProps => ({
  'aria-hidden': inert,
  ...(Platform.OS === 'web' && { inert }),
});
