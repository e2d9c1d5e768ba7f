import AxeBuilder from "@axe-core/playwright";
import { expect } from "@playwright/test";

import { SCENE_GROUPS } from "./screens/catalogue";
import { defineSceneTests } from "./screens/defineSceneTests";
import { waitForStableDocument } from "./screens/SceneLoader";

const FAILING_IMPACTS = ["serious", "critical"];

async function listViolations(page) {
  // Scenes share a document, so axe's large script is evaluated only once.
  const axeSource = (await page.evaluate(() => "axe" in window)) ? "void 0" : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    // Legacy mode skips the extra page that axe opens to support cross-origin frames.
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

defineSceneTests(SCENE_GROUPS, async (page) => {
  const light = await listViolations(page);
  await page.emulateMedia({ colorScheme: "dark" });
  await waitForStableDocument(page);
  const dark = await listViolations(page);

  expect({ light, dark }).toEqual({ light: [], dark: [] });
});
