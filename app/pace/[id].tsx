export { PaceScreen as default } from '@/components/pace/PaceScreen';
