import { t } from '@lingui/core/macro';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import UserRound from 'lucide-react-native/icons/user-round';

// Each label is a getter, so that it is worded when its field is drawn.

export const EMAIL_FIELD = {
  get label(): string {
    return t`Email`;
  },
  icon: Mail,
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export const CURRENT_PASSWORD_FIELD = {
  get label(): string {
    return t`Current password`;
  },
  icon: Lock,
  password: true,
  autoComplete: 'current-password',
} as const;

export const NAME_FIELD = {
  get label(): string {
    return t`Full name`;
  },
  icon: UserRound,
  autoComplete: 'name',
  autoCapitalize: 'words',
} as const;

export const PHONE_FIELD = {
  get label(): string {
    return t`Phone (optional)`;
  },
  icon: Phone,
  inputMode: 'tel',
  autoComplete: 'tel',
} as const;

// The device would suggest the barber's own name and phone.
export const GUEST_NAME_FIELD = {
  get label(): string {
    return t`Name`;
  },
  icon: UserRound,
  autoComplete: 'off',
  autoCapitalize: 'words',
} as const;

export const GUEST_PHONE_FIELD = {
  get label(): string {
    return PHONE_FIELD.label;
  },
  icon: Phone,
  inputMode: 'tel',
  autoComplete: 'off',
} as const;

export const BOOKING_NOTE_FIELD = {
  get label(): string {
    return t`Note (optional)`;
  },
  get hint(): string {
    return t`The customer sees it too.`;
  },
  icon: StickyNote,
} as const;
