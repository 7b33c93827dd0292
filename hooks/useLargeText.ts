import { useTextScale } from '@/platform/textScale';

/** Whether text is so large that things side by side must go one under another. */
export const useLargeText = (): boolean => useTextScale() > 1.4;
