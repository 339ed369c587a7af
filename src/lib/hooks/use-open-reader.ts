import { router } from "expo-router";

import { useStoreActions } from "@/src/lib/hooks/use-stores";

/** Returns a function that opens the reader and starts to translate `text`, in the direction of its script. */
export function useOpenReader(): (text: string) => void {
  const { openTextInReader } = useStoreActions("importer");
  return (text) => {
    openTextInReader({ text });
    router.navigate("/reader");
  };
}
