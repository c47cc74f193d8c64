export { InsightsScreen as default } from '../../components/features/insights/InsightsScreen';
