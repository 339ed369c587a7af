import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/button";
import { Icon } from "@/src/lib/components/icon";
import { useStoreActions, useStoreState } from "@/src/lib/hooks/use-stores";
import { getSelectedText } from "@/src/lib/stores/importer-store";
import {
  canTranslate,
  isTooLong,
  MAX_TEXT_LENGTH,
} from "@/src/lib/text/length";
import { SPACING } from "@/src/lib/theme";

const LIMIT_VALUES = { limit: MAX_TEXT_LENGTH };

function LengthNote({ message }: { message: string }): ReactElement {
  return (
    <View style={styles.note}>
      <Icon name="info" size={16} />
      <AppText
        size="caption"
        color="textMuted"
        maxFontSizeMultiplier={1.4}
        style={styles.noteText}
      >
        {message}
      </AppText>
    </View>
  );
}

function ConfirmButton(): ReactElement {
  const { t } = useTranslation();
  const { confirmImport } = useStoreActions("importer");
  const length = useStoreState("importer", (state) => {
    const text = getSelectedText(state)?.text ?? "";
    if (isTooLong(text)) return "long";
    return canTranslate(text) ? "short" : "empty";
  });

  function confirmAndNavigate(): void {
    Keyboard.dismiss();
    const destination = confirmImport();
    if (destination === "reader") router.navigate("/reader");
    if (destination === "translator") router.dismissTo("/");
  }

  return (
    <>
      {length === "long" && (
        <LengthNote message={t("translate.tooLongDetail", LIMIT_VALUES)} />
      )}
      <Button
        label={t(
          length === "long" ? "import.translateInReader" : "translate.submit",
        )}
        isDisabled={length === "empty"}
        onPress={confirmAndNavigate}
      />
    </>
  );
}

function FileActions(): ReactElement {
  const { t } = useTranslation();
  const { pickFile } = useStoreActions("importer");
  const status = useStoreState("importer", (state) => state.file.status);
  if (status === "ready") return <ConfirmButton />;
  return (
    <Button
      icon="file"
      label={t("import.file.choose")}
      isBusy={status === "loading"}
      onPress={() => void pickFile()}
    />
  );
}

function WebActions(): ReactElement {
  const { t } = useTranslation();
  const { fetchPage, openPageInReader } = useStoreActions("importer");
  const page = useStoreState("importer", (state) => state.page);
  const hasAddress = useStoreState(
    "importer",
    (state) => state.address.trim() !== "",
  );

  if (page.status !== "ready") {
    return (
      <Button
        label={t(page.status === "failed" ? "common.retry" : "import.web.get")}
        isDisabled={!hasAddress}
        isBusy={page.status === "loading"}
        onPress={() => {
          Keyboard.dismiss();
          void fetchPage();
        }}
      />
    );
  }
  return (
    <>
      {page.truncated && (
        <>
          <LengthNote message={t("import.web.truncated", LIMIT_VALUES)} />
          <Button
            variant="outlined"
            label={t("import.web.readWhole")}
            onPress={() => {
              openPageInReader();
              router.navigate("/reader");
            }}
          />
        </>
      )}
      <ConfirmButton />
    </>
  );
}

/** The next step of the selected option. */
export function ImportActions(): ReactElement {
  const option = useStoreState("importer", (state) => state.option);
  if (option === "file") return <FileActions />;
  return option === "web" ? <WebActions /> : <ConfirmButton />;
}

const styles = StyleSheet.create({
  note: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  noteText: { flex: 1 },
});
