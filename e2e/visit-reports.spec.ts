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
import { fillBooking, selectAnimal } from "./support/booking";
import { expect, test } from "./support/fixtures";
import { chooseFiles, PHOTO } from "./support/media";
import { addClientWithAnimal } from "./support/newClient";

test.use({ businessTypes: ["freelance_vet"] });

async function createDraft(owner) {
  const animal = await owner.createAnimal();
  return owner.sendRequest("POST", "/visit-reports", { animalId: animal.id, reason: "Coughing" });
}

async function attachPhoto(page) {
  await getButton(page, "Add photo or file").click();
  await chooseFiles(getButton(page, "Choose from library"), PHOTO);
  await expect(getButton(page, /^Delete /)).toBeVisible();
}

/** Keeps a transaction open until the page unloads, so that later ones cannot start. */
function blockDraftWrites(page) {
  return page.evaluate(async () => {
    const databases = await indexedDB.databases();
    const request = indexedDB.open(databases.find(({ name }) => name.endsWith(".drafts")).name);
    await new Promise((resolve) => (request.onsuccess = resolve));
    const table = request.result.transaction("entries", "readwrite").objectStore("entries");
    const repeatRead = () => (table.count().onsuccess = repeatRead);
    repeatRead();
  });
}

async function signReport(page) {
  await getButton(page, "Sign report").click();
  await getButton(page, "Sign").click();
  await expect(getText(page, "Signed by Maya Ortiz")).toBeVisible();
}

test("a signed report is read-only and offers a follow-up", async ({ page, owner }) => {
  const report = await createDraft(owner);
  await owner.sendRequest("POST", `/visit-reports/${report.id}/sign`, {});

  await openApp(page, owner, `/visit-reports/${report.id}/edit`);

  await expect(getButton(page, "Add follow-up")).toBeVisible();
  await expect(getText(page, "Coughing")).toBeVisible();
  await expect(page.getByRole("textbox")).toHaveCount(0);
});

test("a follow-up and its report link to each other", async ({ page, owner }) => {
  const report = await createDraft(owner);
  await owner.sendRequest("POST", `/visit-reports/${report.id}/sign`, {});
  await openApp(page, owner, `/visit-reports/${report.id}`);

  await getButton(page, "Add follow-up").click();
  await getField(page, "Diagnosis").fill("Kennel cough");
  await signReport(page);
  await getButton(page, /^Coughing/).click();

  await expect(getButton(page, /^Kennel cough.*Signed Follow-up/)).toBeVisible();
});

test("a home visit made offline syncs to a second device signed, with its photo", async ({
  page,
  secondPage,
  owner,
}) => {
  await openApp(secondPage, owner);
  await openApp(page, owner);
  await goOffline(page);

  await addClientWithAnimal(page);
  await getButton(page, "Back").click();
  await getButton(page, "Book").click();
  await fillBooking(page, { treatments: ["Consultation"], date: getToday() });
  await getField(page, "Address").fill("Oak Farm");
  await getButton(page, /^Save/).click();
  await getButton(page, "Write report for Biscuit").click();
  await getField(page, "Findings").fill("Cut on the left paw");
  await attachPhoto(page);
  await signReport(page);
  await goOnline(page);

  await expect(getButton(secondPage, /Biscuit Hannah Consultation.* Done/)).toBeVisible();
  await getButton(secondPage, "Open report for Biscuit").click();
  await expect(getText(secondPage, "Cut on the left paw")).toBeVisible();
  await expect(getButton(secondPage, /walk\.jpg/).locator("img")).toHaveAttribute("src", /^blob:/);
});

test("a draft started from Home persists across an offline restart", async ({ page, owner }) => {
  await owner.createAnimal();
  await openApp(page, owner);
  await goOffline(page);
  await getButton(page, "New report").click();
  await selectAnimal(page, "Biscuit");
  await getField(page, "Findings").fill("Warm hoof");
  await expect(getText(page, "Saved")).toBeVisible();

  await restartOffline(page);

  await expect(getField(page, "Findings")).toHaveValue("Warm hoof");
});

test("text whose write is pending persists across a reload", async ({ page, owner }) => {
  const report = await createDraft(owner);
  await openApp(page, owner, `/visit-reports/${report.id}/edit`);
  await getField(page, "Findings").click();
  await blockDraftWrites(page);
  await page.keyboard.type("Warm hoof");

  await page.reload();

  await expect(getField(page, "Findings")).toHaveValue("Warm hoof");
});

test("a new report that is emptied again leaves no draft", async ({ page, owner }) => {
  const animal = await owner.createAnimal();
  await openApp(page, owner, `/visit-reports/new?animalId=${animal.id}`);
  await getField(page, "Reason").fill("Wrong animal");
  await expect.poll(() => owner.listRecords("/visit-reports")).toHaveLength(1);

  await getField(page, "Reason").clear();
  await getButton(page, "Back").click();

  await expect.poll(() => owner.listRecords("/visit-reports")).toEqual([]);
});

test("text and a photo rejected because a colleague signed first become a follow-up", async ({
  page,
  owner,
}) => {
  const report = await createDraft(owner);
  const colleague = await owner.addMember({ role: "manager" });
  await openApp(page, owner, `/visit-reports/${report.id}/edit`);
  await goOffline(page);
  await getField(page, "Therapy").fill("Insulin at 18:00");
  await attachPhoto(page);
  await signReport(page);
  await getButton(page, "Back").click();
  await colleague.sendRequest("POST", `/visit-reports/${report.id}/sign`, {});
  await goOnline(page);

  await getButton(page, "Sync: Needs attention").click();
  await getButton(page, "Edit").last().click();
  await expect(getText(page, "Tom Baker has already signed this report")).toBeVisible();
  await getButton(page, "Save as follow-up").click();
  await expect(getText(page, "Saved")).toBeVisible();
  await getButton(page, "Back").click();

  await expect(getButton(page, "Sync: Synced")).toBeVisible();
  const followUp = (await owner.listRecords("/visit-reports")).at(-1);
  expect(followUp).toMatchObject({ followUpOfId: report.id, therapy: "Insulin at 18:00" });
  await expect
    .poll(() => owner.listRecords("/media"))
    .toMatchObject([{ visitReportId: followUp.id, uploadState: "uploaded" }]);
});

test.describe("a draft that a colleague corrects", () => {
  let correctDose;

  test.beforeEach(async ({ page, owner }) => {
    const path = `/visit-reports/${(await createDraft(owner)).id}`;
    await owner.sendRequest("PATCH", path, { therapy: "Insulin 20 IU" });
    correctDose = () => owner.sendRequest("PATCH", path, { therapy: "Insulin 2 IU" });
    await openApp(page, owner, `${path}/edit`);
  });

  test("exchanges text with the server while it is open", async ({ page, owner }) => {
    await getField(page, "Findings").fill("Thin");
    await correctDose();

    await expect(getField(page, "Therapy")).toHaveValue("Insulin 2 IU");
    await expect(getText(page, "It said: Insulin 20 IU")).toBeVisible();
    await expect
      .poll(() => owner.listRecords("/visit-reports"))
      .toMatchObject([{ findings: "Thin", therapy: "Insulin 2 IU" }]);
  });

  test("asks again if the correction arrives during the confirmation", async ({ page }) => {
    await getButton(page, "Sign report").click();
    await correctDose();
    await expect(page.getByText("It said: Insulin 20 IU")).toBeAttached();

    await getButton(page, "Sign").click();

    await expect(getText(page, /Therapy: Insulin 2 IU/)).toBeVisible();
  });

  test("is signed with both people's text after a stale signature", async ({ page, owner }) => {
    await goOffline(page);
    await getField(page, "Findings").fill("Thin");
    await signReport(page);
    await correctDose();
    await goOnline(page);
    await expect(getText(page, "Not signed yet")).toBeVisible();
    await expect(getField(page, "Therapy")).toHaveValue("Insulin 2 IU");

    await signReport(page);

    await expect
      .poll(() => owner.listRecords("/visit-reports"))
      .toMatchObject([{ findings: "Thin", therapy: "Insulin 2 IU", signedById: owner.userId }]);
  });
});

test("a report can be shared as a PDF as soon as it is signed", async ({ page, owner }) => {
  await openApp(page, owner, `/visit-reports/${(await createDraft(owner)).id}`);
  await signReport(page);

  const download = page.waitForEvent("download");
  await getButton(page, "Send").click();
  await getButton(page, /^Share/).click();

  expect((await download).suggestedFilename()).toBe(`Biscuit visit report ${getToday()}.pdf`);
});

test("an offline signature is rejected if a colleague has added a medicine", async ({
  page,
  owner,
}) => {
  const { id: visitReportId, animalId } = await createDraft(owner);
  await openApp(page, owner, `/visit-reports/${visitReportId}/edit`);
  await goOffline(page);
  await signReport(page);
  await owner.sendRequest("POST", "/medicines", {
    animalId,
    visitReportId,
    name: "Meloxicam",
    startsOn: getToday(),
  });

  await goOnline(page);

  await expect(getText(page, "Not signed yet")).toBeVisible();
  await expect(getButton(page, /^Meloxicam/)).toBeVisible();
});

test("a recheck is saved without further input", async ({ page, owner }) => {
  const report = await createDraft(owner);
  await owner.sendRequest("PATCH", `/animals/${report.animalId}`, { keptAtAddress: "Oak Farm" });
  await owner.sendRequest("POST", `/visit-reports/${report.id}/sign`, {});
  await openApp(page, owner, `/visit-reports/${report.id}`);

  await getButton(page, "Book recheck").click();
  await getButton(page, /^In 7 days/).click();
  await getButton(page, /^Save/).click();

  await expect
    .poll(() => owner.listRecords("/appointments"))
    .toMatchObject([{ animalId: report.animalId, items: [{ minutes: 20 }] }]);
});
