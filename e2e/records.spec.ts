import { buildInstant } from "./support/api";
import { getButton, getField, getText, goOffline, openApp, selectMenuAction } from "./support/app";
import { expect, test } from "./support/fixtures";

const pollAnimal = (owner, { id }) => expect.poll(() => owner.sendRequest("GET", `/animals/${id}`));

test("search from Home finds an animal by microchip while offline", async ({ page, owner }) => {
  await owner.createAnimal({ microchip: "999000012345678" });
  await owner.createAnimal({ name: "Miso" });
  await openApp(page, owner);
  await goOffline(page);

  await getButton(page, "Search").click();
  await page.getByRole("searchbox").fill("012 345 678");

  await expect(getButton(page, /^Biscuit/)).toBeVisible();
  await expect(getButton(page, /^Miso/)).toBeHidden();
});

test("a new client with a known phone warns, and can still be saved", async ({ page, owner }) => {
  await owner.createClient({ phone: "07700 900142" });
  await openApp(page, owner, "/clients/new");

  await getField(page, "First name").fill("Owen");
  await getField(page, "Phone").fill("+44 7700 900142");
  await expect(getButton(page, /^Hannah Clarke Same phone/)).toBeVisible();
  await getButton(page, "Save anyway").click();

  await owner.pollRecords("/clients").toHaveLength(2);
});

test("an animal and its new client are added from the Animals list", async ({ page, owner }) => {
  await openApp(page, owner, "/clients");
  await page.getByRole("radio", { name: "Animals" }).click();

  await getButton(page, "Add animal").click();
  await getButton(page, "New client").click();
  await getField(page, "First name").fill("Kenji");
  await getButton(page, "Save").click();
  await getField(page, "Name").fill("Miso");
  await getButton(page, "Save").click();

  await expect(getButton(page, "Miso Kenji · Dog")).toBeVisible();
});

test("a birth date saved twice in America/Los_Angeles is unchanged", async ({ page, owner }) => {
  const animal = await owner.createAnimal();
  await openApp(page, owner, `/animals/${animal.id}`);
  await getButton(page, "Edit animal").click();
  await getField(page, "Birth date").fill("2021-03-01");
  await getButton(page, "Save").click();

  await getButton(page, "Edit animal").click();
  await getField(page, "Breed").fill("Cockapoo");
  await getButton(page, "Save").click();

  await pollAnimal(owner, animal).toMatchObject({ breed: "Cockapoo", birthDate: "2021-03-01" });
  await getButton(page, "More details").click();
  await expect(getText(page, "1 Mar 2021")).toBeVisible();
});

test("a weight typed with a decimal comma becomes the animal's weight", async ({ page, owner }) => {
  const animal = await owner.createAnimal();
  await openApp(page, owner, `/animals/${animal.id}`);

  await getButton(page, "Add weight").click();
  await getField(page, "Weight (kg)").fill("4,5");
  await getButton(page, "Save").click();

  await pollAnimal(owner, animal).toMatchObject({ weightKg: 4.5 });
});

test("a weight is deleted from its editor, even with unsaved input", async ({ page, owner }) => {
  const animal = await owner.createAnimal();
  await owner.sendRequest("POST", "/weight-entries", {
    animalId: animal.id,
    measuredOn: "2020-03-01",
    weightKg: 94,
  });
  await openApp(page, owner, `/animals/${animal.id}`);
  await getButton(page, /^94 kg/).click();
  await getField(page, "Weight (kg)").fill("9");

  await getButton(page, "Delete").click();
  await getButton(page.getByRole("dialog"), "Delete").click();

  await expect(getButton(page, "Edit animal")).toBeVisible();
  await pollAnimal(owner, animal).toMatchObject({ weightKg: null });
});

test("an animal moves to another client", async ({ page, owner }) => {
  const animal = await owner.createAnimal();
  const client = await owner.createClient({ firstName: "Kenji", lastName: "Mori" });
  await openApp(page, owner, `/animals/${animal.id}`);

  await selectMenuAction(page, "Move to another client");
  await getButton(page, /^Kenji Mori/).click();
  await getButton(page, "Move").click();

  await pollAnimal(owner, animal).toMatchObject({ clientId: client.id });
});

test("deleting an animal counts its future appointments and keeps its past ones", async ({
  page,
  owner,
}) => {
  const animal = await owner.createAnimal();
  await owner.createAppointment({ animalId: animal.id });
  await owner.createAppointment({
    animalId: animal.id,
    start: buildInstant("2020-05-05", "10:00"),
  });
  await openApp(page, owner, `/clients/${animal.clientId}`);
  await getButton(page, "Biscuit Dog").click();

  await selectMenuAction(page, "Delete animal");
  await expect(getText(page, /^1 future appointment will be removed/)).toBeVisible();
  await getButton(page, "Delete").click();

  await expect(getButton(page, /Biscuit/)).toHaveText([/2020/]);
});

test("restoring a client from Recently deleted restores their animal", async ({ page, owner }) => {
  const animal = await owner.createAnimal();
  await owner.sendRequest("DELETE", `/clients/${animal.clientId}`);
  await openApp(page, owner, "/settings/recently-deleted");

  await getButton(page, "Restore Hannah Clarke").click();

  await expect(getText(page, "Nothing deleted")).toBeVisible();
  await pollAnimal(owner, animal).toMatchObject({ deletedAt: null });
});

test("the record downloads as a PDF", async ({ page, owner }) => {
  const animal = await owner.createAnimal();
  await openApp(page, owner, `/animals/${animal.id}`);
  const download = page.waitForEvent("download");

  await selectMenuAction(page, "Send a document");
  await getButton(page, /^Share PDF/).click();

  expect((await download).suggestedFilename()).toMatch(/^Biscuit.+\.pdf$/);
});

test("a wide viewport opens a client, then their animal, beside the list", async ({
  page,
  owner,
}) => {
  await owner.createAnimal();
  await openApp(page, owner, "/clients");
  await page.setViewportSize({ width: 1200, height: 800 });

  await getButton(page, /^Hannah Clarke/).click();
  await getButton(page, "Biscuit Dog").click();

  await expect(getButton(page, "Edit animal")).toBeVisible();
  await expect(page.getByRole("searchbox")).toBeVisible();
});

test.describe("at a clinic", () => {
  test.use({ businessTypes: ["clinic"] });

  test("an overdue vaccination stays on Home until it is renewed", async ({ page, owner }) => {
    await owner.sendRequest("POST", "/health-records", {
      animalId: (await owner.createAnimal()).id,
      name: "Rabies",
      givenOn: "2020-03-01",
      nextDueOn: "2021-03-01",
    });
    await openApp(page, owner);

    await getButton(page, /^Biscuit · Rabies/).click();
    await getButton(page, "Renew Rabies").click();
    await getButton(page, "Save").click();
    await getButton(page, "Back").click();

    await expect(getButton(page, "Sync: Synced")).toBeVisible();
    await expect(getText(page, "Health due")).toBeHidden();
  });
});
