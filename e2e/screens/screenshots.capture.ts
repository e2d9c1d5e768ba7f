import path from "node:path";

import type { Page } from "@playwright/test";

import { SCENE_GROUPS } from "./catalogue";
import { VARIANT_GROUPS } from "./catalogue/variants";
import { defineSceneTests } from "./defineSceneTests";
import { PHONE_VIEWPORT, waitForStableDocument } from "./SceneLoader";

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../screenshots");
const VIEWPORTS = [PHONE_VIEWPORT, { width: 360, height: 640 }, { width: 1194, height: 844 }];
const MAX_FULL_HEIGHT = 2400;

/** The viewport height at which no content has to scroll. */
function measureFullHeight(page: Page) {
  return page.evaluate(() => {
    const scrollContainers = [...document.querySelectorAll("*")].filter(
      (element) =>
        element === document.documentElement ||
        (element.checkVisibility() && getComputedStyle(element).overflowY === "auto"),
    );
    const overflows = scrollContainers.map(
      (element) => element.scrollHeight - element.clientHeight,
    );
    return innerHeight + Math.max(...overflows);
  });
}

defineSceneTests([...SCENE_GROUPS, ...VARIANT_GROUPS], async (page, sceneId) => {
  async function saveScreenshot(variant) {
    await waitForStableDocument(page);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variant}/${sceneId}.png` });
  }

  const height = Math.min(await measureFullHeight(page), MAX_FULL_HEIGHT);
  await page.setViewportSize({ ...PHONE_VIEWPORT, height });
  await saveScreenshot("full-height");

  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ["light", "dark"] as const) {
      await page.emulateMedia({ colorScheme });
      await saveScreenshot(`${viewport.width}x${viewport.height}-${colorScheme}`);
    }
  }
});
