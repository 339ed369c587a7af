import type { Scene, SceneDriver } from "@/scripts/screenshots/scene";
import { resolveImportLink } from "@/src/lib/text/import-link";

const PERSIAN_PARAGRAPHS = [
  "صبح زود به میدان نقش جهان رفتیم. هوا خنک بود و مغازه‌های بازار یکی‌یکی باز می‌شدند.",
  "ظهر در یک رستوران قدیمی ناهار خوردیم. صاحب رستوران غذا را آورد. دستت درد نکنه.",
  "عصر کنار رودخانه قدم زدیم. مردم زیر پل آواز می‌خواندند و بچه‌ها بازی می‌کردند.",
].join("\n\n");
const ENGLISH_PARAGRAPHS = [
  "The night train leaves Tehran at nine and reaches Yazd before sunrise. Each compartment has four beds.",
  "Buy your ticket a few days early, and bring your passport to the station. Tea is served after departure.",
  "The old city is twenty minutes away by taxi. Most hotels will keep your bags until the room is ready.",
].join("\n\n");
const LONG_PERSIAN_TEXT = `${PERSIAN_PARAGRAPHS}\n\n`.repeat(60);
const LONG_ENGLISH_TEXT = `${ENGLISH_PARAGRAPHS}\n\n`.repeat(50);
const PAGE = { title: "یک روز در اصفهان", text: PERSIAN_PARAGRAPHS };

function getLinkPath(text: string): string {
  return resolveImportLink(`/import?text=${encodeURIComponent(text)}`, 1);
}

async function chooseFile(
  { page, tap, t }: SceneDriver,
  name: string,
  content: string,
): Promise<void> {
  await page.evaluate(
    (file) => fakes.files.setPickedFile(file.name, file.content),
    { name, content },
  );
  await tap(t("import.file.choose"));
}

async function requestPage({ tap, fill, t }: SceneDriver): Promise<void> {
  await tap(t("import.web.option"), "radio");
  await fill(t("import.web.address"), "example.org/isfahan");
  await tap(t("import.web.get"));
}

/** Translates a long file. With `partLimit`, the requests after that many get `laterStatus`, or no answer. */
async function openReader(
  driver: SceneDriver,
  text: string,
  { partLimit = Infinity, laterStatus = 0 } = {},
): Promise<void> {
  const { page, tap, t } = driver;
  let requestCount = 0;
  await page.route("**/translate", async (route) => {
    if (requestCount++ < partLimit) await route.continue();
    else if (laterStatus)
      await route.fulfill({ status: laterStatus, json: {} });
  });
  await chooseFile(driver, "Travel notes.txt", text);
  await tap(t("import.translateInReader"));
  if (partLimit === 0) return;
  await page
    .getByRole("button", { name: t("reader.share.partial"), disabled: false })
    .or(page.getByRole("button", { name: t("reader.share.whole") }))
    .waitFor();
}

const IMPORT_STEPS: Record<string, Scene["prepare"]> = {
  "import-file": undefined,
  "import-file-preview": (driver) =>
    chooseFile(driver, "Night train to Yazd.txt", ENGLISH_PARAGRAPHS),
  "import-file-long": (driver) =>
    chooseFile(driver, "سفرنامهٔ اصفهان.txt", LONG_PERSIAN_TEXT),
  "import-file-not-utf8": (driver) =>
    chooseFile(driver, "NOTES.TXT", "H\u0000i\u0000"),
  "import-web": ({ tap, t }) => tap(t("import.web.option"), "radio"),
  async "import-web-loading"(driver) {
    await driver.stallRequests("/fetch");
    await requestPage(driver);
  },
  async "import-web-preview"(driver) {
    const page = { ...PAGE, truncated: false, partCount: 1 };
    await driver.mockResponse("/fetch", 200, page);
    await requestPage(driver);
  },
  async "import-web-long"(driver) {
    const text = LONG_PERSIAN_TEXT.slice(0, 4980);
    const page = { ...PAGE, text, truncated: true, partCount: 4 };
    await driver.mockResponse("/fetch", 200, page);
    await requestPage(driver);
  },
  async "import-web-error"(driver) {
    await driver.mockResponse("/fetch", 422, { code: "not_html" });
    await requestPage(driver);
  },
  async "import-web-offline"({ goOffline, tap, t }) {
    await goOffline();
    await tap(t("import.web.option"), "radio");
  },
  "import-message": ({ tap, t }) => tap(t("import.message.option"), "radio"),
  async "import-continue-reading"(driver) {
    await openReader(driver, LONG_ENGLISH_TEXT, { partLimit: 1 });
    await driver.page.goBack();
  },
  "reader-loading": (driver) =>
    openReader(driver, LONG_ENGLISH_TEXT, { partLimit: 0 }),
  "reader-translating": (driver) =>
    openReader(driver, LONG_ENGLISH_TEXT, { partLimit: 2 }),
  "reader-waiting": (driver) =>
    openReader(driver, LONG_PERSIAN_TEXT, { partLimit: 1, laterStatus: 429 }),
  "reader-failed": (driver) =>
    openReader(driver, LONG_ENGLISH_TEXT, { partLimit: 1, laterStatus: 500 }),
  async "reader-stopped"(driver) {
    await openReader(driver, LONG_PERSIAN_TEXT, { partLimit: 1 });
    await driver.tap(driver.t("common.cancel"));
  },
  async "reader-bilingual"(driver) {
    const { page, tap, t } = driver;
    await openReader(driver, LONG_PERSIAN_TEXT);
    await tap(t("reader.views.bilingual"), "radio");
    await page.getByRole("button", { name: t("reader.share.whole") }).waitFor();
  },
};

export const IMPORT_SCENES: Scene[] = [
  ...Object.entries(IMPORT_STEPS).map(([name, prepare]) => ({
    name,
    path: "/import",
    prepare,
  })),
  {
    name: "import-shared-message",
    path: getLinkPath("سلام! این مقاله را بخوان: https://example.org/isfahan"),
  },
  {
    name: "import-shared-address",
    path: getLinkPath("https://example.org/isfahan"),
  },
  { name: "reader-empty", path: "/reader" },
];
