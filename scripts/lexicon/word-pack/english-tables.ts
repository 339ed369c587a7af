import {
  readGrammarRows,
  type SourceRow,
} from "@/scripts/lexicon/source-tables";
import { readSubtitleFrequencies } from "@/scripts/lexicon/subtitle-frequencies";
import type { PersianSourceEntry } from "@/scripts/lexicon/word-pack/persian-entries";
import {
  buildTable,
  groupBy,
  type Tables,
} from "@/scripts/lexicon/word-pack/table-builder";
import { parseEquivalents, parseList } from "@/src/lib/lexicon/cells";
import { removeDuplicates, sortByCost } from "@/src/lib/lexicon/collections";
import { buildEnglishKey, buildPersianKey } from "@/src/lib/lexicon/keys";

type EnglishSourceEntry = {
  headword: string;
  partOfSpeech: string;
  equivalents: string[];
  isDerived: boolean;
};

/** Words with fewer uses in the subtitles include many that Finglish shares. */
const MIN_ENGLISH_WORD_COUNT = 12;
const MAX_EQUIVALENT_COUNT = 5;
/** The cost of a headword that the subtitles lack. */
const MAX_COST = 14;

export function buildEnglishTables(
  englishRows: SourceRow<"english">[],
  persianEntries: PersianSourceEntry[],
): Tables<"english"> {
  const frequencies = readSubtitleFrequencies();
  const entries = listEntries(englishRows, persianEntries);
  const getCost = ({ headword }: EnglishSourceEntry): number =>
    MAX_COST - Math.log(1 + (frequencies.get(headword.toLowerCase()) ?? 0));
  const commonWords = [...frequencies]
    .filter(([, count]) => count >= MIN_ENGLISH_WORD_COUNT)
    .map(([word]) => [word, ""]);
  const names = englishRows
    .filter((row) => row.part_of_speech === "name")
    .map((row) => [buildEnglishKey(row.headword), "name"]);

  return {
    "english-entries": buildTable(entries, (entry) => [
      buildEnglishKey(entry.headword),
      entry.headword,
      entry.partOfSpeech,
      entry.equivalents.join("|"),
      getCost(entry).toFixed(1),
      entry.isDerived ? "derived" : "",
    ]).table,
    "english-words": buildTable(
      removeDuplicates([...commonWords, ...names], ([word]) => word),
      (cells) => cells,
    ).table,
    ...buildFormTables(),
  };
}

/** Completes the English table with the reverse of the Persian definitions. */
function listEntries(
  englishRows: SourceRow<"english">[],
  persianEntries: PersianSourceEntry[],
): EnglishSourceEntry[] {
  const pairs = sortByCost(
    persianEntries
      .filter(({ romanization }) => romanization !== "")
      .flatMap((entry) =>
        parseList(entry.definitions).flatMap((sense, senseIndex) =>
          parseEquivalents(sense).map((headword, index) => ({
            headword,
            entry,
            senseIndex,
            isRestricted: sense.includes("("),
            cost: entry.cost + 2 * senseIndex + index,
          })),
        ),
      )
      .filter(({ headword }) =>
        /^[A-Za-z'-]+(?: [A-Za-z'-]+){0,2}$/.test(headword),
      ),
  );
  const reversed = groupBy(
    pairs,
    ({ headword, entry }) => `${headword}\t${entry.part_of_speech}`,
  );
  const listEquivalents = (identity: string, listed: string[]): string[] => {
    // A sense with a clarification, such as "(literary)", is no general equivalent.
    const matches = (reversed.get(identity) ?? []).filter(
      ({ isRestricted }) => !isRestricted || listed.length === 0,
    );
    // Synonyms belong to a lemma's first sense.
    const synonyms = matches
      .filter(({ senseIndex }) => senseIndex === 0)
      .flatMap(({ entry }) => parseList(entry.synonyms));
    return removeDuplicates(
      [...listed, ...matches.map(({ entry }) => entry.lemma), ...synonyms],
      buildPersianKey,
    ).slice(0, Math.max(listed.length, MAX_EQUIVALENT_COUNT));
  };

  const listedEntries = new Map(
    englishRows.map((row) => [
      `${row.headword}\t${row.part_of_speech}`,
      parseList(row.equivalents),
    ]),
  );
  return removeDuplicates([...listedEntries.keys(), ...reversed.keys()]).map(
    (identity) => {
      const [headword = "", partOfSpeech = ""] = identity.split("\t");
      const listed = listedEntries.get(identity);
      return {
        headword,
        partOfSpeech,
        equivalents: listEquivalents(identity, listed ?? []),
        isDerived: !listed,
      };
    },
  );
}

function buildFormTables(): Tables<"english-inflections" | "english-forms"> {
  const inflections = readGrammarRows("english-inflections.tsv", [
    "lemma",
    "part_of_speech",
    "forms",
  ]).flatMap((row) =>
    parseList(row.forms).map((item) => {
      const [feature = "", form = ""] = item.split("=");
      return { ...row, form, features: feature, equivalents: "" };
    }),
  );
  const translatedForms = readGrammarRows("english-forms.tsv", [
    "form",
    "lemma",
    "part_of_speech",
    "features",
    "equivalents",
  ]);
  // Chat drops the apostrophe; only after n does that make no other word.
  const withoutApostrophe = translatedForms
    .filter(({ form }) => /n't$/.test(form) && !/^(?:ca|wo)n't$/.test(form))
    .map((row) => ({ ...row, form: row.form.replace("'", "") }));
  const forms = [
    ...translatedForms,
    ...withoutApostrophe,
    ...inflections.filter(({ form, lemma }) => form !== lemma),
  ];
  return {
    "english-inflections": buildTable(inflections, (row) => [
      row.lemma,
      row.features,
      row.form,
    ]).table,
    "english-forms": buildTable(forms, (row) => [
      buildEnglishKey(row.form),
      row.equivalents ? row.lemma : buildEnglishKey(row.lemma),
      row.part_of_speech,
      row.features,
      row.equivalents,
    ]).table,
  };
}
