const SOUNDS_OF_LETTERS: [letters: string, sound: string][] = [
  ["ب", "b"],
  ["پ", "p"],
  ["تط", "t"],
  ["سصث", "s"],
  ["ج", "j"],
  ["چ", "ch"],
  ["هح", "h"],
  ["خ", "kh"],
  ["د", "d"],
  ["زذضظ", "z"],
  ["ر", "r"],
  ["ژ", "zh"],
  ["ش", "sh"],
  ["قغ", "q"],
  ["ف", "f"],
  ["ک", "k"],
  ["گ", "g"],
  ["ل", "l"],
  ["م", "m"],
  ["ن", "n"],
  ["و", "v"],
  ["ی", "y"],
  ["عءأؤئ", "'"],
];

/** The romanization of each letter as a consonant. */
export const CONSONANT_SOUNDS: ReadonlyMap<string, string> = new Map(
  SOUNDS_OF_LETTERS.flatMap(([letters, sound]) =>
    [...letters].map((letter) => [letter, sound] as const),
  ),
);

/** The commonest letter for each romanized consonant. */
export const CONSONANT_LETTERS: ReadonlyMap<string, string> = new Map(
  SOUNDS_OF_LETTERS.map(([letters, sound]) => [sound, letters.charAt(0)]),
);

export const SHORT_VOWEL_SOUNDS: Readonly<Record<string, string>> = {
  "\u064E": "a",
  "\u064F": "o",
  "\u0650": "e",
};

/** Letters that do not join the next letter, and so need no ZWNJ. */
export const NON_JOINING_LETTERS = "اآدذرزژو";

const REDUNDANT_MARK = new RegExp(
  `([${NON_JOINING_LETTERS}])\u200C(?!ا)|\u0650`,
  "g",
);

/** Drops the ezafe vowel, and ZWNJ where it has no visible effect. */
export function removeRedundantMarks(spelling: string): string {
  return spelling.replace(REDUNDANT_MARK, "$1");
}
