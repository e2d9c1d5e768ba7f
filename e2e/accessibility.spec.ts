import AxeBuilder from "@axe-core/playwright";
import { expect } from "@playwright/test";

import { SCENE_GROUPS } from "./screens/catalogue";
import { defineSceneTests } from "./screens/defineSceneTests";
import { waitForStableDocument } from "./screens/SceneLoader";

const FAILING_IMPACTS = ["serious", "critical"];

async function createAxe(page) {
  // Scenes share a document, so axe's large script is evaluated only once.
  const axeSource = (await page.evaluate(() => "axe" in window)) ? "void 0" : undefined;
  // Legacy mode skips the extra page that axe opens to support cross-origin frames.
  return new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] });
}

async function listViolations(axe: AxeBuilder) {
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

defineSceneTests(SCENE_GROUPS, async (page) => {
  const light = await listViolations(await createAxe(page));
  await page.emulateMedia({ colorScheme: "dark" });
  await waitForStableDocument(page);
  // The themes differ only in colour.
  const dark = await listViolations(
    (await createAxe(page)).withRules(["color-contrast", "link-in-text-block"]),
  );

  expect({ light, dark }).toEqual({ light: [], dark: [] });
});
