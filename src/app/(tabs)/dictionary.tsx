import type { ReactElement } from "react";

import { Screen } from "@/src/lib/components/screen";

export default function DictionaryScreen(): ReactElement {
  return <Screen title="Dictionary" />;
}
