import { formatHeadline } from "../../src/formatters/headline";

test("a headline is the first line without its full stop", () => {
  expect(formatHeadline("Hoof abscess.\nLeft fore.")).toBe("Hoof abscess");
});

test("a long headline is truncated at a word boundary", () => {
  const text = "Lame on the left fore since Saturday, and worse on hard ground. Eating normally.";

  expect(formatHeadline(text)).toBe(
    "Lame on the left fore since Saturday, and worse on hard ground…",
  );
});

test("a long headline without spaces is truncated at a character boundary", () => {
  expect(formatHeadline("🐕".repeat(80))).toBe(`${"🐕".repeat(70)}…`);
});
