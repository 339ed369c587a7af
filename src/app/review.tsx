import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/src/lib/components/button";
import { FlashcardSide } from "@/src/lib/components/review/flashcard";
import { GradeButtons } from "@/src/lib/components/review/grade-buttons";
import { ReviewSummary } from "@/src/lib/components/review/review-summary";
import { Screen, ScreenScrollView } from "@/src/lib/components/screen";
import { SectionHeading } from "@/src/lib/components/section-heading";
import { TranslationAnnotations } from "@/src/lib/components/translation/annotations";
import { WordByWordNotice } from "@/src/lib/components/translation/word-by-word-notice";
import type { TranslationEntry } from "@/src/lib/data/records";
import { useReview } from "@/src/lib/hooks/use-review";

export default function ReviewScreen(): ReactElement {
  const { t } = useTranslation();
  const { dueEntries, gradeEntry } = useReview();
  // Held here so that a card that becomes due meanwhile does not replace the revealed one.
  const [revealedEntry, setRevealedEntry] = useState<TranslationEntry>();
  const entry = revealedEntry ?? dueEntries[0];

  if (!entry) {
    return (
      <Screen title={t("review.title")}>
        <ScreenScrollView>
          <ReviewSummary />
        </ScreenScrollView>
      </Screen>
    );
  }
  return (
    <Screen
      title={t("review.title")}
      actions={
        <SectionHeading
          title={t("review.left", { dueCount: dueEntries.length })}
        />
      }
      footer={
        revealedEntry ? (
          <GradeButtons
            review={entry.review}
            onGrade={(grade) =>
              void gradeEntry(entry, grade).then(() =>
                setRevealedEntry(undefined),
              )
            }
          />
        ) : (
          <Button
            label={t("review.reveal")}
            onPress={() => setRevealedEntry(entry)}
          />
        )
      }
    >
      <ScreenScrollView key={entry.id}>
        <FlashcardSide text={entry.sourceText} language={entry.sourceLang} />
        {revealedEntry && (
          <>
            <FlashcardSide
              isAnswer
              text={entry.targetText}
              language={entry.targetLang}
            />
            <WordByWordNotice entry={entry} />
            <TranslationAnnotations
              notes={entry.notes}
              unverifiedNumbers={entry.unverifiedNumbers}
            />
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
