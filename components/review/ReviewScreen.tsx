import { useMemo } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { PageList } from '@/components/ui/PageList';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useSay } from '@/hooks/calendar';
import { useLibrary, useRows } from '@/hooks/data';
import { reviewLines } from '@/rules/review';

import { ReviewCard } from './ReviewCard';

export function ReviewScreen() {
  const say = useSay();
  const library = useLibrary();
  const items = useRows('checklistItems');
  const lines = useMemo(() => items && reviewLines(library, items), [library, items]);
  return (
    <Screen fixed>
      {lines && (
        <PageList
          data={lines}
          initialNumToRender={4}
          windowSize={3}
          keyExtractor={(line) => line.id}
          renderItem={({ item: line }) =>
            line.kind === 'book' ? (
              <ReviewCard book={line.book} items={line.items} />
            ) : (
              <Section
                icon="list"
                title={line.list?.name ?? 'No list'}
                note={`${say.number(line.open)} to do`}
              />
            )
          }
          ListEmptyComponent={
            <EmptyState
              icon="checkbox-outline"
              title="Nothing to review yet"
              message="Finish a book and its review steps appear here."
            />
          }
        />
      )}
    </Screen>
  );
}
