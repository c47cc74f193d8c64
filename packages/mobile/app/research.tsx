export { ResearchScreen as default } from '../components/features/research/ResearchScreen';
