import { getRandomValues } from 'expo-crypto';

/** Shaped as a UUID. A browser has `randomUUID` only over HTTPS, and a shop's own network may be plain HTTP. */
export function randomId(): string {
  const bytes = Array.from(getRandomValues(new Uint8Array(16)), (byte) =>
    byte.toString(16).padStart(2, '0'),
  );
  return bytes
    .join('')
    .replace(/^(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-');
}
