import { UNDATED_HINT } from '@/components/reading/DateSheet';
import { Choices } from '@/components/ui/Choices';
import { DateField } from '@/components/ui/DateField';
import { TextField } from '@/components/ui/TextField';
import { optionsOf } from '@/formats/labels';
import { useToday } from '@/hooks/calendar';
import type { Form } from '@/hooks/useForm';
import type { BookDraft } from '@/rules/forms';

const OPTIONS = optionsOf({ none: 'Not started', atPage: 'I’m at page…', read: 'Already read' });

export function ProgressFields({ form }: { form: Form<BookDraft, unknown> }) {
  const today = useToday();
  return (
    <>
      <Choices label="Progress" options={OPTIONS} {...form.choice('progress')} />
      {form.draft.progress === 'atPage' && (
        <TextField label="Current page" inputMode="numeric" autoFocus {...form.field('atPage')} />
      )}
      {form.draft.progress === 'read' && (
        <DateField
          label="Finished on"
          hint={UNDATED_HINT}
          max={today}
          error={form.errors.readOn}
          onClear={() => form.set({ readOn: null })}
          {...form.choice('readOn')}
        />
      )}
    </>
  );
}
