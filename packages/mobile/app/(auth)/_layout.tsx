import { Stack } from 'expo-router';
import { useLeaveWhenAdmitted } from '../../components/features/auth/SignInGate';

export default function AuthLayout() {
  useLeaveWhenAdmitted();
  return <Stack screenOptions={{ headerShown: false }} />;
}
