/** Returns the origin of the release build's API. Plain http is refused, because requests carry the session token. */
export function parseApiUrl(value: string | undefined): string {
  if (!value?.startsWith('https://')) throw new Error(`EXPO_PUBLIC_API_URL must be an https URL, received "${value}"`);
  return new URL(value).origin;
}
