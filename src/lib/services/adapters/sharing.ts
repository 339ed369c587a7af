import { File } from "expo-file-system";
import {
  clearSharedPayloads,
  getSharedPayloads,
  shareAsync,
} from "expo-sharing";
import { Share } from "react-native";

import { getTemporaryDirectory } from "@/src/lib/services/adapters/files";
import type { IncomingShares, ShareSheet } from "@/src/lib/services/services";

export const shareSheet: ShareSheet = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareFile({ name, mimeType, content }) {
    const file = new File(getTemporaryDirectory(), name);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
};

export const incomingShares: IncomingShares = {
  takeSharedText() {
    const payloads = getSharedPayloads();
    // iOS delivers an uncleared payload again at every launch.
    clearSharedPayloads();
    const texts = payloads
      .filter(({ shareType }) => shareType === "text" || shareType === "url")
      .map(({ value }) => value)
      .filter((value) => value.trim() !== "");
    // An iOS share can carry one address twice, as text and as a URL.
    return [...new Set(texts)].join("\n") || null;
  },
};
