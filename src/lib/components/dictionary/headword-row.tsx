import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { getTextDirection } from "@/src/lib/text/direction";
import type { Language } from "@/src/lib/text/language";
import { SPACING } from "@/src/lib/theme";

interface HeadwordRowProps extends PropsWithChildren {
  headword: string;
  language: Language;
  pronunciation: ReactNode;
}

/** A headword over its pronunciation, laid out in its own language's direction. Children are its buttons. */
export function HeadwordRow({
  headword,
  language,
  pronunciation,
  children,
}: HeadwordRowProps): ReactElement {
  return (
    <View style={[styles.row, { direction: getTextDirection(language) }]}>
      <View style={styles.texts}>
        <AppText
          role="heading"
          language={language}
          size="display"
          weight="bold"
        >
          {headword}
        </AppText>
        {pronunciation}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  texts: { flex: 1 },
});
