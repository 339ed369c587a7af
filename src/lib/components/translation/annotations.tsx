import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/src/lib/components/notice";
import type { Annotations } from "@/src/lib/data/records";
import { useInterfaceLanguage } from "@/src/lib/hooks/use-appearance";

/** The numbers to check and the idiom notes of a translation. Shown wherever the translation is. */
export function TranslationAnnotations({
  notes = [],
  unverifiedNumbers = [],
}: Annotations): ReactElement {
  const { t } = useTranslation();
  const language = useInterfaceLanguage();
  return (
    <>
      {unverifiedNumbers.length > 0 && (
        <Notice
          icon="warning"
          message={t("translate.checkNumbers", {
            count: unverifiedNumbers.length,
            numbers: unverifiedNumbers.join(t("common.listSeparator")),
          })}
        />
      )}
      {notes.map((note, index) => (
        <Notice
          key={index}
          icon="note"
          message={
            notes.length === 1
              ? note[language]
              : t("translate.note", {
                  phrase: note.phrase,
                  note: note[language],
                })
          }
        />
      ))}
    </>
  );
}
