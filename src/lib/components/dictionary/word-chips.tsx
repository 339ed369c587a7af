import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/src/lib/components/chip";
import { useStoreActions } from "@/src/lib/hooks/use-stores";
import type { Language } from "@/src/lib/text/language";
import { SPACING } from "@/src/lib/theme";

interface WordChipsProps {
  words: readonly string[];
  language: Language;
  isCentered?: boolean;
}

/** Words that open their own entries. */
export function WordChips({
  words,
  language,
  isCentered = false,
}: WordChipsProps): ReactElement {
  const { openWord } = useStoreActions("dictionary");
  return (
    <View style={[styles.chips, isCentered && styles.centered]}>
      {words.map((word) => (
        <Chip
          key={word}
          isHighlighted
          label={word}
          language={language}
          onPress={() => void openWord(word)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
  centered: { justifyContent: "center" },
});
