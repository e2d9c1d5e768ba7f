import { getButton, getText, openApp } from "./support/app";
import { expect, test } from "./support/fixtures";

test("Get set up stays dismissed on another device", async ({ page, secondPage, owner }) => {
  await openApp(page, owner);
  await getButton(page, "Dismiss").click();
  await owner.pollRecords("/organisations").toMatchObject([{ isSetupDismissed: true }]);

  await openApp(secondPage, owner);

  await expect(getText(secondPage, "Team today")).toBeVisible();
  await expect(getText(secondPage, "Get set up")).toBeHidden();
});

test.describe("with a salon and a kennel", () => {
  test.use({ businessTypes: [["grooming", "boarding"], { scope: "test" }] });

  test("the first trade is remembered after a restart", async ({ page, owner }) => {
    const kennelSegment = page.getByRole("radio", { name: /^Kennel/ });
    await openApp(page, owner);
    await kennelSegment.check();

    await page.reload();

    await expect(kennelSegment).toBeChecked();
  });
});
