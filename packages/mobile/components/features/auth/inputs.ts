import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';

export const EMAIL_INPUT = {
  icon: Mail,
  keyboardType: 'email-address',
  autoComplete: 'email',
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export const PASSWORD_INPUT = {
  icon: Lock,
  secureTextEntry: true,
  autoCapitalize: 'none',
  returnKeyType: 'go',
} as const;
