import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import {
  type StyleProp,
  StyleSheet,
  Text,
  View,
  type ViewStyle,
} from "react-native";

import { AppText, type AppTextProps } from "@/src/lib/components/app-text";
import { useIsRomanizationShown } from "@/src/lib/hooks/use-romanization-setting";
import { romanizeText } from "@/src/lib/lexicon/romanization";
import type { Language } from "@/src/lib/text/language";

/** A longer reading wraps into a paragraph, which is easier to read from the left. */
const MAX_LENGTH_FOR_RIGHT_ALIGNMENT = 80;

interface RomanizationProps extends Pick<AppTextProps, "size" | "align"> {
  style?: StyleProp<ViewStyle>;
  text: string;
  language: Language;
  /** The lexicon's own reading of `text`, where it is known. */
  reading?: string | null;
}

function Reading({
  text,
  reading,
  align = text.length > MAX_LENGTH_FOR_RIGHT_ALIGNMENT ? "left" : "right",
  size,
  style,
}: RomanizationProps): ReactElement {
  const { t } = useTranslation();
  const tokens = useMemo(
    () => (reading ? [{ text: reading, isGuess: false }] : romanizeText(text)),
    [text, reading],
  );
  return (
    <View style={style}>
      <AppText
        isItalic
        language="en"
        color="textMuted"
        size={size}
        align={align}
      >
        {tokens.map((token, index) =>
          token.isGuess ? (
            <Text key={index} style={styles.guess}>
              {token.text}
            </Text>
          ) : (
            token.text
          ),
        )}
      </AppText>
      {tokens.some((token) => token.isGuess) && (
        <AppText size="caption" color="textMuted" align={align}>
          {t("romanization.guessLegend")}
        </AppText>
      )}
    </View>
  );
}

/** The reading of a Persian text. Renders nothing for English, or when the setting is off. */
export function Romanization(props: RomanizationProps): ReactElement | null {
  const isShown = useIsRomanizationShown();
  return isShown && props.language === "fa" ? <Reading {...props} /> : null;
}

const styles = StyleSheet.create({
  guess: { textDecorationLine: "underline" },
});
