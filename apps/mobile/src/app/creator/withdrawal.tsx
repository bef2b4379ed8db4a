export { WithdrawalScreen as default } from '@/features/creator/withdrawal-screen';
