import type { WordForm } from "@/src/lib/lexicon/cells";
import type { GrammaticalFeature } from "@/src/lib/lexicon/grammar";
import { getEnding, type Stem } from "@/src/lib/lexicon/persian/stems";
import { ZWNJ } from "@/src/lib/text/normalization";

/** A stem whose cost is still relative to that of its entry. */
export type StemForm = Omit<Stem, "partOfSpeech" | "entryOffset">;

type Base = {
  spelling: string;
  romanization: string;
  cost: number;
  isSpoken: boolean;
};

const SPOKEN_COST = 1;
const NEGATIVE_COST = 1;
/** Few verbs drop the be- of the subjunctive; persian-stems.tsv lists those. */
const BARE_PRESENT_COST = 6;
const PREVERB = /^(بر|در|باز|فرا|فرو|وا|ور)\u200C?(.+)$/;
const ROMANIZED_PREVERB = /^(?:bar|dar|bāz|farā|foru|vā|var)/;

/**
 * Lists the prefixed stems of a one-word verb: رفت, نرفت, می‌رفت, رفته, می‌رو,
 * برو and so on. simpleVerbs tells a preverb (برگشتن) from a stem's first
 * letters (برداشتن has one, برازیدن has none).
 */
export function listVerbStems(
  infinitive: { text: string; romanization: string },
  forms: WordForm[],
  simpleVerbs: ReadonlySet<string>,
): StemForm[] {
  const hasPreverb = simpleVerbs.has(PREVERB.exec(infinitive.text)?.[2] ?? "");
  const toBase = (form: typeof infinitive, isSpoken: boolean): Base => ({
    spelling: form.text,
    romanization: form.romanization,
    cost: isSpoken ? SPOKEN_COST : 0,
    isSpoken,
  });
  const selectBases = (
    written: WordForm["kind"],
    spoken: WordForm["kind"],
  ): Base[] =>
    forms
      .filter(({ kind }) => kind === written || kind === spoken)
      .map((form) => toBase(form, form.kind === spoken));

  const infinitives = addSpokenVowel([
    toBase(infinitive, false),
    ...selectBases("variant", "spoken").filter(({ spelling }) =>
      /^\S+[دت]ن$/.test(spelling),
    ),
  ]);
  const presentStems = addSpokenVowel(selectBases("stem", "spokenstem"));
  return [
    ...infinitives.flatMap((base) => listPastStems(base, hasPreverb)),
    ...presentStems.flatMap((base) => listPresentStems(base, hasPreverb)),
  ];
}

/** Speech turns the ān of a causative into un: سوزاندن is سوزوندن. */
function addSpokenVowel(bases: Base[]): Base[] {
  if (bases.some(({ isSpoken }) => isSpoken)) return bases;
  const spoken = bases
    .filter(({ spelling }) => /.ان(?:دن)?$/.test(spelling))
    .map((base) => ({
      spelling: base.spelling.replace(/ان(دن)?$/, "ون$1"),
      romanization: base.romanization.replace(/ān(dan)?$/, "un$1"),
      cost: SPOKEN_COST,
      isSpoken: true,
    }));
  return [...bases, ...spoken];
}

function listPastStems(infinitive: Base, hasPreverb: boolean): StemForm[] {
  const past = {
    ...infinitive,
    spelling: infinitive.spelling.slice(0, -1),
    romanization: infinitive.romanization.slice(0, -2),
  };
  const participle = {
    ...past,
    spelling: `${past.spelling}ه`,
    romanization: `${past.romanization}e`,
  };
  const inflectPast = createInflector(past, "past", hasPreverb);
  const inflectParticiple = createInflector(
    participle,
    "participle",
    hasPreverb,
  );
  const inflectInfinitive = createInflector(infinitive, "nominal", hasPreverb);
  return [
    ...inflectPast("", ["past"], 0),
    ...inflectPast("na", ["past", "negative"], NEGATIVE_COST),
    ...inflectPast("mi", ["imperfect"], 1),
    ...inflectPast("nemi", ["imperfect", "negative"], 1 + NEGATIVE_COST),
    ...inflectParticiple("", ["past-participle"], 1),
    ...inflectParticiple(
      "na",
      ["past-participle", "negative"],
      1 + NEGATIVE_COST,
    ),
    ...inflectParticiple("mi", ["past-participle"], 4),
    ...inflectInfinitive("na", ["negative"], 3),
  ];
}

function listPresentStems(base: Base, hasPreverb: boolean): StemForm[] {
  const inflect = createInflector(base, "present", hasPreverb);
  // The bare stem of درآمدن is rare, and with a suffix it looks like در این.
  const isBareUsual = hasPreverb && !base.spelling.endsWith("آ");
  const canStandBare =
    hasPreverb || base.spelling.length > (base.isSpoken ? 2 : 1);
  return [
    ...inflect("mi", ["present"], 0),
    ...inflect("nemi", ["present", "negative"], NEGATIVE_COST),
    ...inflect("be", ["subjunctive"], hasPreverb ? 2 : 0),
    ...inflect("na", ["subjunctive", "negative"], NEGATIVE_COST + 0.5),
    ...(canStandBare
      ? inflect("", ["subjunctive"], isBareUsual ? 0 : BARE_PRESENT_COST)
      : []),
  ];
}

type Prefix = "" | "na" | "be" | "mi" | "nemi";
type Inflector = (
  prefix: Prefix,
  features: GrammaticalFeature[],
  cost: number,
) => StemForm[];

function createInflector(
  base: Base,
  stemClass: Stem["stemClass"],
  hasPreverb: boolean,
): Inflector {
  const [, preverb = "", rest = base.spelling] =
    (hasPreverb && PREVERB.exec(base.spelling)) || [];
  const romanizedPreverb =
    (preverb && ROMANIZED_PREVERB.exec(base.romanization)?.[0]) || "";
  const root: Base = {
    ...base,
    spelling: rest,
    romanization: base.romanization.slice(romanizedPreverb.length),
  };
  const isContracted = !/[āaeiou]/.test(root.romanization);

  return (prefix, features, cost) =>
    addPrefix(prefix, root).map((form) => ({
      spelling: preverb + form.spelling,
      romanization: romanizedPreverb + form.romanization,
      stemClass,
      ending: isContracted
        ? "contracted"
        : getEnding(form.spelling, form.romanization),
      features: form.isSpoken ? [...features, "spoken"] : features,
      cost: form.cost + cost,
    }));
}

function addPrefix(prefix: Prefix, root: Base): Base[] {
  const join = (
    spelling: string,
    romanization: string,
    cost = 0,
    rootSpelling = root.spelling,
  ): Base => ({
    ...root,
    spelling: spelling + rootSpelling,
    romanization: romanization + root.romanization,
    cost: root.cost + cost,
  });
  // A glide joins a prefix to a vowel other than i, and a short vowel loses its alef.
  const takesGlide = /^[āaeou]/.test(root.romanization);
  const afterGlide = root.spelling.replace(/^ا/, "").replace(/^آ/, "ا");
  const glideSpellings = [
    afterGlide,
    ...(/^ا[^و]/.test(root.spelling) ? [root.spelling] : []),
    ...(root.romanization.startsWith("o") ? [`و${afterGlide}`] : []),
  ];

  switch (prefix) {
    case "":
      return [root];
    case "mi":
    case "nemi": {
      const spelling = prefix === "mi" ? "می" : "نمی";
      const written = join(spelling + ZWNJ, prefix);
      if (!takesGlide) return [written];
      // Spoken forms join the prefix: میام, میارم.
      const joined = glideSpellings.map((rootSpelling, index) =>
        join(
          spelling,
          `${prefix}y`,
          index + (root.isSpoken ? -0.5 : 0.3),
          rootSpelling,
        ),
      );
      return [written, ...joined.map((form) => ({ ...form, isSpoken: true }))];
    }
    case "na":
      return takesGlide
        ? glideSpellings.map((spelling, index) =>
            join("نی", "nay", index, spelling),
          )
        : [join("ن", "na")];
    case "be": {
      if (takesGlide) {
        return glideSpellings.map((spelling, index) =>
          join("بی", "biy", index, spelling),
        );
      }
      // In speech the prefix echoes an o or u of the stem: bokhor, bogu.
      const echoesVowel = /^[^āaei]+[ou]/.test(root.romanization);
      return [join("ب", "be"), ...(echoesVowel ? [join("ب", "bo", 0.3)] : [])];
    }
  }
}
