import { readFile } from "node:fs/promises";

import { addDays } from "@faunaday/shared/time/time";

import { getToday } from "./support/api";
import {
  getButton,
  getField,
  getText,
  goOffline,
  goOnline,
  openApp,
  restartOffline,
} from "./support/app";
import { downloadFile } from "./support/boarding";
import { expect, test } from "./support/fixtures";

test.use({ businessTypes: ["breeder"] });

function createOwnAnimal(owner, name, fields = {}) {
  return owner.sendRequest("POST", "/animals", { name, species: "dog", sex: "f", ...fields });
}

async function createLitter(owner, youngNames) {
  const { id: damId } = await createOwnAnimal(owner, "Willow");
  const litter = await owner.sendRequest("POST", "/litters", {
    damId,
    bornOn: addDays(getToday(), -10),
  });
  for (const name of youngNames) await createOwnAnimal(owner, name, { damId, litterId: litter.id });
  return litter;
}

async function createVisitAndHandOver(owner) {
  const animal = await createOwnAnimal(owner, "Clove");
  const visitor = await owner.createClient({ firstName: "Daniel", phone: "07700 900518" });
  await owner.createAppointment({ animalId: animal.id, clientId: visitor.id });
  const buyer = await owner.createClient();
  await owner.sendRequest("PATCH", `/animals/${animal.id}`, {
    clientId: buyer.id,
    handedOverOn: getToday(),
  });
  return { animal, visitor };
}

async function chooseDam(page, childName, damName) {
  await getButton(page, `Add the dam of ${childName}`).click();
  await page.getByRole("dialog").getByRole("button", { name: damName }).click();
  await expect(page.getByRole("dialog")).toBeHidden();
}

test("a mating with an external sire shows on Home with its due date", async ({ page, owner }) => {
  await createOwnAnimal(owner, "Willow");
  await openApp(page, owner);

  await getButton(page, /^Add litter/).click();
  await getButton(page, "Dam: Choose").click();
  await getButton(page, /^Willow/).click();
  await getButton(page, "Sire: Choose").click();
  await page.getByRole("searchbox").fill("Jasper");
  await getButton(page, /^Add “Jasper”/).click();
  await getButton(page, "Add and choose").click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await getField(page, "Mated").fill(addDays(getToday(), -20));
  await getButton(page, "Save").click();
  await getButton(page, "Back").click();

  await expect(getButton(page, /Willow × Jasper Due in 43 days/)).toBeVisible();
});

test("young that are added and weighed offline sync to a second device's growth chart", async ({
  page,
  secondPage,
  owner,
}) => {
  const litter = await createLitter(owner, []);
  await openApp(secondPage, owner, `/litters/${litter.id}`);
  await openApp(page, owner, `/litters/${litter.id}`);
  await goOffline(page);

  await getButton(page, "Add puppies").click();
  await getButton(page, "Add another").click();
  await getField(page, "Birth weight (g)").nth(0).fill("265");
  await getField(page, "Birth weight (g)").nth(1).fill("240");
  await getButton(page, "Save 2 puppies").click();
  await getButton(page, "Weigh the litter").click();
  await getField(page, "Puppy 1, weight in grams").fill("540");
  await getField(page, "Puppy 2, weight in grams").fill("495");
  await getButton(page, "Save").click();
  await expect(getText(page, "2 weights saved")).toBeVisible();
  await goOnline(page);

  await expect(
    secondPage.getByRole("img", {
      name: "Puppy 1: from 265 g to 540 g. Puppy 2: from 240 g to 495 g.",
    }),
  ).toBeVisible();
});

test("a newborn that is lighter on the day of its birth keeps both weights and is flagged", async ({
  page,
  owner,
}) => {
  const { id: damId } = await createOwnAnimal(owner, "Willow");
  const litter = await owner.sendRequest("POST", "/litters", { damId });
  await openApp(page, owner, `/litters/${litter.id}`);
  for (const grams of ["410", "390"]) {
    await getButton(page, "Puppy born now").click();
    await getField(page, "Birth weight (g)").fill(grams);
    await page.getByRole("radio", { name: "Female" }).click();
    await getButton(page, "Save").click();
  }

  await getButton(page, "Weigh the litter").click();
  await getField(page, "Red, weight in grams").fill("372");
  await page.keyboard.press("Enter");
  await expect(getField(page, "Blue, weight in grams")).toBeFocused();
  await getButton(page, "Save").click();

  await expect(getText(page, "Red has lost 38 g since birth")).toBeVisible();
  await owner.pollRecords("/weight-entries").toHaveLength(3);
});

test("a draft of unsaved young persists across a restart", async ({ page, owner }) => {
  const litter = await createLitter(owner, []);
  await openApp(page, owner, `/litters/${litter.id}/young`);
  await getButton(page, "Add another").click();
  await getField(page, "Name").nth(1).fill("Green");
  await goOffline(page);

  await restartOffline(page);

  await expect(getField(page, "Name").nth(1)).toHaveValue("Green");
});

test("a worming is recorded for the whole litter", async ({ page, owner }) => {
  const litter = await createLitter(owner, ["Clove", "Sumac"]);
  await openApp(page, owner, `/litters/${litter.id}`);

  await getButton(page, "Worming").click();
  await getField(page, "Vaccine or product").fill("Fenbendazole");
  await getButton(page, "Save for 2 animals").click();

  const expectedRecord = { kind: "parasite_treatment", name: "Fenbendazole" };
  await owner.pollRecords("/health-records").toMatchObject([expectedRecord, expectedRecord]);
});

test("a new buyer becomes the animal's client", async ({ page, owner }) => {
  const litter = await createLitter(owner, ["Clove"]);
  await openApp(page, owner, `/litters/${litter.id}`);

  await getButton(page, "Hand over").click();
  await page.getByRole("dialog").getByRole("button", { name: "Clove" }).click();
  await getField(page, "Buyer’s name").fill("Imogen Hart");
  await getButton(page, "Hand over").click();
  await getButton(page, "Hand over anyway").click();

  await owner.pollRecords("/clients").toHaveLength(1);
  const [buyer] = await owner.listRecords("/clients");
  await owner
    .pollRecords("/animals")
    .toContainEqual(
      expect.objectContaining({ name: "Clove", clientId: buyer.id, handedOverOn: getToday() }),
    );
});

test("a visit stays on its visitor's record after a hand-over to another buyer", async ({
  page,
  owner,
}) => {
  const { visitor } = await createVisitAndHandOver(owner);
  await openApp(page, owner, `/clients/${visitor.id}`);

  await getButton(page, /Clove.*Buyer visit/).click();

  await expect(page).toHaveURL(/appointments/);
  await expect(getButton(page, /^Call Daniel/)).toBeVisible();
});

test("a hand-over offers to cancel another buyer's visit", async ({ page, owner }) => {
  const { animal } = await createVisitAndHandOver(owner);
  await openApp(page, owner, `/animals/${animal.id}/buyer`);

  await getButton(page, "Cancel booking").click();
  await getButton(page.getByRole("dialog"), "Cancel booking").click();

  await owner.pollRecords("/appointments").toMatchObject([{ status: "cancelled" }]);
});

test("a new buyer's visit shows on Home with their name", async ({ page, owner }) => {
  await createLitter(owner, ["Clove"]);
  await openApp(page, owner);

  await getButton(page, "Book a visit").click();
  await getField(page, "Buyer’s name").fill("Daniel Osei");
  await page.getByRole("radio", { name: "Clove" }).click();
  await getButton(page, "Choose a time").click();
  await page.getByRole("checkbox", { name: "Buyer visit" }).click();
  await getButton(page, /^Save/).click();

  await expect(getButton(page, /^Clove Osei .* Buyer visit/)).toBeVisible();
});

test("the buyer's record downloads as a PDF", async ({ page, owner }) => {
  const animal = await owner.createAnimal({ handedOverOn: getToday() });
  await openApp(page, owner, `/animals/${animal.id}/buyer`);

  await getButton(page, "Send the pack").click();
  const download = await downloadFile(page, /^Share PDF/);

  expect(await readFile(await download.path(), "latin1")).toMatch(/^%PDF/);
});

test("when two devices each add half of a cycle, the second to sync is rejected", async ({
  page,
  secondPage,
  owner,
}) => {
  const willow = await createOwnAnimal(owner, "Willow");
  const fern = await createOwnAnimal(owner, "Fern");
  await openApp(page, owner, `/animals/${willow.id}/pedigree`);
  await openApp(secondPage, owner, `/animals/${fern.id}/pedigree`);
  await goOffline(secondPage);
  await chooseDam(secondPage, "Fern", "Willow");
  await chooseDam(page, "Willow", "Fern");
  await expect
    .poll(() => owner.sendRequest("GET", `/animals/${willow.id}`))
    .toMatchObject({ damId: fern.id });

  await goOnline(secondPage);

  await expect(getButton(secondPage, "Add the dam of Fern")).toBeVisible();
  await getButton(secondPage, "Review").click();
  await expect(secondPage.getByText("An animal can’t be its own ancestor.")).toBeVisible();
});
