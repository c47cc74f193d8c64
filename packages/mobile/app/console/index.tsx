export { ConsoleScreen as default } from '../../components/features/console/ConsoleScreen';
