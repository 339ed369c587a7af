import { convertDigitsToAscii } from "@/src/lib/text/normalization";

/** The numerals from which all others are built, largest first. */
export const NUMERALS: readonly {
  value: number;
  spelling: string;
  romanization: string;
}[] = (
  [
    [1e9, "میلیارد", "milyārd"],
    [1e6, "میلیون", "milyun"],
    [1000, "هزار", "hezār"],
    [900, "نهصد", "nohsad"],
    [800, "هشتصد", "hashtsad"],
    [700, "هفتصد", "haftsad"],
    [600, "ششصد", "sheshsad"],
    [500, "پانصد", "pānsad"],
    [400, "چهارصد", "chahārsad"],
    [300, "سیصد", "sisad"],
    [200, "دویست", "devist"],
    [100, "صد", "sad"],
    [90, "نود", "navad"],
    [80, "هشتاد", "hashtād"],
    [70, "هفتاد", "haftād"],
    [60, "شصت", "shast"],
    [50, "پنجاه", "panjāh"],
    [40, "چهل", "chehel"],
    [30, "سی", "si"],
    [20, "بیست", "bist"],
    [19, "نوزده", "nuzdah"],
    [18, "هجده", "hejdah"],
    [17, "هفده", "hefdah"],
    [16, "شانزده", "shānzdah"],
    [15, "پانزده", "pānzdah"],
    [14, "چهارده", "chahārdah"],
    [13, "سیزده", "sizdah"],
    [12, "دوازده", "davāzdah"],
    [11, "یازده", "yāzdah"],
    [10, "ده", "dah"],
    [9, "نه", "noh"],
    [8, "هشت", "hasht"],
    [7, "هفت", "haft"],
    [6, "شش", "shesh"],
    [5, "پنج", "panj"],
    [4, "چهار", "chahār"],
    [3, "سه", "se"],
    [2, "دو", "do"],
    [1, "یک", "yek"],
    [0, "صفر", "sefr"],
  ] as const
).map(([value, spelling, romanization]) => ({ value, spelling, romanization }));

const GROUPED_INTEGER =
  /^[1-9]\d{0,2}(?:[,٬]\d{3})+$|^[1-9]\d{0,2}(?:[./]\d{3})+$/;
const DECIMAL = /^([\d,٬]+)[./٫](\d+)$/;
const TIME = /^(\d{1,2}):(\d{2})$/;
const MAX_CARDINAL_DIGIT_COUNT = 12;

/**
 * Parses ASCII digits with the separators of either language. Iranian prices
 * also group thousands with "." and "/". Returns null for a time or a date.
 */
export function parseNumber(digits: string): number | null {
  if (/^\d+$/.test(digits) || GROUPED_INTEGER.test(digits)) {
    return Number(digits.replace(/\D/g, ""));
  }
  const [, integer, fraction] = DECIMAL.exec(digits) ?? [];
  return integer && fraction
    ? Number(`${integer.replace(/\D/g, "")}.${fraction}`)
    : null;
}

/** Reads a number in any digits aloud: ۲۵۰ is "devist-o panjāh". */
export function romanizeNumber(text: string): string {
  const digits = convertDigitsToAscii(text);
  if (GROUPED_INTEGER.test(digits)) {
    return romanizeDigits(digits.replace(/\D/g, ""));
  }
  const [, hour, minute] = TIME.exec(digits) ?? [];
  if (hour && minute) {
    const parts = minute === "00" ? [hour] : [hour, minute];
    return parts.map((part) => romanizeInteger(Number(part))).join("-o ");
  }
  const [, integer, fraction] = DECIMAL.exec(digits) ?? [];
  if (integer && fraction && !digits.includes("/")) {
    return `${romanizeNumber(integer)} momayyez-e ${romanizeDigits(fraction)}`;
  }
  return digits.replace(/\d+/g, romanizeDigits).replace(/[^\sa-zā-]/g, ", ");
}

/** A phone number or a code is read digit by digit. */
function romanizeDigits(digits: string): string {
  return digits.startsWith("0") || digits.length > MAX_CARDINAL_DIGIT_COUNT
    ? [...digits].map((digit) => romanizeInteger(Number(digit))).join(" ")
    : romanizeInteger(Number(digits));
}

function romanizeInteger(integer: number): string {
  const numeral = NUMERALS.find(({ value }) => value <= integer);
  if (!numeral || numeral.value === 0) return "sefr";
  const multiplier = Math.floor(integer / numeral.value);
  const remainder = integer % numeral.value;
  const head =
    multiplier > 1 || numeral.value > 1000
      ? `${romanizeInteger(multiplier)} ${numeral.romanization}`
      : numeral.romanization;
  return remainder === 0 ? head : `${head}-o ${romanizeInteger(remainder)}`;
}
