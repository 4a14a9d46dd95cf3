function freshPhone() {
  return {
    /** Null is a network state that is not known yet. Change it with `setNetwork`. */
    connected: true as boolean | null,
    permissions: {
      notifications: true,
      location: true,
      photos: true,
      contacts: true,
    },
    /** The modules that throw, as their real ones can. */
    broken: [] as ('keychain' | 'channel' | 'links')[],
    /** The location dialog stays open until this settles. */
    locationDialog: Promise.resolve() as Promise<unknown>,
    contacts: [] as object[],
    /** What the file picker hands over; null is closing it. */
    pickedFile: null as null | { name: string; text: string; size?: number },
    files: new Map<string, string | Uint8Array>(),
    sharedFiles: [] as string[],
    printed: [] as string[],
    /** Null is a lookup that never answers. */
    position: { latitude: 38.9, longitude: -77.03 } as {
      latitude: number;
      longitude: number;
    } | null,
    /** What the photo picker hands over; null is closing it. */
    pickedPhoto: null as null | {
      base64: string;
      mimeType?: string;
      fileSize?: number;
      width?: number;
    },
    /** The device's language and region. Set it before `openApp`. */
    locale: 'en-US',
    hasMapsKey: false,
    launchLink: null as string | null,
    keychain: new Map<string, string>(),
    /** Local notifications that were raised, and those scheduled by identifier. */
    notifications: [] as { title: string; body: string; data: any }[],
    scheduled: new Map<string, { at: Date; content: any }>(),
    clipboard: '',
    calendarEvents: [] as any[],
    openedLinks: [] as string[],
    networkListeners: new Set<Function>(),
    tapListeners: new Set<Function>(),
  };
}

export const backgroundTasks = new Map<string, () => Promise<number>>();

/** What the mocked native modules read and write. Reset before each test. */
export const phone = freshPhone();

export function resetPhone() {
  Object.assign(phone, freshPhone());
}
