import type { TFunction } from "i18next";
import { toJalaali } from "jalaali-js";
import { useTranslation } from "react-i18next";

import { useInterfaceLanguage } from "@/src/lib/hooks/use-appearance";
import { useServices } from "@/src/lib/hooks/use-services";
import type { Language } from "@/src/lib/text/language";

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

interface DateFormat {
  /** A Gregorian date in English, and a Solar Hijri date in Persian. */
  formatDate: (date: Date) => string;
  /** "Today", "Yesterday" or the date. */
  formatDay: (date: Date) => string;
  formatRelativeTime: (date: Date) => string;
}

function getDayNumber(date: Date): number {
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;
}

export function createDateFormat(
  t: TFunction,
  language: Language,
  now: Date,
): DateFormat {
  function formatDate(date: Date): string {
    const { jy, jm, jd } = toJalaali(date);
    const [year, monthIndex, day] =
      language === "fa"
        ? [jy, jm - 1, jd]
        : [date.getFullYear(), date.getMonth(), date.getDate()];
    const month = t("dates.months", { returnObjects: true })[monthIndex];
    return t("dates.date", { year, month, day });
  }

  const countDaysSince = (date: Date): number =>
    getDayNumber(now) - getDayNumber(date);

  return {
    formatDate,
    formatDay(date) {
      const dayCount = countDaysSince(date);
      if (dayCount === 0) return t("dates.today");
      return dayCount === 1 ? t("dates.yesterday") : formatDate(date);
    },
    formatRelativeTime(date) {
      const minutes = Math.floor((now.getTime() - date.getTime()) / MINUTE_MS);
      if (minutes < 1) return t("dates.justNow");
      if (minutes < 60) return t("dates.minutesAgo", { count: minutes });
      if (minutes < 24 * 60) {
        return t("dates.hoursAgo", { count: Math.floor(minutes / 60) });
      }
      const dayCount = countDaysSince(date);
      return dayCount < 30
        ? t("dates.daysAgo", { count: dayCount })
        : formatDate(date);
    },
  };
}

export function useDateFormat(): DateFormat {
  const { t } = useTranslation();
  const { getCurrentTime } = useServices();
  return createDateFormat(t, useInterfaceLanguage(), getCurrentTime());
}
