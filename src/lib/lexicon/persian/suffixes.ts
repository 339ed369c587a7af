import type {
  GrammaticalFeature,
  PartOfSpeech,
  Person,
} from "@/src/lib/lexicon/grammar";
import type { Ending, StemClass } from "@/src/lib/lexicon/persian/stems";

/**
 * The forms of a suffix after each ending, commonest first, as a
 * space-separated list of PERSIAN:ROMANIZATION. "_" is ZWNJ, and "*" marks a
 * spoken form.
 */
type SuffixForms = Partial<Record<Ending, string>>;

export type Suffix = {
  features: GrammaticalFeature[];
  /** Added to the cost of the stem; higher for a rarer suffix. */
  cost: number;
  forms: SuffixForms;
  /** If present, only these parts of speech take the suffix. */
  partsOfSpeech?: PartOfSpeech[];
  /** If present, only a stem with this feature takes the suffix. */
  requiredFeature?: GrammaticalFeature;
  /** No suffix follows this one. */
  isFinal?: boolean;
};

/** A word has at most one suffix of each slot, in the order of the slots. */
export type Slot = { suffixes: Suffix[]; isRequired?: boolean };

function afterAnyEnding(forms: string): SuffixForms {
  return { consonant: forms, vowel: forms, heh: forms, yeh: forms };
}

function createPersonSuffixes(
  role: "subject" | "object" | "possessive" | "copula",
  formsByPerson: Partial<Record<Person, SuffixForms>>,
  cost: number,
): Suffix[] {
  return Object.entries(formsByPerson).map(([person, forms]) => ({
    features: [`${role}-${person as Person}`],
    cost,
    forms,
  }));
}

function createSingularPronounForms(
  letter: string,
  sound: string,
): SuffixForms {
  const spoken = sound === "m" ? "" : ` ${letter}:e${sound}*`;
  return {
    consonant: `${letter}:a${sound}${spoken}`,
    bound: `${letter}:e${sound}`,
    vowel: `ی${letter}:ya${sound} ${letter}:${sound}* _ا${letter}:a${sound}`,
    heh: `_ا${letter}:a${sound} _${letter}:${sound}*`,
    yeh: `_ا${letter}:a${sound} ${letter}:${sound}* ${letter}:ya${sound}*`,
    elided: `${letter}:a${sound}*`,
  };
}

function createPluralPronounForms(letter: string, sound: string): SuffixForms {
  const [written, spoken] = [`${letter}ان`, `${letter}ون`];
  return {
    consonant: `${written}:e${sound}ān ${spoken}:e${sound}un*`,
    bound: `${spoken}:e${sound}un`,
    vowel: `ی${written}:ye${sound}ān ${spoken}:${sound}un* ${written}:${sound}ān`,
    heh: `_${written}:${sound}ān _${spoken}:${sound}un*`,
    yeh: `_${written}:${sound}ān _${spoken}:${sound}un*`,
    elided: `${spoken}:a${sound}un*`,
  };
}

const PRONOUN_FORMS: Record<Person, SuffixForms> = {
  "1s": createSingularPronounForms("م", "m"),
  "2s": createSingularPronounForms("ت", "t"),
  "3s": createSingularPronounForms("ش", "sh"),
  "1p": createPluralPronounForms("م", "m"),
  "2p": createPluralPronounForms("ت", "t"),
  "3p": createPluralPronounForms("ش", "sh"),
};

const COPULA_FORMS: Record<Person, SuffixForms> = {
  "1s": {
    consonant: "م:am _ام:am",
    vowel: "یم:yam",
    heh: "_ام:am",
    yeh: "_ام:am م:yam*",
  },
  "2s": { consonant: "ی:i", vowel: "یی:yi", heh: "_ای:i", yeh: "_ای:i" },
  "3s": {
    consonant: "ه:e* _است:ast ست:ast",
    vowel: "ست:st ئه:e* ه:e* س:s*",
    heh: "_ست:st* _است:ast _س:s*",
    yeh: "ه:ye* ست:st _است:ast",
    elided: "ست:ast* س:as*",
  },
  "1p": {
    consonant: "یم:im",
    vowel: "ییم:yim",
    heh: "_ایم:im",
    yeh: "_ایم:im",
  },
  "2p": {
    consonant: "ید:id ین:in*",
    vowel: "یید:yid یین:yin*",
    heh: "_اید:id _این:in*",
    yeh: "_اید:id _این:in*",
  },
  "3p": {
    consonant: "ند:and _اند:and ن:an*",
    vowel: "یند:yand _اند:and ن:n*",
    heh: "_اند:and _ان:an*",
    yeh: "_اند:and ن:yan*",
  },
};

const PRESENT_SUBJECT_FORMS: Record<Person, SuffixForms> = {
  "1s": { consonant: "م:am", contracted: "م:am", vowel: "یم:yam م:m*" },
  "2s": { consonant: "ی:i", contracted: "ی:i", vowel: "یی:yi ی:y*" },
  "3s": { consonant: "د:ad ه:e*", contracted: "ه:e", vowel: "ید:yad د:d*" },
  "1p": { consonant: "یم:im", contracted: "یم:im", vowel: "ییم:yim یم:ym*" },
  "2p": {
    consonant: "ید:id ین:in*",
    contracted: "ین:in ید:id",
    vowel: "یید:yid ین:yn* یین:yin* ید:yd*",
  },
  "3p": {
    consonant: "ند:and ن:an*",
    contracted: "ن:an",
    vowel: "یند:yand ن:n*",
  },
};

const PAST_SUBJECT_FORMS: Record<Person, SuffixForms> = {
  ...PRESENT_SUBJECT_FORMS,
  "3s": { consonant: ":" },
};

const PERFECT_SUBJECT_FORMS: Record<Person, SuffixForms> = {
  ...COPULA_FORMS,
  "3s": { heh: "_است:ast" },
};

const DEGREE: Slot = {
  suffixes: [
    {
      features: ["comparative"],
      cost: 4,
      forms: afterAnyEnding("_تر:tar"),
      partsOfSpeech: ["adj", "adv"],
    },
    {
      features: ["superlative"],
      cost: 4,
      forms: afterAnyEnding("_ترین:tarin"),
      partsOfSpeech: ["adj", "adv"],
    },
    {
      features: ["ordinal"],
      cost: 5,
      forms: { consonant: "م:om مین:omin", yeh: "_ام:om _امین:omin" },
      partsOfSpeech: ["num"],
    },
    // The spoken classifier of چهارتا adds no meaning.
    {
      features: ["spoken"],
      cost: 5,
      forms: afterAnyEnding("تا:tā"),
      partsOfSpeech: ["num"],
    },
  ],
};

const NUMBER: Slot = {
  suffixes: [
    { features: ["plural"], cost: 4, forms: afterAnyEnding("_ها:hā") },
    {
      features: ["plural"],
      cost: 5.5,
      forms: {
        consonant: "ان:ān ا:ā*",
        vowel: "یان:yān ان:ān",
        yeh: "ان:yān ا:yā*",
        elided: "گان:egān",
      },
      partsOfSpeech: ["noun", "adj", "pron", "det"],
    },
    {
      features: ["plural"],
      cost: 6.5,
      forms: { consonant: "ات:āt ین:in", yeh: "ات:yāt", elided: "ات:āt" },
      partsOfSpeech: ["noun"],
    },
  ],
};

const EZAFE: Suffix = {
  features: ["ezafe"],
  cost: 3,
  forms: {
    consonant: "\u0650:-e",
    vowel: "ی:-ye",
    heh: "\u0654:-ye _ی:-ye",
    yeh: "\u0650:-ye",
  },
  isFinal: true,
};

const DETERMINER: Slot = {
  suffixes: [
    EZAFE,
    {
      features: ["indefinite"],
      cost: 4.5,
      partsOfSpeech: ["noun", "verb", "adj", "adv", "pron", "det", "num"],
      forms: { consonant: "ی:i", vowel: "یی:yi", heh: "_ای:i", yeh: "_ای:i" },
    },
    ...createPersonSuffixes("possessive", PRONOUN_FORMS, 5.5).flatMap(
      (suffix): Suffix[] => [
        {
          ...suffix,
          partsOfSpeech: ["noun", "verb", "pron", "det", "num"],
        },
        // خوبم is "I am well" before it is "my good".
        { ...suffix, cost: 7, partsOfSpeech: ["adj", "adv"] },
      ],
    ),
  ],
};

const ENCLITIC: Slot = {
  suffixes: [
    // The plural persons are rarer.
    ...createPersonSuffixes("copula", COPULA_FORMS, 6).map((suffix) =>
      suffix.features[0]?.endsWith("p") ? { ...suffix, cost: 7.5 } : suffix,
    ),
    {
      features: ["object-marker"],
      cost: 6,
      forms: {
        consonant: "و:o* را:rā رو:ro*",
        vowel: "رو:ro*",
        heh: "_رو:ro*",
        yeh: "و:yo* رو:ro*",
      },
    },
    {
      features: ["also"],
      cost: 6.5,
      forms: { consonant: "م:am*", vowel: "م:m*", yeh: "م:yam*" },
    },
  ],
};

const OBJECT: Slot = {
  suffixes: createPersonSuffixes("object", PRONOUN_FORMS, 5),
};

const IMPERATIVE: Suffix = {
  features: ["imperative"],
  cost: 1.8,
  forms: { consonant: ":", vowel: ": ی:y" },
  requiredFeature: "subjunctive",
};

export const SLOTS: Record<StemClass, Slot[]> = {
  nominal: [DEGREE, NUMBER, DETERMINER, ENCLITIC],
  preposition: [{ suffixes: [EZAFE, ...OBJECT.suffixes] }, ENCLITIC],
  present: [
    {
      suffixes: [
        ...createPersonSuffixes("subject", PRESENT_SUBJECT_FORMS, 1.8),
        IMPERATIVE,
      ],
      isRequired: true,
    },
    OBJECT,
  ],
  past: [
    {
      suffixes: createPersonSuffixes("subject", PAST_SUBJECT_FORMS, 1.8),
      isRequired: true,
    },
    OBJECT,
  ],
  participle: [
    { suffixes: createPersonSuffixes("subject", PERFECT_SUBJECT_FORMS, 1) },
    OBJECT,
  ],
  finite: [OBJECT],
  invariable: [],
};
