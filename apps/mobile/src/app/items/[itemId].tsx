export { ItemDetailScreen as default } from '@/features/economy/item-detail-screen';
