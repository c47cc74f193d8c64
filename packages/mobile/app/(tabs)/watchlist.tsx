export { WatchlistScreen as default } from '../../components/features/watchlist/WatchlistScreen';
