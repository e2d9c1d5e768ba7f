import { getButton, openApp } from "./support/app";
import { expect, test } from "./support/fixtures";

test("scrolling reaches a client beyond the first page", async ({ page, owner }) => {
  for (let index = 10; index < 80; index += 1)
    await owner.createClient({ firstName: "Client", lastName: String(index) });
  await openApp(page, owner, "/clients");
  await getButton(page, /^Client 10/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(getButton(page, /^Client 79/)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
});

test("the search input keeps its focus when a scrolled list returns to its top", async ({
  page,
  owner,
}) => {
  for (let index = 10; index < 30; index += 1)
    await owner.createClient({ firstName: "Client", lastName: String(index) });
  await openApp(page, owner, "/clients");
  await getButton(page, /^Client 10/).hover();
  await page.mouse.wheel(0, 600);
  await expect(getButton(page, /^Client 10/)).not.toBeInViewport();

  await page.getByRole("searchbox").fill("c");

  await expect(getButton(page, /^Client 10/)).toBeInViewport();
  await expect(page.getByRole("searchbox")).toBeFocused();
});
