import { useMemo } from 'react';

import { addBooks, updateBook } from '@/actions/books';
import { Button } from '@/components/ui/Button';
import { Choices } from '@/components/ui/Choices';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useConfirm } from '@/components/ui/useConfirm';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { optionsOf, PRIORITY_LABELS } from '@/formats/labels';
import { landingPhrase } from '@/formats/phrases';
import { useSay } from '@/hooks/calendar';
import { useForm } from '@/hooks/useForm';
import { useRun } from '@/hooks/useRun';
import { cutsProgress, type NewBook } from '@/rules/books';
import { bookDraft, bookForm, followingDraft, unsavedBook } from '@/rules/forms';
import type { Book, Lineup } from '@/rules/model';
import { seriesDefaults } from '@/rules/search';

import { BookFields } from './BookFields';
import { ProgressFields } from './ProgressFields';
import { SuggestingField } from './SuggestingField';

const DIFFICULTIES = ['', '1', '2', '3', '4', '5'].map((value) => ({
  value,
  label: value || 'None',
}));

/** Edits `book`, or adds a new one to `lineup` or to no list. */
export function BookEditor({ book, lineup }: { book?: Book; lineup?: Lineup }) {
  const say = useSay();
  const run = useRun();
  const confirm = useConfirm();
  const form = useForm(bookForm, bookDraft(book ?? seriesDefaults(lineup)));
  const leave = useLeaveGuard(form.dirty);

  const { seriesName, seriesNumber, role, priority, difficulty } = form.draft;
  const landing = useMemo(() => {
    const placed = unsavedBook({ seriesName, seriesNumber, role, priority, difficulty });
    return lineup && landingPhrase(lineup, placed, say);
  }, [lineup, seriesName, seriesNumber, role, priority, difficulty, say]);

  const add = (added: NewBook, message?: string) =>
    run(addBooks(lineup?.list.id ?? null, [added]), message);

  async function update(edited: Book, { details }: NewBook) {
    const agreed =
      !cutsProgress(edited, details.totalPages) ||
      (await confirm({
        title: 'Move your page back?',
        message: `You are at page ${say.number(edited.currentPage)}. With ${say.count(details.totalPages, 'page')}, you will be at the last one. Your sessions stay.`,
        action: 'Lower the total',
      }));
    return agreed && run(updateBook(edited.id, details));
  }

  const save = () =>
    form.submit(async (value) => (await (book ? update(book, value) : add(value))) && leave());

  const saveAndAddNext = () =>
    form.submit(async (value) => {
      if (!(await add(value, `Added “${value.details.title}”`))) return;
      form.reset(followingDraft(value.details));
      form.focus('title');
    });

  return (
    <Screen
      footer={
        <>
          {!book && (
            <Button title="Save and add next" variant="tinted" grow onPress={saveAndAddNext} />
          )}
          <Button title="Save" grow onPress={save} />
        </>
      }
    >
      <BookFields form={form} autoFocus={!book} />
      {landing && <Notice tone="info" message={landing} />}
      {!book && <ProgressFields form={form} />}
      <Choices label="Priority" options={optionsOf(PRIORITY_LABELS)} {...form.choice('priority')} />
      <Choices label="Difficulty" options={DIFFICULTIES} {...form.choice('difficulty')} />
      <SuggestingField
        source="topics"
        label="Topic tags"
        hint="Separate topics with commas."
        autoCapitalize="none"
        {...form.field('topics')}
      />
    </Screen>
  );
}
