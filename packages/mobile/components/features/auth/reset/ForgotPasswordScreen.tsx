import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { AddressForm } from './AddressForm';
import { NewPasswordForm } from './NewPasswordForm';

export function ForgotPasswordScreen() {
  const typed = useLocalSearchParams<{ email?: string }>().email;
  const [{ email, sent }, setStep] = useState({ email: typed ?? '', sent: false });

  return sent ? (
    <NewPasswordForm email={email} onChangeAddress={() => setStep({ email, sent: false })} />
  ) : (
    <AddressForm email={email} onSent={(address) => setStep({ email: address, sent: true })} />
  );
}
