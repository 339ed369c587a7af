import type { ReactElement } from "react";

import { IconButton } from "@/src/lib/components/icon-button";

export function DictationButton(): ReactElement {
  return (
    <IconButton
      icon="microphone"
      label="Speak"
      color="onPrimary"
      fill="primary"
      diameter={56}
    />
  );
}
