import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/src/lib/components/notice";
import {
  type StoredTranslation,
  useIsWordByWord,
} from "@/src/lib/hooks/use-word-by-word";

/** Renders nothing unless `entry` was translated word by word. */
export function WordByWordNotice({
  entry,
}: {
  entry: StoredTranslation;
}): ReactElement | null {
  const { t } = useTranslation();
  return useIsWordByWord(entry) ? (
    <Notice icon="info" message={t("offline.wordByWord")} />
  ) : null;
}
