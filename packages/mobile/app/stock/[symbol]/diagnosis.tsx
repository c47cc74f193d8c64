export { DiagnosisScreen as default } from '../../../components/features/diagnosis/DiagnosisScreen';
