export { NewAlertScreen as default } from '../../components/features/alerts/editor/NewAlertScreen';
