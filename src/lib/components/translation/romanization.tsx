import type { ReactElement } from "react";

import type { AppTextProps } from "@/src/lib/components/app-text";
import type { Language } from "@/src/lib/text/language";

interface RomanizationProps extends Pick<
  AppTextProps,
  "size" | "align" | "style"
> {
  text: string;
  language: Language;
}

/** The reading of a Persian text. Renders nothing for English, or when the setting is off. */
export function Romanization(_props: RomanizationProps): ReactElement | null {
  return null;
}
