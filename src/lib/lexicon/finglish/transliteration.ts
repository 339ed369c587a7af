import { normalizeFinglish } from "@/src/lib/lexicon/keys";
import { CONSONANT_LETTERS } from "@/src/lib/lexicon/persian/letters";

const SOUND = /[ckgsz]h|./g;
const INITIAL_VOWELS: Record<string, string> = {
  ā: "آ",
  a: "ا",
  e: "ا",
  o: "ا",
  i: "ای",
  u: "او",
};
const MEDIAL_VOWELS: Record<string, string> = {
  ā: "ا",
  a: "",
  e: "",
  o: "و",
  i: "ی",
  u: "و",
};
const FINAL_VOWELS: Record<string, string> = {
  ...MEDIAL_VOWELS,
  a: "ا",
  e: "ه",
};

/** Spells a Finglish word that the lexicon lacks, usually a name, by its sounds. */
export function transliterateFinglish(word: string): string {
  const sounds =
    normalizeFinglish(word)
      .replace(/eh$/, "e")
      // Persian has no initial cluster: Stockholm is استکهلم.
      .replace(/^s(?=[ptk])/, "es")
      .replace(/iy|ey|ei/g, "i")
      .replace(/([^āaeiou])\1/g, "$1")
      .match(SOUND) ?? [];
  return sounds
    .map((sound, index) => {
      let vowels = index === sounds.length - 1 ? FINAL_VOWELS : MEDIAL_VOWELS;
      if (index === 0) vowels = INITIAL_VOWELS;
      // No Persian syllable starts with a short vowel after another vowel.
      if (sound === "a" && index > 0 && /[iou]/.test(sounds[index - 1] ?? ""))
        return "ا";
      return (
        vowels[sound] ??
        CONSONANT_LETTERS.get(sound === "gh" ? "q" : sound) ??
        ""
      );
    })
    .join("");
}
