export { AlertsScreen as default } from '../../components/features/alerts/AlertsScreen';
