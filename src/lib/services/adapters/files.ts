import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";

import type { FileAccess } from "@/src/lib/services/services";

const TEMPORARY_DIRECTORY_NAME = "temporary";
/** The cache subdirectories that can hold users' text or voice: the app's, the picker's and the recorder's. */
const USER_DATA_DIRECTORY_NAMES = [
  TEMPORARY_DIRECTORY_NAME,
  "DocumentPicker",
  "Audio",
  "ExpoAudio",
];

/** Returns the directory for files that "Delete all data" removes, creating it if needed. */
export function getTemporaryDirectory(): Directory {
  const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return directory;
}

export const files: FileAccess = {
  async pickFile(mimeType) {
    const { assets } = await getDocumentAsync({ type: mimeType });
    const asset = assets?.[0];
    if (!asset) return null;
    // The picker returns a copy in the cache. Its size is exact; on Android, asset.size is the provider's claim.
    const copy = new File(asset.uri);
    return {
      name: asset.name,
      sizeBytes: copy.size,
      readBytes: () => copy.bytes().finally(() => copy.delete()),
    };
  },
  deleteCachedFiles() {
    for (const name of USER_DATA_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
    return Promise.resolve();
  },
};
