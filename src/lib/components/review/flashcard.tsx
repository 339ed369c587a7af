import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/card";
import { SpeakButton } from "@/src/lib/components/speak-button";
import { Romanization } from "@/src/lib/components/translation/romanization";
import type { Language } from "@/src/lib/text/language";
import { getResultTextSize, SPACING } from "@/src/lib/theme";

interface FlashcardSideProps {
  text: string;
  language: Language;
  isAnswer?: boolean;
}

export function FlashcardSide({
  text,
  language,
  isAnswer = false,
}: FlashcardSideProps): ReactElement {
  return (
    <Card
      isPadded
      fill={isAnswer ? "primaryContainer" : "surface"}
      aria-live="polite"
      style={styles.side}
    >
      <AppText
        language={language}
        size={getResultTextSize(text)}
        weight="medium"
        align="center"
      >
        {text}
      </AppText>
      <Romanization text={text} language={language} align="center" />
      <SpeakButton text={text} language={language} />
    </Card>
  );
}

const styles = StyleSheet.create({
  side: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingTop: SPACING.xl,
  },
});
