import { removeDuplicates, sortByCost } from "@/src/lib/lexicon/collections";
import { findEnglishEntries } from "@/src/lib/lexicon/english/entries";
import { inflectEquivalents } from "@/src/lib/lexicon/english/equivalents";
import {
  type LemmaCandidate,
  listLemmaCandidates,
} from "@/src/lib/lexicon/english/lemmatization";
import type { Interpretation, Unit } from "@/src/lib/lexicon/interpretation";
import { buildEnglishKey } from "@/src/lib/lexicon/keys";
import { segmentWords, type TextSegment } from "@/src/lib/text/words";

const MAX_WORDS_IN_HEADWORD = 4;
const LATER_ENTRY_COST = 0.8;
const DERIVED_ENTRY_COST = 2.1;
const CASE_MISMATCH_COST = 2;
const UNEXPECTED_CLASS_COST = 3;
const OBJECT_PRONOUN = /^(?:it|me|you|him|her|us|them|this|that)$/i;
const BEFORE_NOUN = /^(?:an?|the|my|your|his|our|their|every|some|no)$/i;
const BEFORE_VERB =
  /^(?:i|we|they|he|she|please|will|would|can|could|must|should|not|\w+n['’]t|\w+['’]ll)$/i;

/** Returns what text can mean as one headword, likeliest first. */
export function interpretEnglish(text: string): Interpretation[] {
  const key = buildEnglishKey(text);
  const interpretations = listCandidates(key.split(" ")).flatMap((candidate) =>
    interpretCandidate(candidate, text),
  );
  return removeDuplicates(sortByCost(interpretations), ({ word }) =>
    [word.lemma, word.partOfSpeech, word.features[0]].join(),
  );
}

/** Splits text into words and headwords of several words, such as "gave up". */
export function splitEnglishIntoUnits(text: string): Unit[] {
  const segments = segmentWords(text).filter(({ kind }) => kind !== "other");
  const units: Unit[] = [];
  for (const [index, segment] of segments.entries()) {
    if (segment.start < (units.at(-1)?.end ?? 0)) continue;
    const run = takeAdjacent(
      text,
      segments.slice(index, index + MAX_WORDS_IN_HEADWORD),
    );
    const { last, interpretations } = matchLongestHeadword(run) ?? {
      last: segment,
      interpretations: [],
    };
    const previousWord = segments[index - 1]?.text ?? "";
    units.push({
      start: segment.start,
      end: last.start + last.text.length,
      isNumber: segment.kind === "number",
      interpret: () => selectInterpretation(interpretations, previousWord),
    });
  }
  return units;
}

function takeAdjacent(text: string, segments: TextSegment[]): TextSegment[] {
  const gapIndex = segments.findIndex((segment, index) => {
    const previous = segments[index - 1];
    if (!previous) return false;
    const gap = text.slice(
      previous.start + previous.text.length,
      segment.start,
    );
    return gap !== " " && gap !== "-";
  });
  return gapIndex < 0 ? segments : segments.slice(0, gapIndex);
}

function matchLongestHeadword(
  run: TextSegment[],
): { last: TextSegment; interpretations: Interpretation[] } | undefined {
  const last = run.at(-1);
  if (!last) return undefined;
  const words = run.map((segment) => segment.text);
  let interpretations = interpretEnglish(words.join(" "));
  if (
    interpretations.length === 0 &&
    words.length === 3 &&
    OBJECT_PRONOUN.test(words[1] ?? "")
  ) {
    // The object of a phrasal verb can precede its particle: pick it up.
    interpretations = interpretEnglish(`${words[0]} ${words[2]}`).filter(
      ({ word }) => word.partOfSpeech === "verb",
    );
  }
  return interpretations.length > 0
    ? { last, interpretations }
    : matchLongestHeadword(run.slice(0, -1));
}

function selectInterpretation(
  interpretations: Interpretation[],
  previousWord: string,
): Interpretation | undefined {
  const isUnexpected = ({ word }: Interpretation): boolean =>
    word.partOfSpeech === "verb"
      ? BEFORE_NOUN.test(previousWord)
      : BEFORE_VERB.test(previousWord);
  return sortByCost(
    interpretations.map((interpretation) => ({
      ...interpretation,
      cost:
        interpretation.cost +
        (isUnexpected(interpretation) ? UNEXPECTED_CLASS_COST : 0),
    })),
  )[0];
}

/** Of several words, a verb inflects its first and a noun its last. */
function listCandidates(words: string[]): LemmaCandidate[] {
  const [first = "", ...rest] = words;
  const last = rest.at(-1);
  if (last === undefined) return listLemmaCandidates(first);
  if (words.length > MAX_WORDS_IN_HEADWORD) return [];
  const verbs = listLemmaCandidates(first)
    .filter(
      ({ partOfSpeech, features }) =>
        partOfSpeech === "verb" && !features.includes("contraction"),
    )
    .map((verb) => ({
      ...verb,
      key: [verb.key, ...rest].join(" "),
      translations: undefined,
    }));
  const others = listLemmaCandidates(last)
    .filter(({ partOfSpeech = "noun" }) => partOfSpeech === "noun")
    .map((noun) => ({
      ...noun,
      key: [...words.slice(0, -1), noun.key].join(" "),
    }));
  return [...others, ...verbs];
}

function interpretCandidate(
  candidate: LemmaCandidate,
  text: string,
): Interpretation[] {
  const { key, partOfSpeech, features, translations, cost } = candidate;
  if (translations && partOfSpeech) {
    const word = { lemma: key, romanization: null, partOfSpeech, features };
    return [{ word, translations, cost }];
  }
  const isLowerCase = text === text.toLowerCase();
  return findEnglishEntries(key).flatMap((entry, index) => {
    if (partOfSpeech && entry.partOfSpeech !== partOfSpeech) return [];
    const hasCapital = entry.headword !== entry.headword.toLowerCase();
    return {
      word: {
        lemma: entry.headword,
        romanization: null,
        partOfSpeech: entry.partOfSpeech,
        features,
      },
      translations:
        entry.partOfSpeech === "det"
          ? entry.equivalents
          : inflectEquivalents(entry.equivalents, features),
      cost:
        cost +
        index * LATER_ENTRY_COST +
        (entry.isDerived ? DERIVED_ENTRY_COST : 0) +
        (hasCapital && isLowerCase ? CASE_MISMATCH_COST : 0),
    };
  });
}
