export function getLogoKey(logoId: string): string {
  return `logos/${logoId}.webp`;
}

/** Returns a URL relative to the API's origin. A `logoKey` has the form "logos/<file name>". */
export function getLogoUrl(logoKey: string | null): string | null {
  return logoKey === null ? null : `/api/v1/${logoKey}`;
}
