import type { ReactElement } from "react";

import { AppText, type AppTextProps } from "@/src/lib/components/app-text";
import { useInterfaceLanguage } from "@/src/lib/hooks/use-appearance";
import { getStartSide } from "@/src/lib/text/direction";
import { detectLanguage } from "@/src/lib/text/language";

interface SourceNameProps extends Omit<AppTextProps, "children"> {
  name: string;
}

/** One line with a file's name, a page's title or an address: in its own script, aligned with the interface. */
export function SourceName({
  name,
  ...textProps
}: SourceNameProps): ReactElement {
  return (
    <AppText
      language={detectLanguage(name) ?? "en"}
      align={getStartSide(useInterfaceLanguage())}
      size="caption"
      color="textMuted"
      numberOfLines={1}
      {...textProps}
    >
      {name}
    </AppText>
  );
}
