export { EditAlertScreen as default } from '../../components/features/alerts/editor/EditAlertScreen';
