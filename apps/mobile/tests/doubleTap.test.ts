import { acceptPress } from "@/components/ui/doubleTap";

let nowMs = 0;

function buildTap({ delayMs = 5_000, pageX = 200, ...fields } = {}) {
  nowMs += delayMs;
  return { nativeEvent: { pageX, pageY: 700, timestamp: nowMs, ...fields } };
}

test.each([
  ["at the same position is ignored", { delayMs: 200 }, false],
  ["after the timeout is accepted", { delayMs: 600 }, true],
  ["at another position is accepted", { delayMs: 200, pageX: 40 }, true],
  ["by screen reader is accepted", { delayMs: 200, pageX: null }, true],
])("a second press %s", (_name, tapFields, expected) => {
  acceptPress(buildTap());

  expect(acceptPress(buildTap(tapFields))).toBe(expected);
});

test("a repeatable control accepts both taps", () => {
  acceptPress(buildTap(), { isRepeatable: true });

  expect(acceptPress(buildTap({ delayMs: 200 }), { isRepeatable: true })).toBe(true);
});
