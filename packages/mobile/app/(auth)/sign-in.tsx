export { SignInScreen as default } from '../../components/features/auth/SignInScreen';
