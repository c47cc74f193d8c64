export { PieceScreen as default } from '../../components/features/console/PieceScreen';
