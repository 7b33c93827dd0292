export { BookScreen as default } from '@/components/book/BookScreen';
