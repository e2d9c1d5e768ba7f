import { readFile } from "node:fs/promises";

import { getButton, getText, openApp } from "./support/app";
import { downloadFile } from "./support/boarding";
import { expect, test } from "./support/fixtures";
import { chooseFiles } from "./support/media";

const SAMPLE_DIRECTORY = "server/tests/data_transfer/imports/samples";
const CASE_DIRECTORY = "server/tests/data_transfer/imports/cases";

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
  const buffer = Buffer.from("Asiakas,Phone\nAna Rossi,07700900456\n");
  await openApp(page, owner, "/settings/import");
  await chooseFile(page, { name: "asiakkaat.csv", mimeType: "text/csv", buffer });

  await page.getByRole("button", { name: /^Asiakas/ }).click();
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

test("the chosen spelling is imported", async ({ page, owner }) => {
  await openApp(page, owner, "/settings/import");
  await chooseFile(page, `${CASE_DIRECTORY}/14-czech-excel-csv.csv`);

  await page.getByRole("radio", { name: "Jiří Dvořák, Bobeš" }).click();
  await finishImport(page);

  const clients = await owner.listRecords("/clients");
  expect(clients.map(({ firstName }) => firstName).sort()).toEqual(["Anežka", "Jiří"]);
});

test("the review finds the last of many clients", async ({ page, owner }) => {
  const rows = Array.from({ length: 300 }, (_, index) => `Client ${index},Pet ${index}\n`);
  const buffer = Buffer.from(`Owner,Dog\n${rows.join("")}Zoë Brändli,Pippo`);
  await openApp(page, owner, "/settings/import");
  await chooseFile(page, { name: "clients.csv", mimeType: "text/csv", buffer });
  await getButton(page, "Continue").click();

  await page.getByRole("searchbox").fill("pippo");

  await expect(getText(page, "Zoë Brändli")).toBeVisible();
});

test("a double tap on Import reports what was added", async ({ page, owner }) => {
  await openApp(page, owner, "/settings/import");
  await chooseFile(page, `${SAMPLE_DIRECTORY}/clean.csv`);
  await getButton(page, "Continue").click();

  await getButton(page, "Import").evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await expect(getText(page, "Added 3 clients and 4 animals.")).toBeVisible();
});

test("a later undo keeps and names a client who is in use", async ({ page, owner }) => {
  await openApp(page, owner, "/settings/import");
  await chooseFile(page, `${SAMPLE_DIRECTORY}/clean.csv`);
  await finishImport(page);
  const client = (await owner.listRecords("/clients")).find(({ lastName }) => lastName === "Reid");
  await owner.createAnimal({ clientId: client.id });
  await page.reload();

  await getButton(page, "Undo import of clean.csv").click();
  await getButton(page, "Remove them").click();

  await expect(getText(page, "Removed 2 clients and 4 animals.")).toBeVisible();
  await expect(getText(page, "Owen Reid")).toBeVisible();
  expect(await owner.listRecords("/clients")).toMatchObject([{ id: client.id }]);
});

test("Recently deleted finds one client of an undone import of 1,000", async ({ page, owner }) => {
  const rows = Array.from({ length: 1000 }, (_, index) => `Ann Lee${index},Rex${index},dog`);
  const buffer = Buffer.from(["Client,Pet,Species", ...rows].join("\n"));
  const response = await owner.request.post("/imports", {
    headers: owner.headers,
    multipart: { file: { name: "clients.csv", mimeType: "text/csv", buffer } },
  });
  await owner.sendRequest("POST", `/imports/${(await response.json()).importId}/undo`);
  await openApp(page, owner, "/settings/recently-deleted");

  await page.getByRole("searchbox").fill("rex437");

  await expect(getText(page, "Ann Lee437")).toBeVisible();
});

test("a Wi-Fi login page is not saved as the export", async ({ page, owner }) => {
  await openApp(page, owner, "/settings/export");
  await page.route("**/export*", (route) =>
    route.fulfill({ contentType: "text/html", body: "<h1>Log in</h1>" }),
  );

  await getButton(page, "Download everything").click();

  await expect(page.getByRole("dialog")).toContainText("reach the server");
});

test("the owner downloads the full export as a ZIP file", async ({ page, owner }) => {
  await owner.createAppointment();
  await openApp(page, owner, "/settings/export");

  const download = await downloadFile(page, "Download everything");

  expect(download.suggestedFilename()).toMatch(/Suds & Snips export\.zip$/);
  expect(await readFile(await download.path(), "latin1")).toContain("Records.xlsx");
});
