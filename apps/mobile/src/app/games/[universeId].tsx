export { GameDetailScreen as default } from '@/features/games/game-detail-screen';
