import { readFile } from "node:fs/promises";

import { getButton, getText, openApp } from "./support/app";
import { downloadFile } from "./support/boarding";
import { expect, test } from "./support/fixtures";
import { chooseFiles } from "./support/media";

const SAMPLE_DIRECTORY = "server/tests/imports/samples";

const chooseFile = (page, file) => chooseFiles(getButton(page, "Choose a file"), file);

async function finishImport(page) {
  await getButton(page, "Continue").click();
  await getButton(page, "Import").click();
  await expect(getText(page, "You’ve moved in")).toBeVisible();
}

test("imported clients appear in the client list", async ({ page, owner }) => {
  await openApp(page, owner, "/settings/import");
  await chooseFile(page, `${SAMPLE_DIRECTORY}/excel-italian.csv`);
  await finishImport(page);

  await getButton(page, "See your clients").click();

  await expect(page.getByRole("button", { name: /Zoë Brändli.*Fufù/ })).toBeVisible();
});

test("the selected date order is applied", async ({ page, owner }) => {
  await openApp(page, owner, "/settings/import");
  await chooseFile(page, `${SAMPLE_DIRECTORY}/ambiguous.csv`);
  await getButton(page, "Continue").click();

  await page.getByRole("radio", { name: "Month first" }).click();
  await finishImport(page);

  const animals = await owner.listRecords("/animals");
  expect(animals.map(({ birthDate }) => birthDate)).toEqual(["2021-03-04", "2020-11-02"]);
});

test("an unrecognised column can be mapped", async ({ page, owner }) => {
  const buffer = Buffer.from("Klant,Phone\nAna Rossi,07700900456\n");
  await openApp(page, owner, "/settings/import");
  await chooseFile(page, { name: "klanten.csv", mimeType: "text/csv", buffer });

  await page.getByRole("button", { name: /^Klant/ }).click();
  await page.getByRole("radio", { name: "Full name" }).click();
  await finishImport(page);

  expect(await owner.listRecords("/clients")).toMatchObject([{ lastName: "Rossi" }]);
});

test("a repeated import creates no records", async ({ page, owner }) => {
  await openApp(page, owner, "/settings/import");
  await chooseFile(page, `${SAMPLE_DIRECTORY}/clean.csv`);
  await finishImport(page);
  await page.reload();

  await chooseFile(page, `${SAMPLE_DIRECTORY}/clean.csv`);
  await getButton(page, "Continue").click();

  await expect(getText(page, "Nothing new to import")).toBeVisible();
});

test("the owner downloads the full export as a ZIP file", async ({ page, owner }) => {
  await owner.createAppointment();
  await openApp(page, owner, "/settings/export");

  const download = await downloadFile(page, "Download everything");

  expect(download.suggestedFilename()).toMatch(/Suds & Snips export\.zip$/);
  expect(await readFile(await download.path(), "latin1")).toContain("Records.xlsx");
});
