export { SavedGamesScreen as default } from '@/features/games/saved-games-screen';
