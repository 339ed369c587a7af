export type TextSegment = {
  text: string;
  /** Offset in the segmented text, in UTF-16 code units. */
  start: number;
  /** "other" is whitespace, punctuation, emoji or a URL. */
  kind: "word" | "number" | "other";
};

// No i flag: TOKEN shares this source, and its Unicode classes compile slower with it.
export const URL_PATTERN = /(?:(?:[Hh]ttps?|HTTPS?):\/\/|(?:[Ww]ww|WWW)\.)\S+/g;

const WORD = /\p{L}[\p{L}\p{M}]*(?:(?:['’]|\u200C+|\u200D)[\p{L}\p{M}]+)*/u;
const NUMBER = /\p{Nd}+(?:[.,:/٫٬]\p{Nd}+)*/u;
const TOKEN = new RegExp(
  `${URL_PATTERN.source}|(${WORD.source})|(${NUMBER.source})`,
  "gu",
);

/**
 * Splits text into segments whose concatenation is the text. ZWNJ and an
 * apostrophe stay inside a word, and separators inside a number.
 */
export function segmentWords(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  const appendOther = (end: number): void => {
    if (end === offset) return;
    segments.push({
      text: text.slice(offset, end),
      start: offset,
      kind: "other",
    });
  };

  for (const match of text.matchAll(TOKEN)) {
    const [token, word, number] = match;
    if (word === undefined && number === undefined) continue;
    appendOther(match.index);
    const kind = word === undefined ? "number" : "word";
    segments.push({ text: token, start: match.index, kind });
    offset = match.index + token.length;
  }
  appendOther(text.length);
  return segments;
}
