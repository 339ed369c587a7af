import { getDocumentAsync } from "expo-document-picker";

import type { FileAccess, ShareSheet } from "@/src/lib/services/services";

export const browserFiles: FileAccess = {
  async pickFile(mimeType) {
    const { assets } = await getDocumentAsync({ type: mimeType });
    const file = assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      sizeBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
  deleteCachedFiles: () => Promise.resolve(),
};

/** Shows shared text in an alert, and downloads a shared file. */
export const browserShareSheet: ShareSheet = {
  shareText(text) {
    alert(text);
    return Promise.resolve();
  },
  shareFile({ name, mimeType, content }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
    return Promise.resolve();
  },
};
