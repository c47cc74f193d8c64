export { MarketsScreen as default } from '../../components/features/markets/MarketsScreen';
