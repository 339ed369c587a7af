import { readGrammarRows } from "@/scripts/lexicon/source-tables";
import type { PersianSourceEntry } from "@/scripts/lexicon/word-pack/persian-entries";
import {
  buildTable,
  type Tables,
} from "@/scripts/lexicon/word-pack/table-builder";
import {
  listVerbStems,
  type StemForm,
} from "@/scripts/lexicon/word-pack/verb-stems";
import { parseForms, parseList } from "@/src/lib/lexicon/cells";
import { removeDuplicates, sortByCost } from "@/src/lib/lexicon/collections";
import type {
  GrammaticalFeature,
  PartOfSpeech,
} from "@/src/lib/lexicon/grammar";
import { buildFinglishKey, buildPersianKey } from "@/src/lib/lexicon/keys";
import {
  formatStem,
  formatStemKind,
  getEnding,
  type Stem,
} from "@/src/lib/lexicon/persian/stems";
import { formatOffset } from "@/src/lib/lexicon/sorted-table";

const FORM_COST = 0.7;
const ELIDED_COST = 0.5;
/** An irregular form replaces the regular form of the same spelling. */
const IRREGULAR_COST = -0.5;
/** Infinitives are rarer than the finite forms that they resemble. */
const INFINITIVE_COST = 1;

export function buildPersianTables(
  entries: PersianSourceEntry[],
): Tables<"persian" | "finglish"> {
  const detailTable = buildTable(
    entries.filter(
      ({ forms, synonyms, example }) => forms + synonyms + example !== "",
    ),
    (entry) => [
      entry.lemma,
      entry.forms,
      entry.synonyms,
      entry.example,
      entry.example_translation,
    ],
  );
  const entryTable = buildTable(sortByCost(entries), (entry) => {
    const key = buildPersianKey(entry.lemma);
    return [
      key,
      entry.lemma === key ? "" : entry.lemma,
      entry.romanization,
      entry.part_of_speech,
      entry.cost.toFixed(1),
      entry.definitions,
      formatOffset(detailTable.offsets.get(entry)),
    ];
  });

  const simpleVerbs = new Set(
    entries.filter(isSimpleVerb).map(({ lemma }) => lemma),
  );
  const irregularStems = readIrregularStems(entries);
  const stems = entries.flatMap((entry) =>
    removeDuplicates(
      sortByCost([
        ...(irregularStems.get(entry) ?? []),
        ...listStems(entry, simpleVerbs),
      ]),
      (form) =>
        [
          form.spelling,
          form.romanization,
          form.stemClass,
          form.features,
        ].join(),
    ).map((form): Stem => ({
      ...form,
      partOfSpeech: entry.part_of_speech as PartOfSpeech,
      cost: entry.cost + form.cost,
      entryOffset: entryTable.offsets.get(entry) ?? 0,
    })),
  );
  const getKind = (stem: Stem): string => formatStemKind(stem).join("\t");
  const kindTable = buildTable(removeDuplicates(stems.map(getKind)), (kind) => [
    kind,
  ]);
  const stemTable = buildTable(sortByCost(stems), (stem) =>
    formatStem(stem, kindTable.offsets.get(getKind(stem)) ?? 0),
  );
  const finglishTable = buildTable(stems, (stem) => [
    buildFinglishKey(stem.romanization),
    formatOffset(stemTable.offsets.get(stem)),
  ]);
  return {
    "persian-entries": entryTable.table,
    "persian-details": detailTable.table,
    "persian-stem-kinds": kindTable.table,
    "persian-stems": stemTable.table,
    "finglish-stems": finglishTable.table,
    "persian-homographs": buildHomographTable(),
  };
}

function isInfinitive(entry: PersianSourceEntry): boolean {
  return entry.part_of_speech === "verb" && /[دت]ن$/.test(entry.lemma);
}

function isSimpleVerb(entry: PersianSourceEntry): boolean {
  return (
    isInfinitive(entry) &&
    !entry.lemma.includes(" ") &&
    entry.romanization !== ""
  );
}

function listStems(
  entry: PersianSourceEntry,
  simpleVerbs: ReadonlySet<string>,
): StemForm[] {
  const lemma = { text: entry.lemma, romanization: entry.romanization };
  const forms = parseForms(entry.forms);
  const baseCost = isSimpleVerb(entry) ? INFINITIVE_COST : 0;
  const words = [
    { ...lemma, features: [], cost: baseCost },
    ...forms.flatMap(({ kind, text, romanization }) => {
      if (kind === "stem" || kind === "spokenstem") return [];
      const features: GrammaticalFeature[] = kind === "variant" ? [] : [kind];
      return { text, romanization, features, cost: baseCost + FORM_COST };
    }),
  ];
  return [
    ...words.flatMap(({ text, romanization, features, cost }) =>
      listWordStems(entry, {
        spelling: text,
        romanization,
        stemClass: "nominal",
        ending: getEnding(text, romanization),
        features,
        cost,
      }),
    ),
    ...(isSimpleVerb(entry) ? listVerbStems(lemma, forms, simpleVerbs) : []),
  ];
}

/** Lists the stems of a whole word, by the suffixes that its class takes. */
function listWordStems(entry: PersianSourceEntry, word: StemForm): StemForm[] {
  const invariable: StemForm = { ...word, stemClass: "invariable" };
  switch (entry.part_of_speech) {
    case "conj":
    case "particle":
      return [invariable];
    case "verb":
      return [isInfinitive(entry) ? word : invariable];
    case "prep":
      return listPrepositionStems(word);
    default:
      return [word, ...listElidedStems(word, "nominal")];
  }
}

/** The lexicon writes some prepositions with their ezafe: barāye, sar-e. */
function listPrepositionStems(word: StemForm): StemForm[] {
  const { spelling } = word;
  const isYehEzafe = spelling.endsWith("ی") && word.romanization.endsWith("ye");
  const romanization = isYehEzafe
    ? word.romanization.replace(/-?ye$/, "y")
    : word.romanization.replace(/-y?e$/, "");
  const stem: StemForm = {
    ...word,
    romanization,
    stemClass: "preposition",
    ending: getEnding(spelling, romanization),
  };
  // به takes its pronouns on an irregular stem.
  if (spelling === "به") return [{ ...word, stemClass: "invariable" }];
  return isYehEzafe
    ? [
        { ...word, stemClass: "invariable" },
        { ...stem, cost: word.cost + 0.1 },
      ]
    : [stem, ...listElidedStems(stem, "preposition")];
}

function listElidedStems(
  word: StemForm,
  stemClass: Stem["stemClass"],
): StemForm[] {
  if (
    word.ending !== "heh" ||
    word.spelling.length < 3 ||
    word.romanization === ""
  )
    return [];
  return [
    {
      ...word,
      spelling: word.spelling.slice(0, -1),
      romanization: word.romanization.slice(0, -1),
      stemClass,
      ending: "elided",
      cost: word.cost + ELIDED_COST,
    },
  ];
}

function readIrregularStems(
  entries: PersianSourceEntry[],
): Map<PersianSourceEntry, StemForm[]> {
  const stems = new Map<PersianSourceEntry, StemForm[]>();
  const rows = readGrammarRows("persian-stems.tsv", [
    "spelling",
    "romanization",
    "lemma",
    "part_of_speech",
    "stem_class",
    "features",
    "ending",
    "cost",
  ]);
  for (const row of rows) {
    const entry = entries.find(
      ({ lemma, part_of_speech }) =>
        lemma === row.lemma && part_of_speech === row.part_of_speech,
    );
    if (!entry) {
      throw new Error(
        `${row.path}:${row.lineNumber}: lexicon/persian has no ${row.part_of_speech} ${row.lemma}`,
      );
    }
    const stem: StemForm = {
      spelling: row.spelling,
      romanization: row.romanization,
      stemClass: row.stem_class as Stem["stemClass"],
      ending: (row.ending ||
        getEnding(row.spelling, row.romanization)) as Stem["ending"],
      features: parseList(row.features) as GrammaticalFeature[],
      cost: row.cost === "" ? IRREGULAR_COST : Number(row.cost),
    };
    stems.set(entry, [...(stems.get(entry) ?? []), stem]);
  }
  return stems;
}

function buildHomographTable(): string {
  const rows = readGrammarRows("persian-homographs.tsv", [
    "spelling",
    "romanization",
    "before",
    "after",
    "near",
  ]);
  return buildTable(rows, (row) => [
    buildPersianKey(row.spelling),
    row.romanization,
    ...[row.before, row.after, row.near].map(buildPersianKey),
  ]).table;
}
