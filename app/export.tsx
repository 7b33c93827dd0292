export { ExportScreen as default } from '@/components/backup/ExportScreen';
