import { router } from 'expo-router';

import { AppText } from '@/components/ui/AppText';
import { Box } from '@/components/ui/Box';
import { Card } from '@/components/ui/Card';
import { HeaderButtons } from '@/components/ui/HeaderButtons';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { bylinePhrase, detailPhrase, dotted, pagePhrase } from '@/formats/phrases';
import { useSay } from '@/hooks/calendar';
import type { Book } from '@/rules/model';
import { pagesLeft } from '@/rules/status';

import { BookTile } from './BookTile';
import { RoleBadge } from './RoleBadge';
import { StatusChip } from './StatusChip';

export function BookSummary({ book }: { book: Book }) {
  const say = useSay();
  const byline = bylinePhrase(book, say);
  const edit = () => router.navigate({ pathname: '/book-editor', params: { id: book.id } });
  return (
    <Card>
      <HeaderButtons buttons={[{ icon: 'create-outline', label: 'Edit book', onPress: edit }]} />
      <Box row gap="lg" style={{ alignItems: 'flex-start' }}>
        <BookTile book={book} width={64} />
        <Box fill gap="xs">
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
