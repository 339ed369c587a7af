import { createEntries, toStoredRecords } from "@/dev/fakes/sample-records";
import type { Scene } from "@/scripts/screenshots/scene";

export const SETTINGS_SCENES: Scene[] = [
  { name: "settings", path: "/settings" },
  {
    name: "settings-end",
    path: "/settings",
    prepare: ({ page, t }) =>
      page
        .getByText(t("settings.version"), { exact: true })
        .scrollIntoViewIfNeeded(),
  },
  {
    name: "settings-theme",
    path: "/settings",
    prepare: ({ tap, t }) => tap(t("settings.theme")),
  },
  {
    name: "settings-lower-limit",
    path: "/settings",
    records: toStoredRecords({ entries: createEntries(130) }),
    async prepare({ tap, t }) {
      await tap(t("settings.historyLimit"));
      await tap(t("common.number", { value: 100 }), "radio");
    },
  },
  {
    name: "settings-restore-problem",
    path: "/settings",
    async prepare({ page, tap, t }) {
      await page.evaluate(() => fakes.files.setPickedFile("notes.json", "[]"));
      await tap(t("backup.restore"));
    },
  },
  {
    name: "settings-delete-all",
    path: "/settings",
    prepare: ({ tap, t }) => tap(t("erase.action")),
  },
  { name: "privacy", path: "/privacy" },
  { name: "licenses", path: "/licenses" },
  { name: "licenses-text", path: "/licenses/axios" },
  { name: "startup-newer-format", records: { "format-version": 99 } },
];
