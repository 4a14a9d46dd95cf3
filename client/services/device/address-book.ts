export interface PhoneContact {
  id: string;
  name: string;
  phone: string;
  email: string;
}

/** Gives null if access is refused. A browser has no address book. */
export const readContacts: (() => Promise<PhoneContact[] | null>) | null = null;
