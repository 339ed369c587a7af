import type { SavedRecords } from "@/src/lib/data/records";

const HEADER_LINES = ["#separator:tab", "#html:true", "#columns:Front\tBack"];

/**
 * Anki reads the cell as HTML, so a character reference shows as its character
 * there, while a spreadsheet sees neither a formula (= + - @) nor a quote. A
 * leading # would start a comment line.
 */
function escapeCell(text: string): string {
  return text
    .replace(/^[=+\-@#\s]|[&<>"\t\r]/g, (c) => `&#${c.charCodeAt(0)};`)
    .replaceAll("\n", "<br>");
}

/** Writes one card for each text or word, and one for each translated turn of a conversation. */
export function serializeAnkiFile({ entries, turns }: SavedRecords): string {
  const cards = [
    ...entries
      .filter((entry) => entry.kind !== "conversation")
      .map((entry) => [entry.sourceText, entry.targetText]),
    ...turns
      .filter((turn) => turn.translated !== "")
      .map((turn) => [turn.original, turn.translated]),
  ];
  const rows = cards.map((cells) => cells.map(escapeCell).join("\t"));
  return [...HEADER_LINES, ...rows, ""].join("\n");
}
