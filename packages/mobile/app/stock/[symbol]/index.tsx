export { StockScreen as default } from '../../../components/features/stock/StockScreen';
