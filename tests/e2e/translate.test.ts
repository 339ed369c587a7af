import assert from "node:assert/strict";
import { after, before, test } from "node:test";

import type { Page } from "playwright-core";

import { type Preview, startPreview } from "@/scripts/tooling/preview";

let preview: Preview;

before(async () => {
  preview = await startPreview();
});
after(() => preview.close());

async function translateText(text: string, direction = "en-fa"): Promise<Page> {
  const page = await preview.createPage({
    records: { "setting:defaultDirection": direction },
  });
  await page.goto("/");
  await page.getByLabel("Text to translate").fill(text);
  await page.getByRole("button", { name: "Translate", exact: true }).click();
  await page.getByLabel("Copy translation").click();
  return page;
}

function readClipboard(page: Page): Promise<string> {
  return page.evaluate(() => navigator.clipboard.readText());
}

void test("an English sentence is translated by the real engine", async () => {
  const page = await translateText(
    "My brother bought a new bicycle yesterday.",
  );

  assert.match(await readClipboard(page), /برادر.*دوچرخه.*خرید/);
});

void test("a Persian price keeps its value and its currency", async () => {
  const page = await translateText("این کیف ۴۵۰۰۰ تومان است.", "fa-en");

  assert.match(await readClipboard(page), /45,?000 tomans/);
});

void test("an inflected English word opens its entry from the real dictionary", async () => {
  const page = await preview.createPage();
  await page.goto("/dictionary");

  await page.getByLabel("Search the dictionary").fill("children");
  await page.keyboard.press("Enter");

  await page.getByRole("heading", { name: "child", exact: true }).waitFor();
  assert.ok(
    await page
      .getByText(/young person/)
      .first()
      .isVisible(),
  );
});
