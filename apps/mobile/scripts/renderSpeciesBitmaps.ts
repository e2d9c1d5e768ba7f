/** Renders the species artwork to the bitmaps that phones show. Run it after changing the artwork. */
import path from "node:path";

import { chromium } from "@playwright/test";

import playwrightConfig from "../../../playwright.config";
import { SPECIES_SVG } from "../src/components/icons/speciesSvg";

const SIDE_PIXELS = 320;

async function renderSpeciesBitmaps(): Promise<void> {
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  const page = await browser.newPage({ viewport: { width: SIDE_PIXELS, height: SIDE_PIXELS } });
  for (const [species, svg] of Object.entries(SPECIES_SVG)) {
    await page.goto(`data:image/svg+xml,${encodeURIComponent(svg)}`);
    await page.screenshot({
      path: path.join(__dirname, `../assets/species/${species}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

void renderSpeciesBitmaps();
