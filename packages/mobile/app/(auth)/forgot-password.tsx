export { ForgotPasswordScreen as default } from '../../components/features/auth/reset/ForgotPasswordScreen';
