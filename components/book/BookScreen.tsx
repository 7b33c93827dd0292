import { router, useLocalSearchParams } from 'expo-router';

import { deleteBook } from '@/actions/books';
import { Checklist } from '@/components/review/Checklist';
import { GoneScreen } from '@/components/shell/GoneScreen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useConfirm } from '@/components/ui/useConfirm';
import { useSay } from '@/hooks/calendar';
import { useLibrary, useRecord } from '@/hooks/data';
import { useRun } from '@/hooks/useRun';
import { lineupsWith } from '@/rules/library';
import type { BookRecord } from '@/rules/model';

import { BookSummary } from './BookSummary';
import { History } from './History';
import { NoteEditor } from './NoteEditor';
import { StatusButtons } from './StatusButtons';

export function BookScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const library = useLibrary();
  const record = useRecord(id);
  const say = useSay();
  const run = useRun();
  const confirm = useConfirm();

  const book = library.books.get(id);
  if (!book) return <GoneScreen what="book" />;
  const lineups = lineupsWith(library, id);

  async function remove({ book: { title }, sessions, notes, items }: BookRecord) {
    const losses = [
      lineups.length > 0 && `its place in ${say.count(lineups.length, 'list')}`,
      sessions.length > 0 && say.count(sessions.length, 'reading session'),
      notes.length > 0 && 'your note',
      items.length > 0 && say.count(items.length, 'checklist item'),
    ].filter(Boolean);
    const message =
      losses.length > 0
        ? `With it go: ${losses.join(', ')}. Its reading leaves your statistics too.`
        : 'It is in no list and has no history.';
    if (!(await confirm({ title: `Delete “${title}”?`, message, action: 'Delete' }))) return;
    if (await run(deleteBook(id), `Deleted “${title}”`)) router.back();
  }

  return (
    <Screen>
      <BookSummary book={book} />
      {record && (
        <>
          <StatusButtons record={record} />
          <History record={record} />
          <NoteEditor bookId={id} stored={record.notes[0]?.text ?? ''} />
          <Section icon="checkbox-outline" title="Checklist">
            <Card>
              <Checklist book={book} items={record.items} />
            </Card>
          </Section>
          {lineups.length > 0 && (
            <Section icon="library-outline" title="In lists">
              <Card flush>
                {lineups.map(({ list }) => (
                  <LinkRow
                    key={list.id}
                    icon="list"
                    title={list.name}
                    trailing="chevron-forward"
                    onPress={() => router.navigate(`/list/${list.id}`)}
                  />
                ))}
              </Card>
            </Section>
          )}
          <Button
            title="Delete book"
            icon="trash-outline"
            variant="danger"
            onPress={() => remove(record)}
          />
        </>
      )}
    </Screen>
  );
}
