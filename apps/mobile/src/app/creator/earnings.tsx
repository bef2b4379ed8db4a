export { EarningsScreen as default } from '@/features/creator/earnings-screen';
