/** The server's pages hold a copy of the app's tokens and artwork. */
import { readFileSync } from "node:fs";
import path from "node:path";

import { kebabCase } from "es-toolkit";

import { contentWidth, fontSize, palettes, radius, shadow, spacing } from "@/theme/tokens";

import { SPECIES_SVG } from "../scripts/speciesSvg";

const readStaticFile = (fileName) =>
  readFileSync(
    path.join(__dirname, "../../../server/faunaday/infrastructure/pages/static", fileName),
    "utf8",
  );

const formatColor = (color) => color.toLowerCase();
const formatPixels = (size) => `${size}px`;
const formatRem = (size) => `${size / 16}rem`;

test.each([
  ["tokens.css", "color", palettes.light, formatColor],
  ["tokens-dark.css", "color", palettes.dark, formatColor],
  ["tokens.css", "radius", radius, formatPixels],
  ["tokens.css", "font-size", fontSize, formatRem],
  ["tokens.css", "spacing", spacing, formatPixels],
  ["tokens.css", "content-width", contentWidth, formatPixels],
  ["tokens.css", "shadow", shadow, formatColor],
])("%s has the app's %s tokens", (fileName, prefix, tokens, formatValue) => {
  const declarations = readStaticFile(fileName).match(new RegExp(`--${prefix}-[\\w-]+: .+;`, "g"));

  expect(declarations).toEqual(
    Object.entries(tokens).map(
      ([name, value]) => `--${prefix}-${kebabCase(name)}: ${formatValue(value)};`,
    ),
  );
});

test.each(Object.keys(SPECIES_SVG))("the pages have the app's %s artwork", (species) => {
  expect(readStaticFile(`species/${species}.svg`).trim()).toBe(SPECIES_SVG[species]);
});
