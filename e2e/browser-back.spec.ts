import { getButton, getField, openApp, openTab } from "./support/app";
import { expect, test } from "./support/fixtures";

/** Unlike page.goBack, this does not wait for a navigation, which the app may cancel. */
async function pressBrowserBack(page) {
  const session = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await session.send("Page.getNavigationHistory");
  await session.send("Page.navigateToHistoryEntry", { entryId: entries[currentIndex - 1].id });
}

test("Back returns to the previous screen", async ({ page, owner }) => {
  await owner.createClient();
  await openApp(page, owner);
  await openTab(page, "Clients");
  await getButton(page, /^Hannah/).click();
  await expect(getButton(page, "Edit client")).toBeVisible();

  await pressBrowserBack(page);

  await expect(page.getByRole("heading", { name: "Clients" })).toBeVisible();
});

test.describe("in a form with unsaved input", () => {
  test.beforeEach(async ({ page, owner }) => {
    await openApp(page, owner, "/settings/locations");
    await getButton(page, "Add location").click();
    await getField(page, "Location name").fill("Mill Lane");
  });

  test("Back and Keep editing stay on the form", async ({ page }) => {
    await pressBrowserBack(page);
    await getButton(page, "Keep editing").click();

    await expect(getField(page, "Location name")).toHaveValue("Mill Lane");
    await expect(page).toHaveURL("/app/settings/locations/new");
  });

  test("Back and Discard leave the form", async ({ page }) => {
    await pressBrowserBack(page);
    await getButton(page, "Discard").click();

    await expect(getButton(page, "Add location")).toBeVisible();
    await expect(page).toHaveURL("/app/settings/locations");
  });

  test("Back after a reload prompts only once", async ({ page }) => {
    await page.reload();
    await getField(page, "Address").fill("4 Mill Lane");

    await pressBrowserBack(page);
    await getButton(page, "Discard").click();

    await expect(getButton(page, "Add location")).toBeVisible();
  });

  test("Back closes a sheet first", async ({ page }) => {
    await getButton(page, /^Time zone/).click();
    await expect(page.getByRole("searchbox")).toBeInViewport();

    await pressBrowserBack(page);

    await expect(page.getByRole("dialog")).toBeHidden();
    await expect(getField(page, "Location name")).toHaveValue("Mill Lane");
  });
});
