import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { Button } from "@/src/lib/components/button";
import { DictationButton } from "@/src/lib/components/voice/dictation-button";
import { useStoreActions, useStoreState } from "@/src/lib/hooks/use-stores";
import { canTranslate } from "@/src/lib/text/length";
import { SPACING } from "@/src/lib/theme";

export function TranslateActions({
  onTypeInstead,
}: {
  onTypeInstead: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { submitText } = useStoreActions("translator");
  const isEnabled = useStoreState("translator", ({ text }) =>
    canTranslate(text),
  );
  const isLoading = useStoreState(
    "translator",
    ({ output }) => output.status === "loading",
  );
  return (
    <View style={styles.row}>
      <DictationButton onTypeInstead={onTypeInstead} />
      <Button
        label={t("translate.submit")}
        isDisabled={!isEnabled}
        isBusy={isLoading}
        style={styles.submit}
        onPress={() => {
          Keyboard.dismiss();
          void submitText();
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  submit: { flex: 1, minHeight: 52 },
});
