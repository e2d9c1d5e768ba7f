/** Renders the species artwork to the bitmaps that phones and PDFs show. Run it after changing it. */
import { copyFileSync } from "node:fs";
import path from "node:path";

import { COATS } from "@faunaday/shared/domains/records/rules/coats";
import { chromium } from "@playwright/test";

import { COATED_SPECIES, createCoatSvg } from "./coatSvg";
import { SPECIES_SVG } from "./speciesSvg";
import playwrightConfig from "../../../playwright.config";

const SIDE_PIXELS = 320;
const APP_DIRECTORY = path.join(__dirname, "../assets/species");
const PDF_DIRECTORY = path.join(
  __dirname,
  "../../../server/faunaday/infrastructure/documents/species",
);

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
      path: path.join(APP_DIRECTORY, `${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
  for (const name of Object.keys(SPECIES_SVG))
    copyFileSync(path.join(APP_DIRECTORY, `${name}.png`), path.join(PDF_DIRECTORY, `${name}.png`));
}

void renderSpeciesBitmaps();
