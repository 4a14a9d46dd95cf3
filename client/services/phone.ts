import { openURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import {
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js/min';
import { toast } from './toast';

const REGION = getLocales()[0].regionCode as CountryCode | null;

/** Spaced for reading where the number is valid, and otherwise as it was stored. */
export function formatPhoneNumber(phone: string): string {
  const parsed = parsePhoneNumberFromString(phone, REGION ?? undefined);
  if (!parsed?.isValid()) return phone;
  if (phone.startsWith('+')) return parsed.formatInternational();
  const national = parsed.formatNational();
  // The device's region is only a guess, so it may space the digits but never change them.
  return national.replace(/\D/g, '') === phone ? national : phone;
}

export function openOrSay(url: string, failure: string): Promise<unknown> {
  return openURL(url).catch(() => toast.error(failure));
}

export function callNumber(phone: string): Promise<unknown> {
  return openOrSay(`tel:${phone}`, 'This device cannot make calls');
}

export function messageNumber(phone: string): Promise<unknown> {
  return openOrSay(`sms:${phone}`, 'This device cannot send messages');
}
