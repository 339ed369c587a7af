import {
  createImporterStore,
  type ImporterStore,
} from "@/src/lib/stores/importer-store";
import {
  createReaderStore,
  type ReaderStore,
} from "@/src/lib/stores/reader-store";
import type { StoreContext } from "@/src/lib/stores/store-context";
import type { TranslatorStore } from "@/src/lib/stores/translator-store";

export interface ImportStores {
  importer: ImporterStore;
  reader: ReaderStore;
}

export function createImportStores(
  context: StoreContext,
  translator: TranslatorStore,
): ImportStores {
  const reader = createReaderStore(context);
  return { reader, importer: createImporterStore(context, translator, reader) };
}
