import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';

export const EMAIL_FIELD = {
  label: 'Email',
  icon: Mail,
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export const NAME_FIELD = {
  label: 'Full name',
  icon: UserRound,
  autoComplete: 'name',
  autoCapitalize: 'words',
} as const;

export const PHONE_FIELD = {
  label: 'Phone (optional)',
  icon: Phone,
  inputMode: 'tel',
  autoComplete: 'tel',
} as const;

// The device would suggest the barber's own name and phone.
export const GUEST_NAME_FIELD = {
  ...NAME_FIELD,
  label: 'Name',
  autoComplete: 'off',
} as const;
export const GUEST_PHONE_FIELD = {
  ...PHONE_FIELD,
  autoComplete: 'off',
} as const;
