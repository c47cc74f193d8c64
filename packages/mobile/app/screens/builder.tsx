export { BuilderScreen as default } from '../../components/features/screens/builder/BuilderScreen';
