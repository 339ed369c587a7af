import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Icon } from "@/src/lib/components/icon";
import { Notice } from "@/src/lib/components/notice";
import type { Annotations } from "@/src/lib/data/records";
import { useInterfaceLanguage } from "@/src/lib/hooks/use-appearance";
import { removeDuplicates } from "@/src/lib/lexicon/collections";
import { findIdioms } from "@/src/lib/lexicon/phrasebook";
import { findPrices, type Price } from "@/src/lib/lexicon/prices";
import type { PhraseNote } from "@/src/lib/services/translation-api";
import { SPACING } from "@/src/lib/theme";

interface TranslationAnnotationsProps extends Annotations {
  /** The Persian side of the translation, in which idioms and prices are found on the phone. */
  persianText?: string;
}

function findIdiomNotes(persianText: string): PhraseNote[] {
  return findIdioms(persianText).flatMap(({ note, spoken }) =>
    note ? [{ phrase: spoken.text, ...note }] : [],
  );
}

function PriceLine({ price }: { price: Price }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.price}>
      <Icon name="money" size={18} />
      <AppText size="caption" color="textMuted" style={styles.priceText}>
        {t(`prices.${price.unit}`, {
          amount: price.amount,
          convertedAmount: price.convertedAmount,
        })}
      </AppText>
    </View>
  );
}

/** The numbers to check, idiom notes and converted prices of a translation. Shown wherever the translation is. */
export function TranslationAnnotations({
  notes = [],
  unverifiedNumbers = [],
  persianText = "",
}: TranslationAnnotationsProps): ReactElement {
  const { t } = useTranslation();
  const language = useInterfaceLanguage();
  const found = useMemo(
    () => ({
      notes: findIdiomNotes(persianText),
      prices: removeDuplicates(
        findPrices(persianText),
        ({ amount, unit }) => `${amount} ${unit}`,
      ),
    }),
    [persianText],
  );
  const allNotes = removeDuplicates([...notes, ...found.notes], ({ en }) => en);

  return (
    <>
      {unverifiedNumbers.length > 0 ? (
        <Notice
          icon="warning"
          message={t("translate.checkNumbers", {
            count: unverifiedNumbers.length,
            numbers: unverifiedNumbers.join(t("common.listSeparator")),
          })}
        />
      ) : (
        found.prices.map((price, index) => (
          <PriceLine key={index} price={price} />
        ))
      )}
      {allNotes.map(({ phrase, [language]: note }) => (
        <Notice
          key={note}
          icon="note"
          message={
            allNotes.length === 1 ? note : t("translate.note", { phrase, note })
          }
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  price: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  priceText: { flexShrink: 1 },
});
