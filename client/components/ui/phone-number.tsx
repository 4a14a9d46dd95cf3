import { usePhone } from '@/hooks/phone';

/** Goes inside a `Text`. */
export function PhoneNumber({
  phone,
  country,
}: {
  phone: string;
  country?: string;
}): string {
  return usePhone(phone, country);
}
