import { createEmail, waitForMail } from "./support/api";
import {
  getButton,
  getField,
  getText,
  goOffline,
  goOnline,
  openApp,
  selectMenuAction,
} from "./support/app";
import { expect, test } from "./support/fixtures";
import { chooseFiles, PHOTO } from "./support/media";

test.use({ businessTypes: ["freelance_vet"] });

test("a certificate queued offline is emailed on reconnection", async ({
  page,
  owner,
  request,
}) => {
  await owner.confirmEmail();
  const client = await owner.createClient({ email: createEmail() });
  const animal = await owner.createAnimal({ clientId: client.id });
  await openApp(page, owner, `/animals/${animal.id}`);
  await goOffline(page);

  await selectMenuAction(page, "Send a document");
  await page.getByRole("radio", { name: /^Vaccination/ }).click();
  await getButton(page, /^Email to owner/).click();
  await expect(getText(page, "It will be emailed once you’re back online")).toBeVisible();
  await goOnline(page);

  const mail = await waitForMail(request, client.email);
  expect(mail.subject).toContain("Biscuit’s vaccination certificate");
});

test("a chosen logo is uploaded and shown", async ({ page, owner }) => {
  await openApp(page, owner, "/settings/letterhead");

  await chooseFiles(getButton(page, "Add logo"), PHOTO);

  await expect(page.getByRole("img", { name: "Logo" })).toHaveJSProperty("naturalWidth", 300);
});

test("a business in the United States enters a weight in pounds", async ({ page, owner }) => {
  await owner.sendRequest("PATCH", `/organisations/${owner.orgId}`, { countryCode: "US" });
  const animal = await owner.createAnimal({ species: "horse" });
  await openApp(page, owner, `/animals/${animal.id}/edit`);

  await getField(page, "Weight, pounds").fill("1100");
  await getButton(page, "Save").click();

  await expect
    .poll(async () => (await owner.sendRequest("GET", `/animals/${animal.id}`)).weightKg)
    .toBe(498.951607);
});
