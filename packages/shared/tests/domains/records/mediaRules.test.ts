import { formatFileName } from "../../../src/domains/records/formatters/media";
import { detectMimeType, MAX_BYTES_BY_KIND } from "../../../src/offline/uploads/mediaLimits";
import { loadVectors } from "../../support/contracts";

test.each(loadVectors("media-types.json"))("file type: $name", ({ headerHex, expected }) => {
  expect(detectMimeType(Buffer.from(headerHex, "hex")) ?? null).toBe(expected);
});

test.each(loadVectors("media-limits.json"))("size limit: $name", ({ kind, expected }) => {
  expect(MAX_BYTES_BY_KIND[kind]).toBe(expected);
});

test.each([
  ["IMG_0042.HEIC", "IMG_0042.jpg"],
  ["Мурка 4.5.2027", "Мурка 4.5.2027.jpg"],
  ['x-ray/left "fore"?.jpeg', "x-ray left fore.jpg"],
  ["a".repeat(200), `${"a".repeat(60)}.jpg`],
])("a JPEG named %s is stored as %s", (name, expected) => {
  expect(formatFileName(name, "image/jpeg")).toBe(expected);
});
