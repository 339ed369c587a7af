import type { StoreContext } from "@/src/lib/stores/store-context";
import type { TranslatorStore } from "@/src/lib/stores/translator-store";

export type ImportStores = Record<never, never>;

export function createImportStores(
  _context: StoreContext,
  _translator: TranslatorStore,
): ImportStores {
  return {};
}
