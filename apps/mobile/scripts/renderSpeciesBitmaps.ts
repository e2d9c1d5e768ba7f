/** Renders the species artwork to the bitmaps that phones show. Run it after changing the artwork. */
import path from "node:path";

import { COATS } from "@faunaday/shared/domains/records/rules/coats";
import { chromium } from "@playwright/test";

import { COATED_SPECIES, createCoatSvg } from "./coatSvg";
import playwrightConfig from "../../../playwright.config";
import { SPECIES_SVG } from "../src/components/icons/speciesSvg";

const SIDE_PIXELS = 320;

const DRAWINGS = [
  ...Object.entries(SPECIES_SVG).map(([name, svg]) => ({ name, svg })),
  ...COATED_SPECIES.flatMap((species) =>
    COATS.map((coat) => ({ name: `${species}-${coat}`, svg: createCoatSvg(species, coat) })),
  ),
];

async function renderSpeciesBitmaps(): Promise<void> {
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  const page = await browser.newPage({ viewport: { width: SIDE_PIXELS, height: SIDE_PIXELS } });
  for (const { name, svg } of DRAWINGS) {
    await page.goto(`data:image/svg+xml,${encodeURIComponent(svg)}`);
    await page.screenshot({
      path: path.join(__dirname, `../assets/species/${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

void renderSpeciesBitmaps();
