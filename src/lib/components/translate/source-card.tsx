import type { ReactElement, RefObject } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput, useWindowDimensions } from "react-native";

import { Card } from "@/src/lib/components/card";
import { CharacterCounter } from "@/src/lib/components/character-counter";
import { InputToolbar } from "@/src/lib/components/input-toolbar";
import { TextField } from "@/src/lib/components/text-field";
import { useInterfaceLanguage } from "@/src/lib/hooks/use-appearance";
import { useStoreActions, useStoreState } from "@/src/lib/hooks/use-stores";
import { detectLanguage } from "@/src/lib/text/language";
import { countCodePoints } from "@/src/lib/text/length";
import { SPACING } from "@/src/lib/theme";

const MAX_LENGTH_FOR_LARGE_TYPE = 80;
const TALL_INPUT = { minHeight: 132, maxHeight: 220 };
/** Leaves room for the result. */
const SHORT_INPUT = { minHeight: 64, maxHeight: 120 };

interface SourceCardProps {
  inputRef: RefObject<TextInput | null>;
}

/** With SourceCounter, the only component that renders on every keystroke. */
function SourceInput({ inputRef }: SourceCardProps): ReactElement {
  const { t } = useTranslation();
  const interfaceLanguage = useInterfaceLanguage();
  const { editText } = useStoreActions("translator");
  const text = useStoreState("translator", (state) => state.text);
  const sourceLang = useStoreState("translator", (state) => state.sourceLang);
  const hasOutput = useStoreState(
    "translator",
    (state) => state.output.status !== "none",
  );
  const { fontScale } = useWindowDimensions();
  const { minHeight, maxHeight } = hasOutput ? SHORT_INPUT : TALL_INPUT;
  return (
    <TextField
      ref={inputRef}
      multiline
      label={t("translate.input")}
      placeholder={t(`translate.placeholder.${sourceLang}`)}
      language={
        text === "" ? interfaceLanguage : (detectLanguage(text) ?? sourceLang)
      }
      size={text.length > MAX_LENGTH_FOR_LARGE_TYPE ? "subtitle" : "title"}
      value={text}
      onChangeText={editText}
      style={[styles.input, { minHeight, maxHeight: maxHeight * fontScale }]}
    />
  );
}

function SourceCounter(): ReactElement {
  const count = useStoreState("translator", (state) =>
    countCodePoints(state.text),
  );
  return <CharacterCounter count={count} />;
}

export function SourceCard({ inputRef }: SourceCardProps): ReactElement {
  const { t } = useTranslation();
  const { editText, pasteText } = useStoreActions("translator");
  const isEmpty = useStoreState("translator", (state) => state.text === "");
  return (
    <Card>
      <SourceInput inputRef={inputRef} />
      <InputToolbar
        isEmpty={isEmpty}
        clearLabel={t("translate.clear")}
        onPaste={() => void pasteText()}
        onClear={() => editText("")}
      >
        <SourceCounter />
      </InputToolbar>
    </Card>
  );
}

const styles = StyleSheet.create({
  input: { marginHorizontal: SPACING.lg, marginTop: SPACING.md },
});
