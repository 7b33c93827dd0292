export { BookEditorScreen as default } from '@/components/book-editor/BookEditorScreen';
