import { useServices } from "@/src/lib/hooks/use-services";
import { useStoreActions } from "@/src/lib/hooks/use-stores";

interface TextActions {
  copyText: (text: string) => void;
  shareText: (text: string) => void;
}

export function formatSharedTranslation(
  sourceText: string,
  targetText: string,
): string {
  return `${sourceText}\n—\n${targetText}`;
}

export function useTextActions(): TextActions {
  const { clipboard, shareSheet } = useServices();
  const { showToast } = useStoreActions("toast");
  return {
    copyText(text) {
      clipboard.writeText(text).then(
        () => showToast({ messageKey: "common.copied" }),
        () => showToast({ messageKey: "common.copyFailed" }),
      );
    },
    shareText(text) {
      shareSheet
        .shareText(text)
        .catch(() => showToast({ messageKey: "common.shareFailed" }));
    },
  };
}
