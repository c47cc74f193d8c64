export { SignUpScreen as default } from '../../components/features/auth/SignUpScreen';
