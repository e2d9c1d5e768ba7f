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
