import { Contact, ContactField, requestPermissionsAsync } from 'expo-contacts';
import { PermissionsAndroid, Platform } from 'react-native';
import type { PhoneContact } from './address-book';

async function isAllowed(): Promise<boolean> {
  if (Platform.OS === 'ios') return (await requestPermissionsAsync()).granted;
  // The library's own request is for writing contacts too.
  return (
    (await PermissionsAndroid.request('android.permission.READ_CONTACTS')) ===
    'granted'
  );
}

export async function readContacts(): Promise<PhoneContact[] | null> {
  if (!(await isAllowed())) return null;
  const contacts = await Contact.getAllDetails([
    ContactField.FULL_NAME,
    ContactField.PHONES,
    ContactField.EMAILS,
  ]);
  return contacts
    .flatMap(({ id, fullName: name, phones = [], emails }) => {
      const best =
        phones.find(({ label }) =>
          /mobile|iphone|celular/i.test(label ?? ''),
        ) ?? phones.find(({ label }) => !/fax/i.test(label ?? ''));
      return name
        ? {
            id,
            name,
            phone: best?.number ?? '',
            email: emails?.[0]?.address ?? '',
          }
        : [];
    })
    .sort((a, b) => a.name.localeCompare(b.name));
}
