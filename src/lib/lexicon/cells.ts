export const FORM_KINDS = [
  "stem",
  "plural",
  "spoken",
  "spokenstem",
  "variant",
] as const;

/** A form of a Persian lemma that no rule derives; see lexicon/README.md. */
export type WordForm = {
  kind: (typeof FORM_KINDS)[number];
  text: string;
  romanization: string;
};

const FORM = new RegExp(`^(${FORM_KINDS.join("|")})=([^:=]+):([^:=]+)$`);

export function parseList(cell: string): string[] {
  return cell === "" ? [] : cell.split("|");
}

/** Parses a list of KIND=PERSIAN:ROMANIZATION, omitting malformed items. */
export function parseForms(cell: string): WordForm[] {
  return parseList(cell).flatMap((item) => {
    const [, kind, text, romanization] = FORM.exec(item) ?? [];
    return text && romanization
      ? [{ kind: kind as WordForm["kind"], text, romanization }]
      : [];
  });
}

/** Returns the equivalents in a sense: "last, take (time)" has last and take. */
export function parseEquivalents(sense: string): string[] {
  return sense
    .replace(/ ?\([^)]*\)/g, "")
    .split(/[,;] /)
    .map((equivalent) => equivalent.trim())
    .filter((equivalent) => equivalent !== "");
}
