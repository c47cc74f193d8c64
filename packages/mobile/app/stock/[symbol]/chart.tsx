export { FullChartScreen as default } from '../../../components/features/stock/FullChartScreen';
