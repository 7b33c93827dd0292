import { BookFields } from '@/components/book-editor/BookFields';
import { FormSheet } from '@/components/ui/FormSheet';
import { rowForm, type PreviewRow } from '@/formats/paste/preview';
import { useForm } from '@/hooks/useForm';

type Props = { row: PreviewRow; onChange: (row: PreviewRow) => void };

export function RowSheet({ row, onChange }: Props) {
  const form = useForm(rowForm, row.draft);
  async function keep() {
    onChange({ ...row, draft: form.draft, included: true });
    return true;
  }
  return (
    <FormSheet title="Edit this line" action="Done" form={form} onSave={keep}>
      <BookFields form={form} />
    </FormSheet>
  );
}
