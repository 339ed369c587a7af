// Hermes stores a string in one byte a character only if all of it is ASCII, so
// the word pack is written in ASCII, which halves its share of the bundle.

/** The commonest characters beyond lower-case ASCII. Each has the code at its index in CODES. */
const SUBSTITUTED_CHARACTERS =
  "ā،؟ءآأؤئابتثجحخدذرزسشصضطظعغفقلمنهو\u064Bپچژکگی\u0654\u200C";
const CODES = "#$&*+<>@ABCDEFGHIJKLMNOPQRSTUVWXYZ[]^_`{}~;";

/** Any other character that is not ASCII, or that serves as a code, is "%" and four hexadecimal digits. */
const NEEDS_ENCODING = /[^\t !"'(),\-./0-9:=?a-z|]/g;
const ESCAPE_LENGTH = 5;
const HAS_CODE = new RegExp(NEEDS_ENCODING.source);

const CHARACTERS_BY_CODE = Array.from({ length: 128 }, (_, code) => {
  const character = String.fromCharCode(code);
  return SUBSTITUTED_CHARACTERS[CODES.indexOf(character)] ?? character;
});

/** Encodes character by character, so the encoding of a prefix is a prefix of the encoding. */
export function encodeTableText(text: string): string {
  return text.replace(
    NEEDS_ENCODING,
    (character) =>
      CODES[SUBSTITUTED_CHARACTERS.indexOf(character)] ??
      `%${character.charCodeAt(0).toString(16).padStart(4, "0")}`,
  );
}

export function decodeTableText(encodedText: string): string {
  if (!HAS_CODE.test(encodedText)) return encodedText;
  let text = "";
  for (let index = 0; index < encodedText.length; index++) {
    if (encodedText[index] === "%") {
      const digits = encodedText.slice(index + 1, index + ESCAPE_LENGTH);
      text += String.fromCharCode(Number.parseInt(digits, 16));
      index += digits.length;
    } else {
      text += CHARACTERS_BY_CODE[encodedText.charCodeAt(index)];
    }
  }
  return text;
}
