import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { TranslationAnnotations } from "@/src/lib/components/translation/annotations";
import { TappableText } from "@/src/lib/components/translation/tappable-text";
import { useColors } from "@/src/lib/hooks/use-appearance";
import type { ReaderRow, ReaderView } from "@/src/lib/stores/reader-rules";
import { getOtherLanguage, type Language } from "@/src/lib/text/language";
import { SPACING } from "@/src/lib/theme";

interface DocumentRowProps {
  row: ReaderRow;
  sourceLang: Language;
  view: ReaderView;
}

export const DocumentRow = memo(function DocumentRow({
  row,
  sourceLang,
  view,
}: DocumentRowProps): ReactElement {
  const colors = useColors();
  const isBilingual = view === "bilingual";
  return (
    <View
      style={[
        styles.row,
        row.separator === "\n" && styles.line,
        isBilingual && [styles.pair, { borderColor: colors.border }],
      ]}
    >
      {isBilingual && (
        <TappableText
          text={row.sourceText}
          language={sourceLang}
          color="textMuted"
        />
      )}
      <TappableText
        text={row.targetText}
        language={getOtherLanguage(sourceLang)}
        size="subtitle"
      />
      <TranslationAnnotations
        notes={row.notes}
        unverifiedNumbers={row.unverifiedNumbers}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingBottom: SPACING.lg },
  line: { paddingBottom: SPACING.xs },
  pair: {
    paddingBottom: SPACING.md,
    marginBottom: SPACING.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
});
