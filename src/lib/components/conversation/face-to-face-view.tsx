import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { FaceToFaceHalf } from "@/src/lib/components/conversation/face-to-face-half";
import { AppearanceProvider } from "@/src/lib/components/root/appearance-provider";
import { useInterfaceLanguage } from "@/src/lib/hooks/use-appearance";
import { useSetting } from "@/src/lib/hooks/use-stores";
import { useOpenTurns } from "@/src/lib/hooks/use-turns";
import { getOtherLanguage } from "@/src/lib/text/language";
import { SPACING } from "@/src/lib/theme";

/** The open conversation in two halves. The far one is upside down, and wholly in the other person's language. */
export function FaceToFaceView({
  onTypeInstead,
}: {
  onTypeInstead: () => void;
}): ReactElement {
  const theme = useSetting("theme");
  const otherLanguage = getOtherLanguage(useInterfaceLanguage());
  const halfProps = { latestTurn: useOpenTurns().at(-1), onTypeInstead };
  return (
    <View style={styles.halves}>
      <View style={styles.farHalf}>
        <AppearanceProvider theme={theme} interfaceLanguage={otherLanguage}>
          <FaceToFaceHalf {...halfProps} />
        </AppearanceProvider>
      </View>
      <View style={styles.nearHalf}>
        <FaceToFaceHalf {...halfProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  halves: {
    flex: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.md,
  },
  farHalf: { flex: 1, transform: [{ rotate: "180deg" }] },
  nearHalf: { flex: 1 },
});
