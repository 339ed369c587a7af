import {
  createEntry,
  createTurn,
  getTimeMinutesAgo,
  toStoredRecords,
} from "@/dev/fakes/sample-records";
import type { Scene, SceneDriver } from "@/scripts/screenshots/scene";

export const SAVED_RECORDS = toStoredRecords({
  entries: [
    createEntry({
      id: "station",
      sourceText: "Where is the train station?",
      targetText: "ایستگاه قطار کجاست؟",
      isFavorite: true,
      updatedAt: getTimeMinutesAgo(2),
    }),
    createEntry({
      id: "rug",
      kind: "conversation",
      sourceText: "How much is this rug?",
      targetText: "این قالی چند است؟",
      updatedAt: getTimeMinutesAgo(8),
    }),
    createEntry({
      id: "hospitality",
      sourceText: "Thank you for your hospitality and kindness during our stay",
      targetText: "از مهمان‌نوازی و مهربانی شما در مدت اقامتمان سپاسگزاریم",
      updatedAt: getTimeMinutesAgo(12),
    }),
    createEntry({
      id: "greeting",
      sourceLang: "fa",
      sourceText: "خسته نباشید",
      targetText: "Thank you for your hard work",
      isFavorite: true,
      offline: true,
      updatedAt: getTimeMinutesAgo(24 * 60),
    }),
    createEntry({
      id: "saffron",
      kind: "dictionary",
      sourceText: "saffron",
      targetText: "زعفران",
      updatedAt: getTimeMinutesAgo(9 * 24 * 60),
    }),
  ],
  turns: [
    createTurn({
      id: "question",
      entryId: "rug",
      original: "How much is this rug?",
      translated: "این قالی چند است؟",
      at: getTimeMinutesAgo(9),
    }),
    createTurn({
      id: "answer",
      entryId: "rug",
      speaker: "fa",
      original: "قابلی ندارد.",
      translated: "Please, be my guest.",
      at: getTimeMinutesAgo(8),
    }),
  ],
});

const WITH_HISTORY = { path: "/saved", records: SAVED_RECORDS };

/** Keeps the button down, because a browser follows the release with a click. */
async function swipeRow({ page, t }: SceneDriver): Promise<void> {
  const row = page.getByRole("button", { name: "How much is this rug?" });
  await row.hover();
  const { x = 0, y = 0, width = 0 } = (await row.boundingBox()) ?? {};
  const distance = t("tabs.saved") === "Saved" ? -110 : 110;
  await page.mouse.move(x + width / 2, y + 30);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + 30, { steps: 10 });
}

export const SAVED_SCENES: Scene[] = [
  { name: "saved-empty", path: "/saved" },
  { name: "saved-history", ...WITH_HISTORY },
  { name: "saved-swiped", ...WITH_HISTORY, prepare: swipeRow },
  {
    name: "saved-favorites",
    ...WITH_HISTORY,
    prepare: ({ tap, t }) => tap(t("saved.segments.favorites"), "radio"),
  },
  {
    name: "saved-no-matches",
    ...WITH_HISTORY,
    prepare: ({ fill, t }) => fill(t("saved.search"), "pomegranate"),
  },
  {
    name: "saved-clear",
    ...WITH_HISTORY,
    prepare: ({ tap, t }) => tap(t("saved.clear.action")),
  },
  {
    name: "saved-unreadable",
    path: "/saved",
    records: { ...SAVED_RECORDS, "entry:damaged": { id: 7 } },
  },
  {
    name: "saved-deleted",
    ...WITH_HISTORY,
    async prepare({ page, tap, t }) {
      await page.getByRole("button", { name: "Where is the train" }).click();
      await tap(t("common.delete"));
    },
  },
  { name: "detail-text", path: "/entry/station", records: SAVED_RECORDS },
  { name: "detail-conversation", path: "/entry/rug", records: SAVED_RECORDS },
  { name: "detail-missing", path: "/entry/station" },
];
