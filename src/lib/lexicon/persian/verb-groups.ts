import {
  findPerson,
  findTense,
  type GrammaticalFeature,
  type Tense,
} from "@/src/lib/lexicon/grammar";
import { buildPersianKey } from "@/src/lib/lexicon/keys";
import { readPersianEntry } from "@/src/lib/lexicon/persian/entries";
import type { Analysis } from "@/src/lib/lexicon/persian/morphology";
import type { Clause, Token } from "@/src/lib/lexicon/persian/sentence";
import { parseStem, type Stem } from "@/src/lib/lexicon/persian/stems";
import { findRows } from "@/src/lib/lexicon/sorted-table";
import { getTable } from "@/src/lib/lexicon/word-pack";

/** A verb of several tokens: a compound verb, a compound tense, or both. */
export type VerbGroup = {
  firstIndex: number;
  lastIndex: number;
  /** The index and the analysis of the token that has the verb's stem. */
  verbIndex: number;
  verb: Analysis;
  /** The infinitive of a compound verb, or else the verb's own stem. */
  stem: Stem;
  features: GrammaticalFeature[];
};

const MAX_TOKENS_BEFORE_VERB = 3;
const FUTURE_AUXILIARY = /^ن?خواه(?:م|ی|د|یم|ید|ند)$/;
const PAST_AUXILIARIES: [pattern: RegExp, tense: Tense][] = [
  [/^است$/, "perfect"],
  [/^بود(?:م|ی|یم|ید|ین|ند|ن)?$/, "pluperfect"],
  [/^باش(?:م|ی|د|ه|یم|ید|ین|ند|ن)$/, "subjunctive"],
];

export function findVerbGroups(clause: Clause): VerbGroup[] {
  const groups: VerbGroup[] = [];
  for (const [verbIndex, token] of clause.entries()) {
    const firstFreeIndex = (groups.at(-1)?.lastIndex ?? -1) + 1;
    if (verbIndex < firstFreeIndex) continue;
    let longest: VerbGroup | undefined;
    for (const verb of token.analyses) {
      if (verb.stem.partOfSpeech !== "verb") continue;
      const group = addNonverbalPart(
        clause,
        addAuxiliary(clause, verbIndex, verb),
        firstFreeIndex,
      );
      if (getSpan(group) > (longest ? getSpan(longest) : 0)) longest = group;
    }
    if (longest && !isAuxiliaryOfNext(clause, verbIndex)) groups.push(longest);
  }
  return groups;
}

function getSpan(group: VerbGroup): number {
  return group.lastIndex - group.firstIndex;
}

function isBarePastStem(analysis: Analysis): boolean {
  return analysis.features.join() === "past,subject-3s";
}

function isAuxiliaryOfNext(clause: Clause, index: number): boolean {
  return (
    FUTURE_AUXILIARY.test(clause[index]?.key ?? "") &&
    (clause[index + 1]?.analyses.some(isBarePastStem) ?? false)
  );
}

function addAuxiliary(
  clause: Clause,
  verbIndex: number,
  verb: Analysis,
): VerbGroup {
  const group: VerbGroup = {
    firstIndex: verbIndex,
    lastIndex: verbIndex,
    verbIndex,
    verb,
    stem: verb.stem,
    features: verb.features,
  };
  const previous = clause[verbIndex - 1];
  if (previous && isBarePastStem(verb) && FUTURE_AUXILIARY.test(previous.key)) {
    const features = combineFeatures("future", verb, previous);
    return { ...group, firstIndex: verbIndex - 1, features };
  }
  const next = clause[verbIndex + 1];
  if (next && findTense(verb.features) === "past-participle") {
    const [, tense] =
      PAST_AUXILIARIES.find(([pattern]) => pattern.test(next.key)) ?? [];
    if (tense) {
      const features = combineFeatures(tense, verb, next);
      return { ...group, lastIndex: verbIndex + 1, features };
    }
  }
  return group;
}

function combineFeatures(
  tense: Tense,
  verb: Analysis,
  auxiliary: Token,
): GrammaticalFeature[] {
  const auxiliaryFeatures =
    auxiliary.analyses.find(({ features }) => findPerson(features, "subject"))
      ?.features ?? [];
  const isNegative = [...verb.features, ...auxiliaryFeatures].includes(
    "negative",
  );
  return [
    tense,
    ...(isNegative ? (["negative"] as const) : []),
    `subject-${findPerson(auxiliaryFeatures, "subject") ?? "3s"}`,
  ];
}

/** Extends group over the longest compound verb that the lexicon has. */
function addNonverbalPart(
  clause: Clause,
  group: VerbGroup,
  firstFreeIndex: number,
): VerbGroup {
  const last = clause[group.firstIndex - 1];
  if (!last) return group;
  const verbKey = buildPersianKey(
    readPersianEntry(group.verb.stem.entryOffset).lemma,
  );
  const start = Math.max(
    firstFreeIndex,
    group.firstIndex - MAX_TOKENS_BEFORE_VERB,
  );
  const lastKeys = listNonverbalKeys(last);
  for (let firstIndex = start; firstIndex < group.firstIndex; firstIndex++) {
    const leadingKey = clause
      .slice(firstIndex, group.firstIndex - 1)
      .map((token) => token.key)
      .join("");
    for (const { key, features } of lastKeys) {
      const stem = findInfinitive(leadingKey + key + verbKey);
      if (!stem) continue;
      return {
        ...group,
        firstIndex,
        stem,
        features: [...group.features, ...features],
      };
    }
  }
  return group;
}

/** The nonverbal part can carry the object (دوستت دارم) or -i (حرفی نزد). */
function listNonverbalKeys(
  token: Token,
): { key: string; features: GrammaticalFeature[] }[] {
  const inflected = token.analyses.flatMap(({ stem, features }) => {
    const person = findPerson(features, "possessive");
    const isInflected = person !== undefined || features.includes("indefinite");
    if (!isInflected || features.includes("object-marker")) return [];
    return {
      key: buildPersianKey(stem.spelling),
      features: person ? [`object-${person}` as const] : [],
    };
  });
  return [{ key: token.key, features: [] }, ...inflected];
}

function findInfinitive(key: string): Stem | undefined {
  return findRows(getTable("persian-stems"), key)
    .map(parseStem)
    .find(
      (stem) => stem.partOfSpeech === "verb" && stem.stemClass === "nominal",
    );
}
