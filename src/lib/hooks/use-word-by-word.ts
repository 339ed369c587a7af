import { useMemo } from "react";

import type { TranslationEntry } from "@/src/lib/data/records";
import { translateOffline } from "@/src/lib/lexicon/offline-translation";

export type StoredTranslation = Pick<
  TranslationEntry,
  "sourceLang" | "sourceText" | "targetText" | "offline"
>;

/** Whether a stored translation is the word pack's gloss of each word, not a translation of the whole. */
export function useIsWordByWord({
  sourceLang,
  sourceText,
  targetText,
  offline,
}: StoredTranslation): boolean {
  const match = useMemo(
    () => (offline ? translateOffline(sourceText, sourceLang) : null),
    [offline, sourceText, sourceLang],
  );
  return match?.kind === "word-by-word" && match.targetText === targetText;
}
