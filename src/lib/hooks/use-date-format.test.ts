import { createDateFormat } from "@/src/lib/hooks/use-date-format";
import { createI18n } from "@/src/lib/i18n";
import type { Language } from "@/src/lib/text/language";

const NOW = new Date(2027, 0, 11, 12);

function createFormat(language: Language): ReturnType<typeof createDateFormat> {
  return createDateFormat(createI18n(language).t, language, NOW);
}

test.each([
  [new Date(2027, 0, 11, 0), "Today", "امروز"],
  [new Date(2027, 0, 10, 23), "Yesterday", "دیروز"],
  [new Date(2026, 2, 21), "March 21, 2026", "۱ فروردین ۱۴۰۵"],
])("the day of %s is %s", (date, english, persian) => {
  expect(createFormat("en").formatDay(date)).toBe(english);
  expect(createFormat("fa").formatDay(date)).toBe(persian);
});

test.each([
  [new Date(2027, 0, 11, 12, 5), "just now"],
  [new Date(2027, 0, 11, 11, 58), "2 min ago"],
  [new Date(2027, 0, 11, 11), "1 hour ago"],
  [new Date(2027, 0, 10, 9), "yesterday"],
  [new Date(2027, 0, 6, 9), "5 days ago"],
  [new Date(2026, 5, 1), "June 1, 2026"],
])("the relative time of %s is %s", (date, expected) => {
  expect(createFormat("en").formatRelativeTime(date)).toBe(expected);
});
