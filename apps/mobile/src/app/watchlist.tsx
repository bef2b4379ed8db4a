export { WatchlistScreen as default } from '@/features/alerts/watchlist-screen';
