import { parseEquivalents } from "@/src/lib/lexicon/cells";
import { removeDuplicates } from "@/src/lib/lexicon/collections";
import { findPerson, type GrammaticalFeature } from "@/src/lib/lexicon/grammar";
import type { Interpretation, Unit } from "@/src/lib/lexicon/interpretation";
import {
  type PersianEntry,
  readPersianEntry,
} from "@/src/lib/lexicon/persian/entries";
import { inflectGloss } from "@/src/lib/lexicon/persian/gloss";
import type { Analysis } from "@/src/lib/lexicon/persian/morphology";
import {
  type Reading,
  selectReadings,
} from "@/src/lib/lexicon/persian/readings";
import { splitIntoClauses } from "@/src/lib/lexicon/persian/sentence";
import { findVerbGroups } from "@/src/lib/lexicon/persian/verb-groups";
import {
  analyzePersianWord,
  hasMatchingSpaces,
} from "@/src/lib/lexicon/persian/word-analysis";

/** A space after one of these separates two words: به من is not بهمن. */
const FUNCTION_WORD_CLASSES = ["prep", "pron", "conj", "det", "particle"];

/** Returns what text can mean as one word or one verb, likeliest first. */
export function interpretPersian(text: string): Interpretation[] {
  const [clause, ...otherClauses] = splitIntoClauses(text);
  const first = clause?.[0];
  if (!clause || !first || otherClauses.length > 0) return [];
  if (clause.length === 1) return interpretAnalyses(first.analyses);

  const [group] = findVerbGroups(clause);
  if (group?.firstIndex === 0 && group.lastIndex === clause.length - 1) {
    return [interpretEntry(group.stem.entryOffset, group.features, 0)];
  }
  const whole = analyzePersianWord(text).filter(
    ({ stem }) =>
      stem.stemClass === "nominal" &&
      stem.spelling.length > first.text.length + 1,
  );
  const firstClass = first.analyses[0]?.stem.partOfSpeech ?? "";
  // A compound can be written apart: کتاب خانه.
  const canBeCompound =
    clause.length === 2 && !FUNCTION_WORD_CLASSES.includes(firstClass);
  return interpretAnalyses(
    whole.filter(
      (analysis) => canBeCompound || hasMatchingSpaces(text, analysis),
    ),
  );
}

/** Splits text into words and verb groups, each read in its context. */
export function splitPersianIntoUnits(text: string): Unit[] {
  return splitIntoClauses(text)
    .map(selectReadings)
    .flatMap((readings) =>
      readings.flatMap((reading, index) => {
        const { token, verbGroup } = reading;
        if (verbGroup && verbGroup.firstIndex !== index) return [];
        return {
          start: token.start,
          end: readings[verbGroup?.lastIndex ?? index]?.token.end ?? token.end,
          isNumber: token.isNumber,
          interpret: () => interpretReading(reading),
        };
      }),
    );
}

function interpretReading({
  analysis,
  verbGroup,
}: Reading): Interpretation | undefined {
  if (verbGroup) {
    return interpretEntry(verbGroup.stem.entryOffset, verbGroup.features, 0);
  }
  return analysis && interpretAnalyses([analysis])[0];
}

export function interpretAnalyses(analyses: Analysis[]): Interpretation[] {
  return removeDuplicates(
    analyses,
    // Only on an adjective are two meanings of a suffix both likely: عزیزم.
    ({ stem, features }) =>
      `${stem.entryOffset} ${stem.partOfSpeech === "adj" && findPerson(features, "possessive")}`,
  ).map(({ stem, features, cost }) =>
    interpretEntry(stem.entryOffset, features, cost),
  );
}

function interpretEntry(
  entryOffset: number,
  features: GrammaticalFeature[],
  cost: number,
): Interpretation {
  const entry = readPersianEntry(entryOffset);
  return {
    word: {
      lemma: entry.lemma,
      romanization: entry.romanization,
      partOfSpeech: entry.partOfSpeech,
      features,
    },
    translations: listTranslations(entry, features),
    cost,
  };
}

/** Lists the first equivalent of every sense before the other equivalents. */
function listTranslations(
  entry: PersianEntry,
  features: GrammaticalFeature[],
): string[] {
  const senses = entry.definitions.map(parseEquivalents);
  const [firstSense = [], ...otherSenses] = senses;
  const equivalents = [
    ...firstSense.slice(0, 2),
    ...otherSenses.flatMap((sense) => sense.slice(0, 1)),
    ...senses.flat(),
  ];
  // A word such as را has a description in place of an equivalent.
  if (firstSense.length === 0)
    return [entry.definitions[0] ?? "", ...equivalents];
  return removeDuplicates(equivalents).map((equivalent) =>
    inflectGloss(equivalent, entry.partOfSpeech, features),
  );
}
