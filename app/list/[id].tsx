export { PathScreen as default } from '@/components/path/PathScreen';
