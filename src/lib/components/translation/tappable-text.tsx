import { type ReactElement, useMemo } from "react";
import { Text } from "react-native";

import { AppText, type AppTextProps } from "@/src/lib/components/app-text";
import { useStoreActions } from "@/src/lib/hooks/use-stores";
import { addDirectionMarks } from "@/src/lib/text/direction";
import type { Language } from "@/src/lib/text/language";
import { segmentWords } from "@/src/lib/text/words";

interface TappableTextProps extends Omit<AppTextProps, "children"> {
  text: string;
  language: Language;
}

/**
 * Text in which a tap on a word opens its meaning. It stays one text, so that
 * the platform shapes and orders it. Words are not underlined, because the
 * line would run through the dots that tell Persian letters apart.
 */
export function TappableText({
  text,
  language,
  ...textProps
}: TappableTextProps): ReactElement {
  const { openWordAt } = useStoreActions("wordSheet");

  const spans = useMemo(() => {
    const shownText = addDirectionMarks(text, language);
    return segmentWords(shownText).map((segment) =>
      segment.kind === "word" ? (
        <Text
          key={segment.start}
          onPress={() => openWordAt(shownText, segment.start)}
        >
          {segment.text}
        </Text>
      ) : (
        segment.text
      ),
    );
  }, [text, language, openWordAt]);

  return (
    <AppText language={language} {...textProps}>
      {spans}
    </AppText>
  );
}
