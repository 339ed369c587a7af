import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/src/lib/components/app-text";
import { useStoreState } from "@/src/lib/hooks/use-stores";
import { STRINGS } from "@/src/lib/i18n";
import type { Language } from "@/src/lib/text/language";

/** About four lines. Only the end of a longer transcript is shown, so that the buttons stay in view. */
const MAX_SHOWN_LENGTH = 110;
const TEXT_PROPS = { size: "title", maxFontSizeMultiplier: 1.5 } as const;

function getShownText(transcript: string): string {
  return transcript.length <= MAX_SHOWN_LENGTH
    ? transcript
    : transcript.slice(-MAX_SHOWN_LENGTH).replace(/^\S*/, "…");
}

/** What has been heard so far or, until then, a prompt in the speaker's own language. */
export function LiveTranscript({
  language,
}: {
  language: Language;
}): ReactElement {
  const { t } = useTranslation();
  const transcript = useStoreState("listening", (state) => state.transcript);
  const phase = useStoreState("listening", (state) => state.phase);

  if (transcript !== "") {
    return (
      <AppText language={language} {...TEXT_PROPS}>
        {getShownText(transcript)}
      </AppText>
    );
  }
  return phase === "listening" ? (
    <AppText language={language} {...TEXT_PROPS} color="textMuted">
      {STRINGS[language].listening.prompt}
    </AppText>
  ) : (
    <AppText {...TEXT_PROPS} color="textMuted">
      {t(`listening.${phase}`)}
    </AppText>
  );
}

/** Says where the recording goes, when the phone does not recognize it itself. */
export function ServerNote({
  language,
}: {
  language: Language;
}): ReactElement | null {
  const { t } = useTranslation();
  const usesServer = useStoreState("listening", (state) => state.usesServer);
  return usesServer ? (
    <AppText size="caption" color="textMuted">
      {t("listening.serverNote", { language: t(`languages.${language}`) })}
    </AppText>
  ) : null;
}
