export { RecordsScreen as default } from '@/features/creator/records-screen';
