export { NotificationSettingsScreen as default } from '../../components/features/alerts/notifications/NotificationSettingsScreen';
