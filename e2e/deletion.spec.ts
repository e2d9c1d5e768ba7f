import { getButton, getText, goOffline, goOnline, openApp, selectMenuAction } from "./support/app";
import { expect, test } from "./support/fixtures";
import { PHOTO, uploadMedia } from "./support/media";

const pollClient = (owner, id) => expect.poll(() => owner.sendRequest("GET", `/clients/${id}`));

test("an offline deletion asks again after a colleague adds an animal", async ({ page, owner }) => {
  const client = await owner.createClient();
  await openApp(page, owner, `/clients/${client.id}`);
  await goOffline(page);
  await selectMenuAction(page, "Delete client");
  await getButton(page, "Delete").click();
  await owner.createAnimal({ clientId: client.id });

  await goOnline(page);
  await getButton(page, "Review").click();

  await expect(getText(page, "Not deleted: client · Hannah Clarke")).toBeVisible();
  await getButton(page, "Delete anyway").click();
  await getButton(page, "Yes, delete").click();
  await pollClient(owner, client.id).toMatchObject({ deletedAt: expect.any(String) });
});

test("Restore names the booking whose time has been taken", async ({ page, owner }) => {
  const { clientId } = await owner.createAppointment();
  await owner.sendRequest("DELETE", `/clients/${clientId}`);
  await owner.createAppointment();
  await openApp(page, owner, "/settings/recently-deleted");

  await getButton(page, "Restore Hannah Clarke").click();

  await expect(getText(page, /couldn’t come back[^]*Biscuit’s appointment/)).toBeVisible();
});

test("merging a client keeps the chosen phone and moves their animal", async ({ page, owner }) => {
  const duplicate = await owner.createClient({ phone: "07700 900111" });
  const client = await owner.createClient({ phone: "07700 900222" });
  await owner.createAnimal({ clientId: duplicate.id });
  await openApp(page, owner, `/clients/${duplicate.id}`);
  await selectMenuAction(page, /^Merge into…/);
  await getButton(page, /Same name/).click();
  await page.getByRole("radio", { name: "07700 900111" }).click();

  await getButton(page, "Merge").click();

  await expect(getButton(page, "Biscuit Dog")).toBeVisible();
  await pollClient(owner, client.id).toMatchObject({ phone: "07700 900111" });
});

test("erasing a deleted client says what is kept, then blanks them", async ({ page, owner }) => {
  const client = await owner.createClient();
  await owner.sendRequest("DELETE", `/clients/${client.id}`);
  await openApp(page, owner, "/settings/recently-deleted");

  await getButton(page, "Erase permanently: Hannah Clarke").click();
  await expect(getText(page, /^Kept: their animals’ history/)).toBeVisible();
  await getButton(page, "Erase").click();

  await expect(getText(page, "Nothing deleted")).toBeVisible();
  await pollClient(owner, client.id).toMatchObject({ lastName: "", phone: null });
});

test("a deleted animal's file has no Delete action", async ({ page, owner }) => {
  const animal = await owner.createAnimal();
  const media = await uploadMedia(owner, PHOTO, { animalId: animal.id });
  await owner.sendRequest("DELETE", `/clients/${animal.clientId}`);

  await openApp(page, owner, `/media/${media.id}`);

  await expect(getButton(page, "Share")).toBeVisible();
  await expect(getButton(page, "Delete")).toBeHidden();
});
