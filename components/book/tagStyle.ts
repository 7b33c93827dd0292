import { RADIUS, SPACE } from '@/constants/metrics';

/** The padding and border that a tag adds to its line of text. */
export const TAG_FRAME = 6;

export const tagStyle = {
  paddingHorizontal: SPACE.sm,
  paddingVertical: TAG_FRAME / 2 - 1,
  borderWidth: 1,
  borderRadius: RADIUS.control,
  overflow: 'hidden',
} as const;
