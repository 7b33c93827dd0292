import { useLocalSearchParams } from 'expo-router';

import { GoneScreen } from '@/components/shell/GoneScreen';
import { useLibrary, useLineup } from '@/hooks/data';

import { BookEditor } from './BookEditor';

export function BookEditorScreen() {
  const { id, listId } = useLocalSearchParams<{ id?: string; listId?: string }>();
  const book = useLibrary().books.get(id ?? '');
  const lineup = useLineup(listId);
  if (id && !book) return <GoneScreen what="book" />;
  if (listId && !lineup) return <GoneScreen what="list" />;
  return <BookEditor book={book} lineup={lineup} />;
}
