import { findLemmas } from "@/src/lib/lexicon/dictionary";
import { convertFinglish } from "@/src/lib/lexicon/finglish/conversion";
import {
  classifyLatinText,
  suggestPersianScript,
} from "@/src/lib/lexicon/finglish/detection";
import { translateOffline } from "@/src/lib/lexicon/offline-translation";
import { romanizeToString } from "@/src/lib/lexicon/romanization";
import type { Language } from "@/src/lib/text/language";

function listTranslations(text: string, language: Language): string[] {
  const translation = translateOffline(text, language);
  return translation
    ? [translation.targetText, ...translation.alternatives]
    : [];
}

export const ANALYSIS_TASKS = {
  "offline-en": (text: string) => listTranslations(text, "en"),
  "offline-fa": (text: string) => listTranslations(text, "fa"),
  lemma: (text: string) => findLemmas(text, "fa"),
  romanize: romanizeToString,
  /** Empty for an English sentence, which the app never converts. */
  finglish: (text: string) =>
    classifyLatinText(text) === "english" ? "" : convertFinglish(text),
  "finglish-suggestion": suggestPersianScript,
};
