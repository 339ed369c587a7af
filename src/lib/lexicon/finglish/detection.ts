import {
  convertFinglish,
  LATIN_WORD,
  PROTECTED_SPAN,
} from "@/src/lib/lexicon/finglish/conversion";
import { analyzeFinglishWord } from "@/src/lib/lexicon/finglish/word-analysis";
import { buildEnglishKey } from "@/src/lib/lexicon/keys";
import { findRows } from "@/src/lib/lexicon/sorted-table";
import { getTable } from "@/src/lib/lexicon/word-pack";
import { detectLanguage } from "@/src/lib/text/language";
import { segmentWords } from "@/src/lib/text/words";

/** The start of a text decides, so that detection can run on each keystroke. */
const SAMPLE_LENGTH = 200;
/** A word with a costlier analysis is no evidence of Persian. */
const MAX_PERSIAN_COST = 12;
/** A longer word matches the lexicon by chance less often. */
const CERTAIN_COST_PER_LETTER = 1.4;
/** An English word with a costlier analysis is evidence of English. */
const MAX_AMBIGUOUS_COST = 7;

/** Letters that Finglish rarely has. */
const ENGLISH_SPELLING = /c[aoulrk]|w|th|ph|x/i;
const ENGLISH_CONTRACTION = /['’](?:s|t|m|d|re|ve|ll)$/i;

type WordClass = "persian" | "doubtful" | "english" | "ambiguous" | "unknown";

/**
 * Returns the text in Persian script if it is Finglish, and null if it is
 * English, Persian script, or too short to tell ("man").
 */
export function suggestPersianScript(text: string): string | null {
  return classifyLatinText(text) === "finglish" ? convertFinglish(text) : null;
}

export function classifyLatinText(
  text: string,
): "finglish" | "english" | "undecided" {
  const sample = text.slice(0, SAMPLE_LENGTH);
  if (detectLanguage(sample) !== "en") return "undecided";
  const classes = sample
    .split(PROTECTED_SPAN)
    .filter((_span, index) => index % 2 === 0)
    .flatMap(segmentWords)
    .filter((segment) => LATIN_WORD.test(segment.text))
    .map((segment) => classifyWord(segment.text));
  const count = (wordClass: WordClass): number =>
    classes.filter((actual) => actual === wordClass).length;

  // One rare or loosely spelled word is likelier a foreign name: Jamie, Sasha.
  const persianCount = count("persian") + count("doubtful");
  const hasEvidence = count("persian") > 0 || persianCount > 1;
  if (hasEvidence && persianCount > count("english") + count("unknown") / 2)
    return "finglish";
  return count("english") > persianCount && classes.length > 1
    ? "english"
    : "undecided";
}

function classifyWord(word: string): WordClass {
  const [analysis] = analyzeFinglishWord(word);
  const cost = analysis?.cost ?? Infinity;
  if (ENGLISH_CONTRACTION.test(word)) return "english";
  const [row] = findRows(getTable("english-words"), buildEnglishKey(word));
  if (row && row.cells[1] !== "name") {
    return cost > MAX_AMBIGUOUS_COST || ENGLISH_SPELLING.test(word)
      ? "english"
      : "ambiguous";
  }
  // English text names Iranian people and places too.
  if (row || analysis?.stem.partOfSpeech === "name") return "ambiguous";
  if (cost > MAX_PERSIAN_COST) return "unknown";
  const isCertain =
    cost <= CERTAIN_COST_PER_LETTER * word.length &&
    !ENGLISH_SPELLING.test(word);
  return isCertain ? "persian" : "doubtful";
}
