import type { Page } from "playwright-core";

import { MIN_TARGET_SIZE } from "@/src/lib/theme";

const CONTROL_SELECTOR =
  'button, input, textarea, [role="button"], [role="tab"], [role="radio"], [role="switch"]';

/** Lists the visible controls that have no label or are smaller than a thumb. */
export function findControlProblems(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minimumSize) =>
      controls.flatMap((control) => {
        const { width, height } = control.getBoundingClientRect();
        if (width === 0 || height === 0) return [];
        const label = control.getAttribute("aria-label");
        if (!label) return [`no label on ${control.outerHTML.slice(0, 120)}`];
        return Math.round(Math.min(width, height)) < minimumSize
          ? [`"${label}" measures ${width} × ${height}`]
          : [];
      }),
    MIN_TARGET_SIZE,
  );
}

/**
 * Imitates the phone's font size setting, which the browser build lacks. It
 * reads each text's maxFontSizeMultiplier from React's fiber tree, because the
 * prop does not reach the DOM.
 */
export async function scaleFonts(page: Page, fontScale: number): Promise<void> {
  await page.evaluate(`{
    const scaledElements = new WeakMap();
    function getMaximumScale(element) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber"));
      for (let fiber = element[fiberKey], depth = 0; fiber && depth < 6; fiber = fiber.return, depth++) {
        if (fiber.memoizedProps?.allowFontScaling === false) return 1;
        if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
      }
      return Infinity;
    }
    function scaleAll() {
      for (const element of document.querySelectorAll('[style*="font-size"]')) {
        const scale = Math.min(${fontScale}, getMaximumScale(element));
        const scaledValues = scaledElements.get(element) ?? {};
        scaledElements.set(element, scaledValues);
        for (const property of ["fontSize", "lineHeight"]) {
          const value = element.style[property];
          if (!value || value === scaledValues[property]) continue;
          element.style[property] = parseFloat(value) * scale + "px";
          scaledValues[property] = element.style[property];
        }
      }
    }
    scaleAll();
    new MutationObserver(scaleAll).observe(document.body, { subtree: true, childList: true, attributeFilter: ["style"] });
  }`);
}
