export { OffersScreen as default } from '@/features/missions/offers-screen';
