import assert from "node:assert/strict";
import { createServer } from "node:http";
import { after, before, test } from "node:test";

import type { Page } from "playwright-core";

import {
  listenOnLoopback,
  type Preview,
  startPreview,
} from "@/scripts/tooling/preview";

const PARAGRAPHS = Array.from(
  { length: 150 },
  (_, index) =>
    `بچه\u200Cها امروز ${index + 101} کتاب از کتابخانه گرفتند و به خانه بردند.`,
);
const ARTICLE_HTML = `<!doctype html><title>کتابخانهٔ شهر</title>
<nav><a href="/">MENU</a></nav>
<article>${PARAGRAPHS.map((text) => `<p>${text}</p>`).join("")}</article>`;

const site = createServer((request, response) => {
  const isArticle = request.url === encodeURI("/مقاله");
  response.setHeader(
    "Content-Type",
    isArticle ? "text/html" : "application/pdf",
  );
  response.end(isArticle ? ARTICLE_HTML : "%PDF-1.7");
});
let siteOrigin: string;
let preview: Preview;

before(async () => {
  siteOrigin = await listenOnLoopback(site);
  preview = await startPreview();
});

after(async () => {
  site.close();
  await preview.close();
});

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole("button", { name, exact: true }).click();
}

async function importPage(path: string): Promise<Page> {
  const page = await preview.createPage();
  await page.goto("/");
  await pressButton(page, "Import");
  await page.getByRole("radio", { name: "Web page" }).click();
  await page.getByLabel("Web address").fill(siteOrigin + path);
  await pressButton(page, "Get the page");
  return page;
}

void test("check 10: prefills Translate with the start of an article, and translates it", async () => {
  const page = await importPage("/مقاله");
  await page.getByText("Preview · Persian").waitFor();

  await pressButton(page, "Translate");

  const actual = await page.getByLabel("Text to translate").inputValue();
  assert.ok(actual.length > 4000 && actual.length <= 5000);
  assert.equal(actual, PARAGRAPHS.join("\n\n").slice(0, actual.length));
  await page.getByText(/101 books/).waitFor();
});

void test("translates every paragraph of a long page in the reader, in order", async () => {
  const page = await importPage("/مقاله");

  await pressButton(page, "Read the whole page");
  await pressButton(page, "Share as a text file");

  const [file] = await page.evaluate(() => fakes.shareSheet.sharedFiles);
  const [, ...paragraphs] = file?.content.split("\n\n") ?? [];
  assert.deepEqual(
    paragraphs.map((text) => Number(/\d+/.exec(text))),
    PARAGRAPHS.map((_, index) => index + 101),
  );
  assert.doesNotMatch(paragraphs.join(), /[\u0600-\u06FF]/);
});

void test("says that a PDF is not a web page", async () => {
  const page = await importPage("/report.pdf");

  const actual = await page.getByRole("alert").innerText();

  assert.match(actual, /That address isn't a web page/);
});
