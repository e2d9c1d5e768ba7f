import { getButton, openApp } from "./support/app";
import { expect, test } from "./support/fixtures";

const STEP_COUNT = 10;

test.use({ hasTouch: true, reducedMotion: "no-preference" });

/** Leaves the touch in progress, and returns a function that ends it. */
async function startDrag(locator, { distance, durationSeconds }) {
  const page = locator.page();
  const session = await page.context().newCDPSession(page);
  const { x, y, width, height } = await locator.boundingBox();
  const startSeconds = Date.now() / 1000;
  const dispatchTouch = (type, progress) =>
    session.send("Input.dispatchTouchEvent", {
      type,
      timestamp: startSeconds + durationSeconds * progress,
      touchPoints:
        type === "touchEnd" ? [] : [{ x: x + width / 2, y: y + height / 2 + distance * progress }],
    });

  await dispatchTouch("touchStart", 0);
  for (let step = 1; step <= STEP_COUNT; step += 1)
    await dispatchTouch("touchMove", step / STEP_COUNT);
  return () => dispatchTouch("touchEnd", 1);
}

const getSheet = (page) => page.getByRole("dialog", { name: "Time zone" });
const getRow = (page) => getSheet(page).getByRole("button").nth(4);
const getRowTop = async (page) => (await getRow(page).boundingBox()).y;

test.beforeEach(async ({ page, owner }) => {
  await openApp(page, owner, "/settings/locations/new");
  await getButton(page, /^Time zone/).click();
  await expect(getRow(page)).toBeInViewport();
  // A trial waits for the end of the opening animation. On a row, it could also scroll the content.
  await getButton(getSheet(page), "Close").tap({ trial: true });
});

test("a sheet follows a drag that starts on its content", async ({ page }) => {
  const initialTop = await getRowTop(page);

  await startDrag(getRow(page), { distance: 80, durationSeconds: 2 });

  await expect.poll(() => getRowTop(page)).toBeGreaterThan(initialTop + 50);
});

test("a short, slow drag returns the sheet to its position", async ({ page }) => {
  const initialTop = await getRowTop(page);
  const endDrag = await startDrag(getRow(page), { distance: 80, durationSeconds: 2 });

  await endDrag();

  await expect.poll(() => getRowTop(page)).toBe(initialTop);
});

test("a flick of the same distance closes the sheet", async ({ page }) => {
  const endDrag = await startDrag(getRow(page), { distance: 80, durationSeconds: 0.08 });

  await endDrag();

  await expect(getSheet(page)).toBeHidden();
});

test("an upward drag scrolls the sheet's content", async ({ page }) => {
  const initialTop = await getRowTop(page);

  await startDrag(getRow(page), { distance: -120, durationSeconds: 0.3 });

  await expect.poll(() => getRowTop(page)).toBeLessThan(initialTop - 50);
});

test("a mouse drag closes the sheet without pressing the row under it", async ({ page }) => {
  await getRow(page).hover();

  await page.mouse.down();
  await page.mouse.move(195, 800, { steps: STEP_COUNT });
  await page.mouse.up();

  await expect(getSheet(page)).toBeHidden();
  await expect(getButton(page, /^Time zone/)).toContainText("Rome");
});
