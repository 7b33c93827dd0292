import { memo } from 'react';

import { StatusChip } from '@/components/book/StatusChip';
import { AppText } from '@/components/ui/AppText';
import { Box } from '@/components/ui/Box';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { STATUS_LABELS } from '@/formats/labels';
import { useSay } from '@/hooks/calendar';
import type { Book } from '@/rules/model';
import { statusCounts } from '@/rules/stats';

export const StatusCounts = memo(function StatusCounts({ books }: { books: Book[] }) {
  const say = useSay();
  return (
    <Section icon="library" title="Books by status" note="Now">
      <Card>
        {statusCounts(books).map(({ status, count }) => (
          <Box
            key={status}
            row
            accessible
            role="group"
            aria-label={`${STATUS_LABELS[status]}: ${say.count(count, 'book')}`}
            style={{ justifyContent: 'space-between' }}
          >
            <StatusChip status={status} />
            <AppText type="strong">{say.number(count)}</AppText>
          </Box>
        ))}
      </Card>
    </Section>
  );
});
