/** A release sends users' text over https only. */
export function requireHttpsUrl(apiUrl: string | undefined): string {
  if (!apiUrl?.startsWith("https://")) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https address, but is ${JSON.stringify(apiUrl)}`,
    );
  }
  return apiUrl;
}
