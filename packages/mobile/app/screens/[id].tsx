export { ResultsScreen as default } from '../../components/features/screens/ResultsScreen';
