import { memo } from 'react';

import { BookTile } from '@/components/book/BookTile';
import { AppText } from '@/components/ui/AppText';
import { Box } from '@/components/ui/Box';
import { dotted, finishPhrase } from '@/formats/phrases';
import { useSay } from '@/hooks/calendar';
import type { Milestone } from '@/rules/pace';
import { pagesLeft } from '@/rules/status';

export const MilestoneRow = memo(function MilestoneRow({
  book,
  day,
  late,
}: Milestone & { late: boolean }) {
  const say = useSay();
  return (
    <Box row gap="md" accessible>
      <BookTile book={book} width={28} />
      <Box fill>
        <AppText type="strong" numberOfLines={2}>
          {book.title}
        </AppText>
        <AppText type="label" color={late ? 'dangerInk' : 'inkSoft'}>
          {dotted(finishPhrase(day, late, say), `${say.count(pagesLeft(book), 'page')} left`)}
        </AppText>
      </Box>
    </Box>
  );
});
