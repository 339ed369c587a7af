import "intl-pluralrules";

import { createInstance, type i18n } from "i18next";

import enCore from "@/locales/en/core.json";
import enImport from "@/locales/en/import.json";
import enLearning from "@/locales/en/learning.json";
import enSaved from "@/locales/en/saved.json";
import enSettings from "@/locales/en/settings.json";
import enVoice from "@/locales/en/voice.json";
import faCore from "@/locales/fa/core.json";
import faImport from "@/locales/fa/import.json";
import faLearning from "@/locales/fa/learning.json";
import faSaved from "@/locales/fa/saved.json";
import faSettings from "@/locales/fa/settings.json";
import faVoice from "@/locales/fa/voice.json";
import type { Language } from "@/src/lib/text/language";

const englishStrings = {
  ...enCore,
  ...enImport,
  ...enLearning,
  ...enSaved,
  ...enSettings,
  ...enVoice,
};

/** The annotation makes a missing Persian string a type error. */
const persianStrings: typeof englishStrings = {
  ...faCore,
  ...faImport,
  ...faLearning,
  ...faSaved,
  ...faSettings,
  ...faVoice,
};

export const STRINGS = { en: englishStrings, fa: persianStrings };

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof englishStrings };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: STRINGS[language] } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
