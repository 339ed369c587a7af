import type { ReactElement } from "react";
import { Text, type TextProps, type TextStyle } from "react-native";

import {
  useColors,
  useInterfaceLanguage,
} from "@/src/lib/hooks/use-appearance";
import {
  addDirectionMarks,
  getStartSide,
  getTextDirection,
} from "@/src/lib/text/direction";
import type { Language } from "@/src/lib/text/language";
import {
  type ColorToken,
  FONT_SIZES,
  LINE_HEIGHT_RATIOS,
  PERSIAN_FONT_FAMILIES,
  SYSTEM_FONT_WEIGHTS,
  type TextSize,
  type TextWeight,
} from "@/src/lib/theme";

export interface AppTextProps extends TextProps {
  /** Decides font, direction and alignment. Defaults to the interface language. */
  language?: Language;
  size?: TextSize;
  weight?: TextWeight;
  color?: ColorToken;
  /** A physical side. Defaults to the side on which `language` starts. */
  align?: "left" | "right" | "center";
  /** Has no effect on Persian, which has no italics. */
  isItalic?: boolean;
}

export function getTextStyle(
  language: Language,
  size: TextSize,
  weight: TextWeight = "regular",
): TextStyle {
  return {
    ...(language === "fa"
      ? { fontFamily: PERSIAN_FONT_FAMILIES[weight] }
      : { fontWeight: SYSTEM_FONT_WEIGHTS[weight] }),
    fontSize: FONT_SIZES[size],
    lineHeight: Math.round(FONT_SIZES[size] * LINE_HEIGHT_RATIOS[language]),
    // An inherited right-to-left layout would swap "left" and "right" for Text, but not for Android's TextInput.
    direction: "ltr",
    writingDirection: getTextDirection(language),
    textAlign: getStartSide(language),
  };
}

export function AppText({
  language,
  size = "body",
  weight,
  color = "text",
  align,
  isItalic = false,
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  const interfaceLanguage = useInterfaceLanguage();
  const textLanguage = language ?? interfaceLanguage;

  return (
    <Text
      accessibilityLanguage={textLanguage}
      style={[
        getTextStyle(textLanguage, size, weight),
        { color: colors[color] },
        align && { textAlign: align },
        isItalic && textLanguage === "en" && { fontStyle: "italic" },
        style,
      ]}
      {...textProps}
    >
      {typeof children === "string"
        ? addDirectionMarks(children, textLanguage)
        : children}
    </Text>
  );
}
