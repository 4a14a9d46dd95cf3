import {
  shopDetails,
  shopSettings,
  type Shop,
} from '@barbershop/core/contract/shops';
import { getCalendars } from 'expo-localization';
import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Globe from 'lucide-react-native/icons/globe';
import Phone from 'lucide-react-native/icons/phone';
import Store from 'lucide-react-native/icons/store';
import Timer from 'lucide-react-native/icons/timer';
import type { TextInputProps } from 'react-native';
import type * as z from 'zod';
import { typedCount } from '@/services/typed-count';
import { formatCount, formatDuration, formatZone } from '@/services/format';
import { formatPhoneNumber } from '@/services/phone';

export interface TypedSetting {
  label: string;
  unit?: string;
  icon: LucideIcon;
  hint: string;
  /** Reads what was typed, then checks it as the server will. */
  schema: z.ZodType<unknown, string | null | undefined>;
  /** The current value as it goes into the field. */
  text: (shop: Shop) => string;
  /** The current value in words, where that is not its `text`. */
  summary?: (shop: Shop) => string;
  suggestions?: string[];
  keyboard?: Pick<TextInputProps, 'inputMode' | 'autoCapitalize'>;
}

const details = shopDetails.shape;
const rules = shopSettings.shape;
const deviceZone = getCalendars()[0].timeZone;

/** The settings that are typed, under their names in `editShop`. */
export const TYPED_SETTINGS = {
  name: {
    label: 'Shop name',
    icon: Store,
    hint: 'Customers search for this name.',
    schema: details.name,
    text: ({ name }) => name,
    keyboard: { autoCapitalize: 'words' },
  },
  phone: {
    label: 'Public phone',
    icon: Phone,
    hint: 'Shown on your page, and to customers who are too late to cancel in the app. Leave it empty to show none.',
    schema: details.phone,
    text: ({ phone }) => (phone ? formatPhoneNumber(phone) : ''),
    keyboard: { inputMode: 'tel' },
  },
  cancelCutoffHours: {
    label: 'Cancellation cutoff',
    unit: 'hours',
    icon: CalendarX,
    hint: 'Customers can cancel or move until this long before the start. Appointments already booked keep their cutoff.',
    schema: typedCount('Cancellation cutoff').pipe(rules.cancelCutoffHours),
    text: ({ cancelCutoffHours }) => String(cancelCutoffHours),
    summary: ({ cancelCutoffHours: hours }) =>
      hours ? `${formatCount(hours, 'hour')} before` : 'Right up to the start',
    suggestions: ['0', '2', '12', '24', '48'],
    keyboard: { inputMode: 'numeric' },
  },
  slotStepMin: {
    label: 'Slot step',
    unit: 'minutes',
    icon: Timer,
    hint: 'The gap between the start times on offer. With 15, they are 9:00, 9:15, 9:30 and so on.',
    schema: typedCount('Slot step').pipe(rules.slotStepMin),
    text: ({ slotStepMin }) => String(slotStepMin),
    summary: ({ slotStepMin }) =>
      `A start time every ${formatDuration(slotStepMin)}`,
    suggestions: ['10', '15', '20', '30', '60'],
    keyboard: { inputMode: 'numeric' },
  },
  timeZone: {
    label: 'Time zone',
    icon: Globe,
    hint: 'A name such as America/New York. Your hours follow this clock; booked appointments do not move with it.',
    schema: details.timeZone,
    text: ({ timeZone }) => formatZone(timeZone),
    suggestions: deviceZone ? [formatZone(deviceZone)] : [],
    keyboard: { autoCapitalize: 'none' },
  },
  currency: {
    label: 'Currency',
    icon: Banknote,
    hint: 'A code such as USD or EUR, which is fixed by your first appointment. Prices are not converted, so check your services afterwards.',
    schema: details.currency,
    text: ({ currency }) => currency,
    keyboard: { autoCapitalize: 'characters' },
  },
} satisfies Partial<Record<keyof Shop, TypedSetting>>;

export type SettingName = keyof typeof TYPED_SETTINGS;
