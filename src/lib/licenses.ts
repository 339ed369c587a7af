export interface Licenses {
  packages: { name: string; license: string; textIndex: number }[];
  /** Many packages share one text. */
  texts: string[];
}

/** Loads the generated list on first use, so that it costs nothing at start-up. */
export function loadLicenses(): Licenses {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require("@/licenses/packages.json") as Licenses;
}
