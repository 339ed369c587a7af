import { useServices } from "@/src/lib/hooks/use-services";
import { useStoreActions } from "@/src/lib/hooks/use-stores";
import type { SystemSettings } from "@/src/lib/services/voice-services";

/** Opens a page of the phone's settings, and shows a toast if the phone has no such page. */
export function useSystemSettings(): Record<keyof SystemSettings, () => void> {
  const { systemSettings } = useServices();
  const { showToast } = useStoreActions("toast");
  const showFailure = (): void =>
    showToast({ messageKey: "speech.settingsFailed" });
  return {
    openAppSettings: () =>
      void systemSettings.openAppSettings().catch(showFailure),
    openSpeechSettings: () =>
      void systemSettings.openSpeechSettings().catch(showFailure),
  };
}
