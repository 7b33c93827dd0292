export { PasteScreen as default } from '@/components/paste/PasteScreen';
