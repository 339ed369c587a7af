import { useInterfaceLanguage } from "@/src/lib/hooks/use-appearance";
import { useSetting } from "@/src/lib/hooks/use-stores";

/** Until the user chooses, romanization is shown in the English interface only. */
export function useIsRomanizationShown(): boolean {
  const interfaceLanguage = useInterfaceLanguage();
  return useSetting("romanization") ?? interfaceLanguage === "en";
}
