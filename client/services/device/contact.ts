import { t } from '@lingui/core/macro';
import { openURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import { toast } from '@/services/toast';

/** Resolves to whether something opened. */
export function openOrSay(url: string, failure: string): Promise<boolean> {
  return openURL(url).then(
    () => true,
    () => {
      toast.error(failure);
      return false;
    },
  );
}

/** The number, and its extension if it has one, with only what can be dialled. */
function partsOf(phone: string): string[] {
  return phone.split(/ext/i).map((part) => part.replace(/[^\d+]/g, ''));
}

export function callNumber(phone: string): Promise<boolean> {
  return openOrSay(
    `tel:${partsOf(phone).join(',')}`,
    t`This device cannot make calls`,
  );
}

/** With no phone, the user picks the recipient. */
export function messageNumber(
  phone: string | null,
  text?: string,
): Promise<boolean> {
  const separator = Platform.OS === 'ios' ? '&' : '?';
  const body = text ? `${separator}body=${encodeURIComponent(text)}` : '';
  return openOrSay(
    `sms:${partsOf(phone ?? '')[0]}${body}`,
    t`This device cannot send messages`,
  );
}

async function withCountryCode(
  number: string,
  country?: string | null,
): Promise<string> {
  if (number === '' || number.startsWith('+')) return number;
  const { internationalPhone } = await import('@barbershop/core/phones');
  return (
    internationalPhone(number, country ?? getLocales()[0].regionCode) ?? ''
  );
}

/** WhatsApp knows only international numbers, so a national one goes by `country`. Failing that, the user picks the chat. */
export async function whatsAppNumber(
  phone: string | null,
  country?: string | null,
  text?: string,
): Promise<boolean> {
  const [national = ''] = partsOf(phone ?? '');
  const number = await withCountryCode(national, country).catch(() => '');
  const query = text ? `?text=${encodeURIComponent(text)}` : '';
  return openOrSay(
    `https://wa.me/${number.slice(1)}${query}`,
    t`WhatsApp could not be opened`,
  );
}
