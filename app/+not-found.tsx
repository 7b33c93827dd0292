export { GoneScreen as default } from '@/components/shell/GoneScreen';
