/** Returns the text without its BOM, or null if `bytes` are not UTF-8 text. */
export function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    const text = new TextDecoder("utf-8", { fatal: true }).decode(bytes);
    // UTF-16 without a BOM can be valid UTF-8, but then contains control characters that text never has.
    // eslint-disable-next-line no-control-regex
    return /[\u0000-\u0007]/.test(text) ? null : text;
  } catch {
    return null;
  }
}
