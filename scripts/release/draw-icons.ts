// Draws the app icons, the splash images and the store's icon from the star mark.
import path from "node:path";

import { chromium } from "playwright-core";

import {
  requireChromium,
  ROOT_DIRECTORY,
} from "@/scripts/tooling/prerequisites";
import { type Colors, PALETTES } from "@/src/lib/theme";

const { light, dark } = PALETTES;

/** Two squares about the origin, one turned by 45 degrees. */
function drawStar(side: number, attributes: string): string {
  const square = `x="${-side / 2}" y="${-side / 2}" width="${side}" height="${side}" rx="${side / 14}"`;
  return `<g ${attributes}><rect ${square}/><rect ${square} transform="rotate(45)"/></g>`;
}

function drawMark(fill: string, stroke: string, centre: string): string {
  return (
    drawStar(86, `fill="${fill}"`) +
    drawStar(48, `fill="none" stroke="${stroke}" stroke-width="3.5"`) +
    `<circle r="9" fill="${centre}"/>`
  );
}

function drawSplashMark(colors: Colors): string {
  return drawMark(colors.primary, colors.onPrimary, dark.favorite);
}

const ICON_MARK = drawMark(light.surface, light.primary, dark.favorite);
const ICON = `<rect x="-99" y="-99" width="198" height="198" fill="${light.primary}"/>${ICON_MARK}`;
const SILHOUETTE = `<mask id="mark">${drawMark("white", "black", "black")}</mask><circle r="70" mask="url(#mark)"/>`;

/** `extent` is the image's side in mark units; the mark is 120 wide, and Android shows only the middle 61%. */
const IMAGES = [
  { file: "assets/images/icon.png", size: 1024, extent: 164, content: ICON },
  {
    file: "assets/images/adaptive-icon.png",
    size: 1024,
    extent: 230,
    content: ICON_MARK,
  },
  {
    file: "assets/images/monochrome-icon.png",
    size: 1024,
    extent: 230,
    content: SILHOUETTE,
  },
  {
    file: "assets/images/splash-icon.png",
    size: 640,
    extent: 124,
    content: drawSplashMark(light),
  },
  {
    file: "assets/images/splash-icon-dark.png",
    size: 640,
    extent: 124,
    content: drawSplashMark(dark),
  },
  {
    file: "fastlane/metadata/android/en-US/images/icon.png",
    size: 512,
    extent: 164,
    content: ICON,
  },
];

async function main(): Promise<void> {
  const browser = await chromium.launch({ executablePath: requireChromium() });
  const page = await browser.newPage();
  for (const { file, size, extent, content } of IMAGES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<svg style="position: fixed; inset: 0" viewBox="${-extent / 2} ${-extent / 2} ${extent} ${extent}">${content}</svg>`,
    );
    await page.screenshot({
      path: path.join(ROOT_DIRECTORY, file),
      omitBackground: true,
    });
  }
  await browser.close();
}

void main();
