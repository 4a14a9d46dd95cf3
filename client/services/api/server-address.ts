/** Empty in the web build, which is served by the server that it talks to. */
export const SERVER_ADDRESS = (process.env.EXPO_PUBLIC_API_URL ?? '').replace(
  /\/+$/,
  '',
);

export function photoAddress(
  photoUrl: string,
  size: 'full' | 'thumbnail',
): string {
  return `${SERVER_ADDRESS}${photoUrl}?size=${size}`;
}
