import type { ReactElement } from "react";

import { Screen } from "@/src/lib/components/screen";

export default function ConversationScreen(): ReactElement {
  return <Screen title="Conversation" />;
}
