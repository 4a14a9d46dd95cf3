// The metadata is large, so the app imports this file only through `usePhone`.
import {
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
  type CountryCode,
  type PhoneNumber,
} from 'libphonenumber-js/min';

type Country = string | null | undefined;

function known(country: Country): CountryCode | undefined {
  return country && isSupportedCountry(country) ? country : undefined;
}

/** Possible and not valid, because the library does not know every range in use. */
function possible(phone: string, country: Country): PhoneNumber | null {
  const parsed = parsePhoneNumberFromString(phone, known(country));
  return parsed?.isPossible() ? parsed : null;
}

/** What to store of the `phone` field: an international number loses a zero that is not dialled. */
export function savedPhone<Blank extends null | undefined = never>(
  phone: string | Blank,
): string | Blank {
  const parsed = phone ? possible(phone, null) : null;
  return parsed?.getURI().replace('tel:', '') ?? phone;
}

/** As `+447700900123`, with no extension. Null for a number that the country cannot have. */
export function internationalPhone(
  phone: string,
  country: Country,
): string | null {
  return possible(phone, country)?.number ?? null;
}

/** Spaced for reading, in the form in which it was saved. */
export function spacedPhone(phone: string, country: Country): string {
  const [number = '', extension] = phone.split(';ext=');
  const parsed = possible(number, country);
  const spaced = number.startsWith('+')
    ? parsed?.formatInternational()
    : parsed?.formatNational();
  // The country may be a guess, so it can space the digits but never change them.
  const shown = spaced?.replace(/[^+\d]/g, '') === number ? spaced : number;
  return extension ? `${shown} x${extension}` : shown;
}

/** The digits that a number, or its beginning, has in both its national and international form. */
export function sharedDigits(phone: string, country: Country): string {
  const home = known(country);
  const parsed = parsePhoneNumberFromString(phone, home);
  if (!parsed || !(parsed.isPossible() || phone.includes('+')))
    return phone.replace(/\D/g, '').replace(/^0+(?=\d{4})/, '');
  return home && parsed.countryCallingCode === getCountryCallingCode(home)
    ? parsed.nationalNumber
    : parsed.number.slice(1);
}
