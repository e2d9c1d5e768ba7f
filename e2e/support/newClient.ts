import type { Page } from "@playwright/test";

import { getButton, getField } from "./app";

/** Adds the client Hannah and her dog Biscuit from Home, and leaves her record open. */
export async function addClientWithAnimal(page: Page) {
  await getButton(page, "New client").click();
  await getField(page, "First name").fill("Hannah");
  await getButton(page, "Save").click();
  await getButton(page, "Add animal").click();
  await getField(page, "Name").fill("Biscuit");
  await getButton(page, "Save").click();
}
