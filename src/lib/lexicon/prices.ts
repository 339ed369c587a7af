import { removeDuplicates } from "@/src/lib/lexicon/collections";
import { NUMERALS, parseNumber } from "@/src/lib/lexicon/persian/numbers";
import { buildSearchKey } from "@/src/lib/text/normalization";
import { segmentWords } from "@/src/lib/text/words";

export type CurrencyUnit = "rial" | "toman";

export type Price = {
  amount: number;
  unit: CurrencyUnit;
  /** The same price in the other unit. */
  convertedAmount: number;
  convertedUnit: CurrencyUnit;
};

const RIALS_PER_TOMAN = 10;
const UNIT =
  /^(?:(rials?|irr|rls|ریال(?:ی|ه|است)?)|tomans?|irt|توما?ن(?:ی|ه|است)?)$/;
const UNIT_STEM = /rial|irr|rls|toman|irt|ریال|توما?ن/;
const CURRENCY_CODE = /^ir[rt]$/;
const CONJUNCTION = /^(?:و|and)$/;
/** Between the words of one amount: spaces, or the hyphen of twenty-five. */
const SEPARATOR = /^[ -]$/;
const SPACE_GROUPED_INTEGER = /\b\d{1,3}(?: \d{3})* 000\b/g;
/** In "2.500 million" the period does not group thousands. */
const DECIMAL_BEFORE_SCALE =
  /(?<![\d./])(\d+)[./](?=\d{3} ?(?:میلی|[mb]illion))/g;
/** Persian writes these words without a space too: پنجاه‌هزارتومان. */
const ATTACHED_WORD = /هزار|میلیون|میلیارد|توما?ن|ریال/g;

const ENGLISH_UNITS =
  "one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen";
const ENGLISH_TENS = "twenty thirty forty fifty sixty seventy eighty ninety";
const NUMBER_WORDS = new Map<string, number>([
  ...NUMERALS.map(({ spelling, value }) => [spelling, value] as const),
  ...ENGLISH_UNITS.split(" ").map((word, index) => [word, index + 1] as const),
  ...ENGLISH_TENS.split(" ").map(
    (word, index) => [word, (index + 2) * 10] as const,
  ),
  ...Object.entries({
    hundred: 100,
    thousand: 1e3,
    k: 1e3,
    million: 1e6,
    m: 1e6,
    billion: 1e9,
    half: 0.5,
    نیم: 0.5,
    یه: 1,
    چار: 4,
    شیش: 6,
    پونزده: 15,
    شونزده: 16,
    هیفده: 17,
    هیجده: 18,
    یکصد: 100,
    چارصد: 400,
    پونصد: 500,
    شیشصد: 600,
    ملیون: 1e6,
  }),
]);

/**
 * Finds the amounts in rial or toman in Persian or English text, in digits or
 * in words: "۲۵۰٬۰۰۰ تومان", "دو میلیون و پانصد هزار ریال", "1.5 million tomans".
 */
export function findPrices(text: string): Price[] {
  const key = buildSearchKey(text.replaceAll("\n", " ; "));
  if (!UNIT_STEM.test(key)) return [];
  const words = splitIntoWords(key);
  const prices = words.flatMap((word, index) => {
    const unitMatch = UNIT.exec(word);
    if (!unitMatch) return [];
    const amount =
      parseAmountBefore(words, index) ??
      (CURRENCY_CODE.test(word) ? parseAmountAfter(words, index) : null);
    return amount ? createPrice(amount, unitMatch[1] ? "rial" : "toman") : [];
  });
  return removeDuplicates(prices, ({ amount, unit }) => `${amount} ${unit}`);
}

function splitIntoWords(key: string): string[] {
  const spaced = key
    .replace(SPACE_GROUPED_INTEGER, (digits) => digits.replaceAll(" ", ""))
    .replace(DECIMAL_BEFORE_SCALE, "$1٫")
    .replace(/(\d)،(?=\d{3})/g, "$1,")
    .replace(/(^|[\s\d]|هزار|میلیون|میلیارد)(?=توما?ن|ریال)/g, "$1 ")
    .replace(ATTACHED_WORD, (word) => (UNIT.test(word) ? word : ` ${word} `))
    .replace(/\biranian\b|\b(?:a|of)\b/g, " ")
    .replace(/ +/g, " ");
  return segmentWords(spaced)
    .map((segment) => segment.text)
    .filter((word) => !SEPARATOR.test(word));
}

function parseValue(word: string | undefined): number | null {
  return NUMBER_WORDS.get(word ?? "") ?? parseNumber(word ?? "");
}

/** Parses the longest run of words before end that is one number. */
function parseAmountBefore(words: string[], end: number): number | null {
  let amount: number | null = null;
  for (let start = end - 1; start >= 0; start--) {
    if (CONJUNCTION.test(words[start] ?? "") && amount !== null) continue;
    const longer = parseAmount(words.slice(start, end));
    if (longer === null) break;
    amount = longer;
  }
  return amount;
}

function parseAmountAfter(words: string[], index: number): number | null {
  return (
    parseAmount(words.slice(index + 1, index + 3)) ??
    parseValue(words[index + 1])
  );
}

/** Returns null unless each term is smaller than the place before it. */
function parseAmount(words: string[]): number | null {
  let total = 0;
  let group = 0;
  let lastScale = Infinity;
  let maxTerm = Infinity;
  for (const [index, word] of words.entries()) {
    if (CONJUNCTION.test(word)) continue;
    const value = parseValue(word);
    if (value === null) return null;
    const isDigits = !NUMBER_WORDS.has(word);
    if (!isDigits && value >= 1000) {
      // A larger scale multiplies all before it: هزار میلیارد.
      total =
        value > lastScale
          ? (total + group) * value
          : total + (group || 1) * value;
      [group, lastScale, maxTerm] = [0, value, value];
    } else if (word === "hundred") {
      [group, maxTerm] = [(group || 1) * value, value];
    } else if (value === 0.5 && group === 0 && total > 0) {
      // یک میلیون و نیم
      total += lastScale / 2;
    } else {
      if (value >= maxTerm || (isDigits && group > 0 && index > 0)) return null;
      group += value;
      maxTerm = value >= 100 ? 100 : value >= 20 ? 10 : 1;
      if (isDigits) maxTerm = 1;
    }
  }
  return total + group;
}

function createPrice(rawAmount: number, unit: CurrencyUnit): Price {
  const amount = roundToHundredths(rawAmount);
  return unit === "rial"
    ? {
        amount,
        unit,
        convertedAmount: roundToHundredths(amount / RIALS_PER_TOMAN),
        convertedUnit: "toman",
      }
    : {
        amount,
        unit,
        convertedAmount: roundToHundredths(amount * RIALS_PER_TOMAN),
        convertedUnit: "rial",
      };
}

/** Removes the floating-point error of a product such as 1.1 × 1,000. */
function roundToHundredths(amount: number): number {
  return Number(amount.toFixed(2));
}
