import Mail from 'lucide-react-native/icons/mail';

export const EMAIL_INPUT = {
  icon: Mail,
  keyboardType: 'email-address',
  autoComplete: 'email',
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;
