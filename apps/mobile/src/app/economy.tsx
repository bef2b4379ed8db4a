export { EconomyScreen as default } from '@/features/economy/economy-screen';
