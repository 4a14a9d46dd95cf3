import { typedCount } from '@barbershop/core/contract/fields';
import {
  type Shop,
  shopDetails,
  shopSettings,
} from '@barbershop/core/contract/shops';
import { phrase } from '@barbershop/core/language/phrase';
import { t } from '@lingui/core/macro';
import type { LucideIcon } from 'lucide-react-native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import DoorOpen from 'lucide-react-native/icons/door-open';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Phone from 'lucide-react-native/icons/phone';
import Store from 'lucide-react-native/icons/store';
import Timer from 'lucide-react-native/icons/timer';
import type { TextInputProps } from 'react-native';
import type * as z from 'zod';
import { formatDuration } from '@/services/format';
import { counted } from '@/services/format/counts';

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
  keyboard?: Pick<TextInputProps, 'inputMode' | 'autoCapitalize' | 'multiline'>;
}

const details = shopDetails.shape;
const rules = shopSettings.shape;

/** The settings that are typed, under their names in `editShop`. */
export function typedSettings(): Record<SettingName, TypedSetting> {
  return {
    name: {
      label: t`Shop name`,
      icon: Store,
      hint: t`Customers search for this name.`,
      schema: details.name,
      text: ({ name }) => name,
      keyboard: { autoCapitalize: 'words' },
    },
    phone: {
      label: t`Public phone`,
      icon: Phone,
      hint: t`Shown on your page, and to customers who are too late to cancel in the app. Leave it empty to show none.`,
      schema: details.phone,
      text: ({ phone }) => phone ?? '',
      keyboard: { inputMode: 'tel' },
    },
    cancelCutoffHours: {
      label: t`Cancellation cutoff`,
      unit: t`hours`,
      icon: CalendarX,
      hint: t`Customers can cancel or move until this long before the start. Appointments already booked keep their cutoff.`,
      schema: typedCount(phrase('Cancellation cutoff')).pipe(
        rules.cancelCutoffHours,
      ),
      text: ({ cancelCutoffHours }) => String(cancelCutoffHours),
      summary: ({ cancelCutoffHours: hours }) =>
        hours ? t`${counted.hours(hours)} before` : t`Right up to the start`,
      suggestions: ['0', '2', '12', '24', '48'],
      keyboard: { inputMode: 'numeric' },
    },
    slotStepMin: {
      label: t`Slot step`,
      unit: t`minutes`,
      icon: Timer,
      hint: t`The gap between the start times on offer. With 15, they are 9:00, 9:15, 9:30 and so on.`,
      schema: typedCount(phrase('Slot step')).pipe(rules.slotStepMin),
      text: ({ slotStepMin }) => String(slotStepMin),
      summary: ({ slotStepMin }) =>
        t`A start time every ${formatDuration(slotStepMin)}`,
      suggestions: ['10', '15', '20', '30', '60'],
      keyboard: { inputMode: 'numeric' },
    },
    about: {
      label: t`About the shop`,
      icon: MessageSquareText,
      hint: t`A few lines for your page.`,
      schema: details.about,
      text: ({ about }) => about ?? '',
      keyboard: { multiline: true },
    },
    doorNote: {
      label: t`Finding the door`,
      icon: DoorOpen,
      hint: t`Shown under your address, such as “Upstairs, ring twice”.`,
      schema: details.doorNote,
      text: ({ doorNote }) => doorNote ?? '',
    },
  };
}

export type SettingName =
  'name' | 'phone' | 'about' | 'doorNote' | 'cancelCutoffHours' | 'slotStepMin';
