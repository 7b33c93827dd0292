export { AllBooksScreen as default } from '@/components/lists/AllBooksScreen';
