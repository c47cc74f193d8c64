export { ScreensScreen as default } from '../../components/features/screens/ScreensScreen';
