import type { ReactElement } from "react";

import { TextDetail } from "@/src/lib/components/saved/text-detail";
import type { TranslationEntry } from "@/src/lib/data/records";

export function ConversationDetail({
  entry,
}: {
  entry: TranslationEntry;
}): ReactElement {
  return <TextDetail entry={entry} />;
}
