import { findPerson } from "@/src/lib/lexicon/grammar";
import type { Analysis } from "@/src/lib/lexicon/persian/morphology";
import { isPredicate, type Reading } from "@/src/lib/lexicon/persian/readings";
import { ZWNJ } from "@/src/lib/text/normalization";

/** A word that may take ezafe, among its neighbours. */
type Context = {
  head: Reading;
  previous: Reading | undefined;
  next: Reading;
  afterNext: Reading | undefined;
  /** The word before the noun phrase that head is part of. */
  beforePhrase: Reading | undefined;
  /** The previous word is linked to head by ezafe. */
  isLinked: boolean;
};

function createKeySet(keys: string): ReadonlySet<string> {
  return new Set(keys.split(" "));
}

/** The other prepositions are nouns by origin, and take ezafe. */
const SIMPLE_PREPOSITIONS = createKeySet(
  "به از با در بر تا بی جز بجز به‌جز چون همچون مگر الا تو رو برا واسه",
);
const QUANTIFIERS_WITH_EZAFE = createKeySet(
  "همه تمام تموم کل اکثر اغلب بقیه خود",
);
/** These stand directly before a name. */
const TITLES = createKeySet("دکتر مهندس استاد حاج امام سید عمو خاله دایی عمه");
/** Measures and times stand directly before a noun. */
const NOUNS_WITHOUT_EZAFE = createKeySet(
  "تا نفر عدد دانه دونه کیلو کیلوگرم گرم لیتر متر کیلومتر جور نوع بار دفعه " +
    "تومان تومن ریال دلار درصد " +
    "امروز فردا دیروز امشب دیشب امسال الان حالا کس وقتی",
);
/** After a numeral these measure the next noun: یک لیوان آب. */
const CONTAINERS = createKeySet(
  "لیوان فنجان استکان بطری بسته جفت تکه قاشق کاسه بشقاب پرس دست جلد قوطی " +
    "جعبه ساعت دقیقه روز هفته ماه سال شب لحظه",
);
const NOUNS_BEFORE_NUMBERS = createKeySet(
  "ساعت سال شماره اتاق صفحه خط طبقه پلاک کلاس سایز",
);
const NON_MODIFIERS = createKeySet(
  "چه چی کی چیست کیست چیزی کسی هم هیچ یکی همه چند که مرا منو ممنوع بخیر مبارک",
);
/** These are incomplete without the noun phrase that follows them. */
const RELATIONAL_WORDS = createKeySet(
  "سمت طرف اهل ساخت مال اخر ته سر وسط اسم قیمت شماره انواع مواظب مراقب مشغول " +
    "دچار عاشق منتظر متوجه وارد نزدیک شبیه مخالف نگران مخصوص شامل باعث سوار قربان",
);
const RELATIVE_TIMES = createKeySet("پیش قبل بعد");
const DEMONSTRATIVES = createKeySet("این ان اون");
const INTENSIFIERS = createKeySet("خیلی بسیار");
const COPULAR_VERB = /^(?:است|ن?(?:می)?(?:هست|یست|بود|باش|شد|شو|ش[همین]$)|بش)/;
const MAX_COMMON_WORD_COST = 2.5;
const OPEN_FEATURES = ["plural", "comparative", "spoken", "ordinal"];

/**
 * Predicts, for each reading of a clause, whether an ezafe that the script does
 * not show links it to the next word, as in istgāh-e qatār.
 */
export function findEzafeLinks(readings: Reading[]): boolean[] {
  let beforePhrase: Reading | undefined;
  let isLinked = false;
  return readings.map((head, index) => {
    const [previous, next] = [readings[index - 1], readings[index + 1]];
    const isSamePhrase =
      getClass(previous) === "det" ||
      (isLinked && getClass(previous) !== "prep");
    if (!isSamePhrase) beforePhrase = previous;
    const afterNext = readings[index + 2];
    const hasEzafe =
      next !== undefined &&
      needsEzafe({ head, previous, next, afterNext, beforePhrase, isLinked });
    isLinked = hasEzafe || hasFeature(head, "ezafe");
    return hasEzafe;
  });
}

function getClass(reading: Reading | undefined): string | undefined {
  return reading?.token.isNumber ? "num" : reading?.analysis?.stem.partOfSpeech;
}

function hasFeature(reading: Reading | undefined, feature: string): boolean {
  return (
    reading?.analysis?.features.some((actual) => actual === feature) ?? false
  );
}

function needsEzafe(context: Context): boolean {
  const { head, next } = context;
  if (!head.analysis || !isOpenNominal(head.analysis)) return false;
  if (head.verbGroup && head.verbGroup === next.verbGroup) {
    return head.verbGroup.stem.romanization.includes(
      `${head.analysis.romanization}-`,
    );
  }
  const { key, text } = head.token;
  const isBeforeNumber =
    getClass(next) === "num" || next.analysis?.stem.spelling === "چند";
  if (isBeforeNumber && NOUNS_BEFORE_NUMBERS.has(key))
    return !isCounted(context);
  // hafte-ye pish is "last week", and do hafte pish "two weeks ago".
  if (CONTAINERS.has(key) && RELATIVE_TIMES.has(next.token.key)) {
    return !isCounted(context) && context.afterNext?.token.key !== "از";
  }
  if (
    RELATIONAL_WORDS.has(key) &&
    !head.verbGroup &&
    !isQuestionOrFiller(next)
  ) {
    return (
      canStartNounPhrase(next) &&
      (getClass(next) !== "adv" || next.token.key.startsWith("کجا")) &&
      (getClass(next) !== "adj" || !isComplementOfVerb(context))
    );
  }

  switch (head.analysis.stem.partOfSpeech) {
    case "prep":
      return (
        !SIMPLE_PREPOSITIONS.has(text.slice(text.lastIndexOf(" ") + 1)) &&
        canStartNounPhrase(next)
      );
    case "det":
    case "pron":
      return QUANTIFIERS_WITH_EZAFE.has(key) && isModifier(context);
    case "adj":
      // An adjective passes the link on: māshin-e qermez-e man.
      return (
        context.isLinked && getClass(next) !== "noun" && isModifier(context)
      );
    case "noun":
    case "verb":
      return !isMeasureOrTitle(context) && isModifier(context);
    default:
      return false;
  }
}

/** Tests that no suffix has closed the phrase, and no ezafe is written. */
function isOpenNominal(analysis: Analysis): boolean {
  const { spelling, romanization, features } = analysis;
  const hasWrittenEzafe =
    /-y?e$/.test(romanization) ||
    (spelling.endsWith("ی") && romanization.endsWith("ye"));
  // After ā or u an ezafe is always written, as yeh.
  const wouldWriteEzafe = /[او]$/.test(spelling) && /[āu]$/.test(romanization);
  return (
    !isPredicate(analysis) &&
    !hasWrittenEzafe &&
    !wouldWriteEzafe &&
    features.every((feature) => OPEN_FEATURES.includes(feature))
  );
}

function isCounted({ previous }: Context): boolean {
  const key = previous?.token.key;
  return getClass(previous) === "num" || key === "چند" || key === "هر";
}

function isMeasureOrTitle(context: Context): boolean {
  const { key } = context.head.token;
  return (
    NOUNS_WITHOUT_EZAFE.has(key) ||
    (TITLES.has(key) && (getClass(context.next) ?? "name") === "name") ||
    (CONTAINERS.has(key) &&
      isCounted(context) &&
      getClass(context.next) !== "adj")
  );
}

function canStartNounPhrase(reading: Reading): boolean {
  const wordClass = getClass(reading) ?? "noun";
  return wordClass === "verb"
    ? !isPredicate(reading.analysis)
    : !["prep", "conj", "particle", "interj"].includes(wordClass);
}

function isQuestionOrFiller({ token, analysis }: Reading): boolean {
  return NON_MODIFIERS.has(
    analysis?.stem.spelling.replace(ZWNJ, "") ?? token.key,
  );
}

function isIndefiniteAdjective({ stem, features }: Analysis): boolean {
  return (
    stem.partOfSpeech === "adj" &&
    stem.cost < MAX_COMMON_WORD_COST &&
    features.includes("indefinite")
  );
}

/** Tests whether the next word describes or owns the head. */
function isModifier(context: Context): boolean {
  const { head, next, afterNext, previous } = context;
  const { key } = next.token;
  if (
    !canStartNounPhrase(next) ||
    isQuestionOrFiller(next) ||
    key === head.token.key
  )
    return false;
  // The comparative of "X behtar az Y" is the predicate.
  if (key.endsWith("تر") && afterNext?.token.key === "از") return false;
  // fekr-e khubi, though خوبی is also the noun "goodness".
  if (next.token.analyses.some(isIndefiniteAdjective)) return true;
  // in mard pedar-e man ast
  const isSubject =
    context.beforePhrase === undefined && getClass(previous) === "det";
  if (isSubject && getClass(next) === "noun" && getClass(afterNext) !== "verb")
    return false;
  if (next.verbGroup && isPredicate(next.verbGroup.verb)) return false;

  switch (getClass(next)) {
    case undefined:
    case "pron":
    case "name":
      return true;
    case "det":
      return DEMONSTRATIVES.has(key) && previous !== undefined;
    case "num":
      return /(?:om|avval)$/.test(next.analysis?.romanization ?? "");
    case "adv":
      // ketāb-e kheyli khubi
      return INTENSIFIERS.has(key) && hasFeature(afterNext, "indefinite");
    default:
      return !isComplementOfVerb(context);
  }
}

/**
 * A bare word just before the verb belongs to the verb (havā sard ast), unless
 * the clause already has its subject or the verb takes no such complement.
 */
function isComplementOfVerb({
  next,
  afterNext,
  beforePhrase,
}: Context): boolean {
  const features = next.analysis?.features ?? [];
  const hasCopula = findPerson(features, "copula") !== undefined;
  const isBeforeVerb =
    getClass(afterNext) === "verb" && isPredicate(afterNext?.analysis);
  if (!hasCopula && !isBeforeVerb) return false;
  const isAdjective = getClass(next) === "adj";
  if (features.includes("indefinite")) return !isAdjective;
  if (features.includes("plural") || findPerson(features, "possessive"))
    return false;
  if (!hasCopula && !COPULAR_VERB.test(afterNext?.token.key ?? ""))
    return !isAdjective;

  const classBefore = getClass(beforePhrase) ?? "";
  if (classBefore === "prep") return isAdjective;
  const hasSubject =
    ["noun", "pron", "name", "num"].includes(classBefore) &&
    !isPredicate(beforePhrase?.analysis);
  return !hasSubject;
}
