import type { ReactElement } from "react";

import { Screen } from "@/src/lib/components/screen";

export default function ImportScreen(): ReactElement {
  return <Screen title="Import" />;
}
