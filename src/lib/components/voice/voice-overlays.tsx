import type { ReactElement } from "react";

export function VoiceOverlays(): ReactElement | null {
  return null;
}
