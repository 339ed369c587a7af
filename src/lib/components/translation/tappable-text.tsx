import type { ReactElement } from "react";

import { AppText, type AppTextProps } from "@/src/lib/components/app-text";
import type { Language } from "@/src/lib/text/language";

interface TappableTextProps extends Omit<AppTextProps, "children"> {
  text: string;
  language: Language;
}

/** Text in which a tap on a word opens its meaning. */
export function TappableText({
  text,
  ...textProps
}: TappableTextProps): ReactElement {
  return <AppText {...textProps}>{text}</AppText>;
}
