import { createEmail, PASSWORD } from "./support/api";
import { getButton, getField, getText, openApp, openTab, submitSignIn } from "./support/app";
import { expect, test } from "./support/fixtures";

async function createSalon(page) {
  await page.goto("/app/");
  await getButton(page, "Create an account").click();
  await getField(page, "Your name").fill("Maya Ortiz");
  await getField(page, "Email").fill(createEmail());
  await getField(page, "Password").fill(PASSWORD);
  await getButton(page, "Create account").click();
  await getField(page, "Business name").fill("Suds & Snips");
  await page.getByRole("checkbox", { name: "Grooming" }).click();
  await getButton(page, "Get started").click();
}

test("a new grooming business sees only its own module", async ({ page }) => {
  await createSalon(page);

  await expect(getText(page, "Team today")).toBeVisible();
  await expect(getText(page, "Booking link")).toBeVisible();
  await expect(page.getByRole("group", { name: "The week" }).getByRole("radio")).toHaveCount(7);
  await expect(page.getByRole("tab")).toHaveText(["Home", "Calendar", "Clients", "Settings"]);
  await expect(getText(page, /Register/)).toBeHidden();
});

test("an owner adds a second business from the switcher", async ({ page, owner }) => {
  await openApp(page, owner);
  await getButton(page, /Switch business$/).click();
  await getButton(page, "New business").click();

  await getField(page, "Business name").fill("Meadow Kennels");
  await page.getByRole("checkbox", { name: "Boarding" }).click();
  await getButton(page, "Get started").click();

  await expect(getButton(page, /^Meadow Kennels/)).toBeVisible();
});

test("a new user books a first appointment without visiting Settings", async ({ page }) => {
  await createSalon(page);

  await getButton(page, "Add appointment").click();
  await getButton(page, "New client or animal").click();
  await getField(page, "Animal’s name").fill("Biscuit");
  await getField(page, "Client’s name").fill("Hannah Clarke");
  await getButton(page, "Add and continue").click();
  await page.getByRole("checkbox", { name: "Bath" }).click();
  await getButton(page, "Save").click();

  await expect(getButton(page, /^Biscuit Clarke .* · Bath/)).toBeVisible();
  await expect(getButton(page, "Sync: Synced")).toBeVisible();
});

test("a registered email is reported beside its field", async ({ page, owner }) => {
  await page.goto("/app/sign-up");
  await getField(page, "Your name").fill("Maya Ortiz");
  await getField(page, "Email").fill(owner.email);
  await getField(page, "Password").fill(PASSWORD);

  await getButton(page, "Create account").click();

  await expect(page.getByRole("alert")).toHaveText(/already an account/);
});

test("a wrong password shows an error", async ({ page, owner }) => {
  await page.goto("/app/");

  await submitSignIn(page, owner.email, "wrong password");

  await expect(getText(page, "That email and password don’t match.")).toBeVisible();
});

test("signing out returns to the sign-in screen", async ({ page, owner }) => {
  await openApp(page, owner);
  await openTab(page, "Settings");

  await getButton(page, "Sign out").click();
  await getButton(page.getByRole("dialog"), "Sign out").click();

  await expect(getButton(page, "Sign in")).toBeVisible();
});
