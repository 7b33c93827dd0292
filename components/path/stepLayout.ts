import { TAG_FRAME } from '@/components/book/tagStyle';
import { maxTextScale, SPACE, TARGET, TYPE } from '@/constants/metrics';
import type { Path } from '@/rules/path';

export const TILE_WIDTH = 36;
export const ROW_GAP = SPACE.sm;
export const CARD_PADDING = SPACE.md;

/** Generous widths, in ems: an average letter, the longest caption, and both tags side by side. */
const LETTER = 0.6;
const CAPTION = 17;
const TAGS = 10;
const WIDE_LETTERS = /[\u1100-\uffff]/;

export type StepLayout = ReturnType<typeof stepLayout>;

/**
 * Row heights are worked out, not measured, so that a list of 1,000 can open at its 600th book.
 * Each text is held to the lines it is given here, so a wrong guess cannot make rows overlap.
 */
export function stepLayout({ steps, deadline }: Path, screenWidth: number, textScale: number) {
  const scale = Math.min(textScale, maxTextScale('body'));
  const width = screenWidth - 2 * SPACE.gutter - TILE_WIDTH - SPACE.sm - CARD_PADDING - TARGET;
  const small = TYPE.caption.fontSize * scale;
  const smallLine = TYPE.caption.lineHeight * scale;
  const titleLine = TYPE.strong.lineHeight * scale;
  const titleEms = width / (TYPE.strong.fontSize * scale);
  const maxTitleLines = scale > 1.4 ? 3 : 2;

  const captionLines = Math.ceil((CAPTION * small) / width);
  const tagRows = TAGS * small + 2 * SPACE.gutter > width ? 2 : 1;
  const caption = captionLines * smallLine;
  const tags = tagRows * (smallLine + TAG_FRAME + SPACE.xs) + SPACE.xs;
  const frame = 2 * (CARD_PADDING + 1) + ROW_GAP;
  const bannerHeight = Math.ceil(smallLine + SPACE.gutter);

  let offset = 0;
  const rows = steps.map(({ slot, index, isNext, reason, heading, hint, day }) => {
    const { title } = slot.book;
    const ems = title.length * (WIDE_LETTERS.test(title) ? 1 : LETTER);
    const titleLines = Math.min(maxTitleLines, Math.ceil(ems / titleEms));
    const captions = 1 + (reason ? 1 : 0) + (hint ? 1 : 0) + (day === undefined ? 0 : 1);
    const text = (isNext ? smallLine : 0) + titleLines * titleLine + tags + captions * caption;
    const height = Math.ceil(frame + text);
    const banners = (heading ? 1 : 0) + (deadline?.index === index ? 1 : 0);
    const row = { offset, length: height + banners * bannerHeight, height, titleLines };
    offset += row.length;
    return row;
  });
  return { rows, captionLines, bannerHeight };
}
