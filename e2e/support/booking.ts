import type { Page } from "@playwright/test";

import { WORKDAY } from "./api";
import { getButton, getField } from "./app";

export async function selectAnimal(page: Page, animalName) {
  await page.getByRole("searchbox").fill(animalName);
  await getButton(page, new RegExp(`^${animalName}`)).click();
}

/** Fills the open appointment editor. */
export async function fillBooking(
  page: Page,
  { animalName = "Biscuit", treatments = ["Bath"], date = WORKDAY, clockTime = "10:00" } = {},
) {
  await selectAnimal(page, animalName);
  for (const name of treatments) await page.getByRole("checkbox", { name }).click();
  await getField(page, "Date").fill(date);
  await getField(page, "Start time").fill(clockTime);
}
