import { AppText } from '@/components/ui/AppText';
import { Box } from '@/components/ui/Box';
import { Card } from '@/components/ui/Card';
import { HeaderButton } from '@/components/ui/HeaderButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { bylinePhrase, detailPhrase, dotted, pagePhrase } from '@/formats/phrases';
import { useSay } from '@/hooks/calendar';
import { useLargeText } from '@/hooks/useLargeText';
import type { Book } from '@/rules/model';
import { pagesLeft } from '@/rules/status';

import { BookTile } from './BookTile';
import { RoleBadge } from './RoleBadge';
import { StatusChip } from './StatusChip';

export function BookSummary({ book }: { book: Book }) {
  const say = useSay();
  const largeText = useLargeText();
  const byline = bylinePhrase(book, say);
  return (
    <Card>
      <HeaderButton icon="create-outline" label="Edit book" href={`/book-editor?id=${book.id}`} />
      <Box row={!largeText} gap="lg" style={{ alignItems: 'flex-start' }}>
        <BookTile book={book} width={64} />
        <Box fill={!largeText} gap="xs" style={{ maxWidth: '100%' }}>
          <AppText type="title" role="heading">
            {book.title}
          </AppText>
          {byline !== '' && <AppText color="inkSoft">{byline}</AppText>}
          <Box wrap gap="xs">
            <RoleBadge bookRole={book.role} />
            <StatusChip status={book.status} />
          </Box>
        </Box>
      </Box>
      <AppText type="label" color="inkSoft">
        {dotted(detailPhrase(book), book.rereadCount > 0 && say.count(book.rereadCount, 'reread'))}
      </AppText>
      <ProgressBar label="Progress" value={book.currentPage} max={book.totalPages} />
      <Box wrap style={{ justifyContent: 'space-between' }}>
        <AppText type="strong">{pagePhrase(book, say)}</AppText>
        {pagesLeft(book) > 0 && (
          <AppText type="label" color="inkSoft">
            {say.count(pagesLeft(book), 'page')} left
          </AppText>
        )}
      </Box>
    </Card>
  );
}
