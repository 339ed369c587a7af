import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/src/lib/components/app-text";
import { MAX_TEXT_LENGTH } from "@/src/lib/text/length";

export function CharacterCounter({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  const isOverLimit = count > MAX_TEXT_LENGTH;
  const values = { length: count, limit: MAX_TEXT_LENGTH };
  return (
    <AppText
      size="caption"
      weight={isOverLimit ? "bold" : "regular"}
      color={isOverLimit ? "error" : "textMuted"}
      aria-label={t("common.counterLabel", values)}
    >
      {t("common.counter", values)}
    </AppText>
  );
}
