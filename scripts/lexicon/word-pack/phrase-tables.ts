import path from "node:path";

import type { SourceRow } from "@/scripts/lexicon/source-tables";
import {
  buildTable,
  type Tables,
} from "@/scripts/lexicon/word-pack/table-builder";
import { parseList } from "@/src/lib/lexicon/cells";
import { removeDuplicates } from "@/src/lib/lexicon/collections";
import { buildFinglishKey, buildPhraseKey } from "@/src/lib/lexicon/keys";
import { PHRASE_TOPICS } from "@/src/lib/lexicon/phrasebook";
import { formatOffset } from "@/src/lib/lexicon/sorted-table";

export function buildPhraseTables(
  rows: SourceRow<"phrases">[],
): Tables<"phrase"> {
  const phraseTable = buildTable(rows, (row) => [
    getTopic(row),
    parseList(row.english)[0] ?? "",
    row.written,
    row.written_romanization,
    row.spoken,
    row.spoken_romanization,
    row.note_en,
    row.note_fa,
    listKeys([...parseList(row.english), ...listPersianWordings(row)]).join(
      " ",
    ),
    listRomanizedKeys(row).join(" "),
  ]);
  const keys = rows.flatMap((row) => {
    const english = row.match === "fa" ? [] : parseList(row.english);
    const persian = row.match === "en" ? [] : listPersianWordings(row);
    return [
      ...listKeys(english).map((key) => `en:${key}`),
      ...listKeys(persian).map((key) => `fa:${key}`),
    ].map((key) => [key, formatOffset(phraseTable.offsets.get(row))]);
  });
  return {
    phrases: phraseTable.table,
    "phrase-keys": buildTable(keys, (cells) => cells).table,
  };
}

function getTopic(row: SourceRow<"phrases">): string {
  const topic = path.parse(row.path).name;
  if (!PHRASE_TOPICS.some((known) => known === topic)) {
    throw new Error(`${row.path}: topic "${topic}" is not in PHRASE_TOPICS`);
  }
  return topic;
}

function listPersianWordings(row: SourceRow<"phrases">): string[] {
  return [row.written, row.spoken, ...parseList(row.variants)];
}

function listKeys(wordings: string[]): string[] {
  return removeDuplicates(wordings.map(buildPhraseKey));
}

/** A search can start at any word, so there is a key from each word on. */
function listRomanizedKeys(row: SourceRow<"phrases">): string[] {
  return removeDuplicates(
    [row.written_romanization, row.spoken_romanization].flatMap(
      (romanization) =>
        romanization
          .split(" ")
          .map((_word, index, words) =>
            buildFinglishKey(words.slice(index).join("")),
          ),
    ),
  );
}
