import { execFileSync } from "node:child_process";

import { addDays } from "@faunaday/shared/time/time";

import { buildInstant, getToday, type ApiUser } from "./api";
import { getButton, getField } from "./app";

const PRINT_ROWS_SCRIPT = `
import json, sys, openpyxl
with open(sys.argv[1], "rb") as file:
    print(json.dumps(list(openpyxl.load_workbook(file).active.values), default=str))
`;

export const buildRelativeInstant = (dayOffset, clockTime) =>
  buildInstant(addDays(getToday(), dayOffset), clockTime);

export function createBox(user: ApiUser, fields = {}) {
  return user.sendRequest("POST", "/boxes", {
    locationId: user.locationId,
    name: "Box 1",
    ...fields,
  });
}

/** Defaults to a new animal, from today at 09:00 for three nights. */
export async function createStay(user: ApiUser, box, { name = "Biscuit", ...fields } = {}) {
  return user.sendRequest("POST", "/stays", {
    animalId: (await user.createAnimal({ name })).id,
    boxId: box.id,
    plannedIn: buildRelativeInstant(0, "09:00"),
    plannedOut: buildRelativeInstant(3, "10:00"),
    ...fields,
  });
}

export function checkInAsPlanned(user: ApiUser, stay) {
  return user.sendRequest("POST", `/stays/${stay.id}/check-in`, { occurredAt: stay.plannedIn });
}

export async function createStayInOverdueBox(user: ApiUser, boxFields = {}) {
  const box = await createBox(user, boxFields);
  const overdueStay = await createStay(user, box, {
    name: "Bruno",
    plannedIn: buildRelativeInstant(-4, "09:00"),
    plannedOut: buildRelativeInstant(-1, "17:00"),
  });
  const stay = await createStay(user, box);
  await checkInAsPlanned(user, overdueStay);
  return stay;
}

export async function downloadFile(page, buttonName) {
  const download = page.waitForEvent("download");
  await getButton(page, buttonName).click();
  return download;
}

/** Exports a spreadsheet from the open Register screen, and reads it with the server's openpyxl. */
export async function exportRegisterRows(page, firstDate, lastDate) {
  await getField(page, "From").fill(firstDate);
  await getField(page, "To").fill(lastDate);
  await page.getByRole("radio", { name: "Spreadsheet" }).click();
  const filePath = await (await downloadFile(page, "Download and share")).path();
  return JSON.parse(
    execFileSync("server/.venv/bin/python", ["-c", PRINT_ROWS_SCRIPT, filePath], {
      encoding: "utf8",
    }),
  );
}
