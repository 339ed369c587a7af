import { readGrammarRows, type SourceRow } from "@/scripts/lexicon/source-tables";
import { readSubtitleFrequencies } from "@/scripts/lexicon/subtitle-frequencies";
import type { PersianSourceEntry } from "@/scripts/lexicon/word-pack/persian-entries";
import { buildTable, groupBy } from "@/scripts/lexicon/word-pack/table-builder";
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
) {
  const frequencies = readSubtitleFrequencies();
  const entries = listEntries(englishRows, persianEntries);
  const getCost = ({ headword }: EnglishSourceEntry): number =>
    MAX_COST - Math.log(1 + (frequencies.get(headword.toLowerCase()) ?? 0));
  const commonWords = [...frequencies]
    .filter(([, count]) => count >= MIN_ENGLISH_WORD_COUNT)
    .map(([word]) => word);

  return {
    "english-entries": buildTable(entries, (entry) => [
      buildEnglishKey(entry.headword),
      entry.headword,
      entry.partOfSpeech,
      entry.equivalents.join("|"),
      getCost(entry).toFixed(1),
      entry.isDerived ? "derived" : "",
    ]).table,
    "english-words": buildTable(commonWords, (word) => [word, ""]).table,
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
            cost: entry.cost + 2 * senseIndex + index,
          })),
        ),
      )
      .filter(({ headword }) => /^[A-Za-z'-]+(?: [A-Za-z'-]+){0,2}$/.test(headword)),
  );
  const reversed = groupBy(pairs, ({ headword, entry }) => `${headword}\t${entry.part_of_speech}`);
  const listReversed = (identity: string): string[] =>
    (reversed.get(identity) ?? []).map(({ entry }) => entry.lemma);

  const listed = englishRows.map((row) => {
    const equivalents = parseList(row.equivalents);
    const further = listReversed(`${row.headword}\t${row.part_of_speech}`);
    return {
      headword: row.headword,
      partOfSpeech: row.part_of_speech,
      equivalents: removeDuplicates([...equivalents, ...further], buildPersianKey).slice(
        0,
        Math.max(equivalents.length, MAX_EQUIVALENT_COUNT),
      ),
      isDerived: false,
    };
  });
  const listedKeys = new Set(englishRows.map((row) => buildEnglishKey(row.headword)));
  const derived = [...reversed.keys()].flatMap((identity) => {
    const [headword = "", partOfSpeech = ""] = identity.split("\t");
    if (listedKeys.has(buildEnglishKey(headword))) return [];
    const equivalents = removeDuplicates(listReversed(identity)).slice(0, MAX_EQUIVALENT_COUNT);
    return { headword, partOfSpeech, equivalents, isDerived: true };
  });
  return [...listed, ...derived];
}

function buildFormTables() {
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
    "english-inflections": buildTable(inflections, (row) => [row.lemma, row.features, row.form]).table,
    "english-forms": buildTable(forms, (row) => [
      buildEnglishKey(row.form),
      row.equivalents ? row.lemma : buildEnglishKey(row.lemma),
      row.part_of_speech,
      row.features,
      row.equivalents,
    ]).table,
  };
}
