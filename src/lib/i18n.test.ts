import { createI18n, STRINGS } from "@/src/lib/i18n";

function flattenStrings(value: unknown, path = ""): [string, string][] {
  if (typeof value === "string") return [[path, value]];
  return Object.entries(value as object).flatMap(([key, child]) =>
    flattenStrings(child, `${path}.${key}`),
  );
}

function getPlaceholders(strings: object): Record<string, string[]> {
  return Object.fromEntries(
    flattenStrings(strings).map(([path, text]) => [
      path,
      // A singular may spell its count out.
      (text.match(/\{\{(?!count)\w+/g) ?? []).sort(),
    ]),
  );
}

test("both languages have the same keys and placeholders", () => {
  expect(getPlaceholders(STRINGS.fa)).toEqual(getPlaceholders(STRINGS.en));
});

test("Persian strings use neither Arabic yeh nor Arabic kaf", () => {
  const actual = flattenStrings(STRINGS.fa).filter(([, text]) =>
    /[\u064A\u0643]/.test(text),
  );

  expect(actual).toEqual([]);
});

test("the Persian interface writes Persian digits", () => {
  const { t } = createI18n("fa");

  expect(t("common.counter", { length: 27, limit: 5000 })).toBe("۲۷ از ۵٬۰۰۰");
});
