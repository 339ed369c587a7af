import type { PickedFile } from "@/src/lib/services/services";
import { normalizeText } from "@/src/lib/text/normalization";
import { decodeUtf8 } from "@/src/lib/text/utf8";

export const MAX_FILE_KILOBYTES = 200;

export type FileProblem =
  "tooLarge" | "empty" | "notUtf8" | "richText" | "unreadable";

export type TextFileResult = { text: string } | { problem: FileProblem };

/** Resolves to the normalized text of `file`, or to the reason for refusing it. */
export async function readTextFile(file: PickedFile): Promise<TextFileResult> {
  if (file.sizeBytes > MAX_FILE_KILOBYTES * 1024) {
    return { problem: "tooLarge" };
  }
  const bytes = await file.readBytes().catch(() => null);
  if (!bytes) return { problem: "unreadable" };
  const decodedText = decodeUtf8(bytes);
  if (decodedText === null) return { problem: "notUtf8" };
  // TextEdit and WordPad save RTF by default, which is valid UTF-8 but not plain text.
  if (decodedText.startsWith("{\\rtf")) return { problem: "richText" };
  const text = normalizeText(decodedText);
  return text === "" ? { problem: "empty" } : { text };
}
