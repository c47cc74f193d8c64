export { PlanScreen as default } from '../components/features/profile/plan/PlanScreen';
