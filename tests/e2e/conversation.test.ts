import assert from "node:assert/strict";
import { after, before, test } from "node:test";

import type { Page } from "playwright-core";

import { type Preview, startPreview } from "@/scripts/tooling/preview";

let preview: Preview;

before(async () => {
  preview = await startPreview();
});
after(() => preview.close());

async function openConversation(): Promise<Page> {
  const page = await preview.createPage();
  await page.goto("/conversation");
  await page.getByText("Take turns").waitFor();
  return page;
}

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole("button", { name, exact: true }).click();
}

void test("a spoken English and a spoken Persian turn are translated, read aloud and saved as one conversation", async () => {
  const page = await openConversation();
  await page.evaluate(() => {
    fakes.recognizer.spokenTexts = {
      en: "Is the museum open tomorrow?",
      fa: "موزه فردا بسته است.",
    };
  });

  await pressButton(page, "Speak English");
  await page.waitForFunction(() => fakes.synthesizer.utterances.length === 1);
  await pressButton(page, "Speak Persian");
  await page.waitForFunction(() => fakes.synthesizer.utterances.length === 2);

  const [question, reply] = await page.evaluate(() =>
    fakes.synthesizer.utterances.map(({ text }) => text),
  );
  assert.match(question ?? "", /موزه/);
  assert.match(reply ?? "", /museum.*closed/i);

  await page.reload();
  await page.getByText(reply ?? "").waitFor();
  await pressButton(page, "Clear");
  await page.getByRole("tab", { name: "Saved" }).click();
  await page.getByText(/^2 turns/).waitFor();
  assert.equal(await page.getByText(/^\d+ turns?/).count(), 1);
});

void test("the basic voice plays the server's audio when the phone has no Persian voice", async () => {
  const page = await openConversation();
  await page.evaluate(() => (fakes.synthesizer.installedLanguages = ["en"]));

  await page.getByLabel("Type in either language").fill("Good morning.");
  await pressButton(page, "Send");
  await pressButton(page, "Use basic voice");
  await page.waitForFunction(() => fakes.audioPlayer.playedWavs.length === 1);

  const durationSeconds = await page.evaluate(async () => {
    const { buffer } = new Uint8Array(fakes.audioPlayer.playedWavs[0] ?? []);
    return (await new AudioContext().decodeAudioData(buffer)).duration;
  });
  assert.ok(durationSeconds > 0.5, `the audio lasts ${durationSeconds} s`);
});
