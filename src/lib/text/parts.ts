/** Ends of a paragraph, a sentence, a line and a word, in order of preference. */
const BOUNDARIES = [
  /\S[^\S\n]*\n[^\S\n]*\n\s*/g,
  /[.!?؟…]["'”’»)]*\s+/g,
  /\S[^\S\n]*\n\s*/g,
  /\S\s+/g,
];

/**
 * Splits text into parts of at most maxLength code points, whose concatenation
 * is the text. Whitespace stays at the end of the part that it follows; what
 * does not fit there starts the next part, so a part can be blank.
 */
export function splitIntoParts(text: string, maxLength: number): string[] {
  if (!Number.isInteger(maxLength) || maxLength < 1) {
    throw new RangeError(
      `maxLength must be a positive integer, but is ${maxLength}`,
    );
  }
  const parts: string[] = [];
  let start = 0;
  while (start < text.length) {
    const limit = skipCodePoints(text, start, maxLength);
    const window = text.slice(start, limit);
    const part =
      limit === text.length ? window : window.slice(0, findBoundary(window));
    parts.push(part);
    start += part.length;
  }
  return parts;
}

function skipCodePoints(text: string, start: number, count: number): number {
  let offset = start;
  for (let index = 0; index < count && offset < text.length; index++) {
    offset += (text.codePointAt(offset) ?? 0) > 0xffff ? 2 : 1;
  }
  return offset;
}

function findBoundary(window: string): number {
  for (const boundary of BOUNDARIES) {
    const lastMatch = [...window.matchAll(boundary)].pop();
    if (lastMatch) return lastMatch.index + lastMatch[0].length;
  }
  return window.length;
}
