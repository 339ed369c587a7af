import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/card";
import { LengthLabel } from "@/src/lib/components/import/preview-card";
import { SourceName } from "@/src/lib/components/import/source-name";
import { InputToolbar } from "@/src/lib/components/input-toolbar";
import { TextField } from "@/src/lib/components/text-field";
import { Suggestion } from "@/src/lib/components/translate/suggestion";
import { useStoreActions, useStoreState } from "@/src/lib/hooks/use-stores";
import { findWebAddress } from "@/src/lib/text/import-link";
import { SPACING } from "@/src/lib/theme";

/** With MessageLength, the only component that renders on every keystroke. */
function MessageInput(): ReactElement {
  const { t } = useTranslation();
  const { editMessage } = useStoreActions("importer");
  const message = useStoreState("importer", (state) => state.message);
  return (
    <TextField
      multiline
      label={t("import.message.input")}
      placeholder={t("import.message.placeholder")}
      size="subtitle"
      value={message}
      onChangeText={editMessage}
      style={styles.input}
    />
  );
}

function MessageLength(): ReactElement {
  const message = useStoreState("importer", (state) => state.message);
  return <LengthLabel text={message} />;
}

/** News apps share a headline together with its address. */
function AddressSuggestion(): ReactElement | null {
  const { t } = useTranslation();
  const { editAddress } = useStoreActions("importer");
  const address = useStoreState("importer", (state) =>
    findWebAddress(state.message),
  );
  if (!address) return null;
  return (
    <Suggestion
      icon="link"
      title={t("import.message.useAddress")}
      onPress={() => editAddress(address)}
    >
      <SourceName name={address} />
    </Suggestion>
  );
}

export function MessageOption(): ReactElement {
  const { t } = useTranslation();
  const { editMessage, pasteText } = useStoreActions("importer");
  const isEmpty = useStoreState("importer", (state) => state.message === "");
  return (
    <>
      <Card>
        <MessageInput />
        <InputToolbar
          isEmpty={isEmpty}
          clearLabel={t("import.message.clear")}
          onPaste={() => void pasteText()}
          onClear={() => editMessage("")}
        >
          <MessageLength />
        </InputToolbar>
      </Card>
      <AddressSuggestion />
      {isEmpty && (
        <AppText size="caption" color="textMuted" align="center">
          {t("import.message.hint")}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 160,
    maxHeight: 320,
    marginHorizontal: SPACING.lg,
    marginTop: SPACING.md,
  },
});
