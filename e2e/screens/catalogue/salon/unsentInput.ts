import { getButton, getField, openTab } from "../../../support/app";
import type { Scene } from "../../scene";
import { waitForStableDocument } from "../../SceneLoader";

const typeClient = (page) => getField(page, "First name").fill("Noor");

async function saveClient(page) {
  await typeClient(page);
  await getButton(page, "Save").click();
}

async function saveRejectedClient(page) {
  await page.route("/clients", (route) =>
    route.fulfill({ status: 403, json: { code: "permission_denied", message: "" } }),
  );
  await saveClient(page);
}

async function openSettingsWithUnsentClient(page) {
  await saveClient(page);
  await getButton(page, "Back").click();
  await openTab(page, "Settings");
}

async function reloadWithDraft(page) {
  await typeClient(page);
  await waitForStableDocument(page);
  await page.reload();
}

async function saveVaccination(page) {
  for (const name of ["Add vaccination or treatment", "Rabies"])
    await getButton(page, name).click();
  await page.getByRole("radio", { name: "1 year" }).click();
  await getButton(page, "Save").click();
}

export const unsentInputScenes: Scene[] = [
  { name: "sync", path: "/", buttons: ["Sync: Synced"] },
  { name: "sync-offline", path: "/", isOffline: true, buttons: ["Sync: Offline"] },
  { name: "discard-changes", path: "/clients/new", interact: typeClient, buttons: ["Close"] },
  {
    name: "draft-restored",
    path: "/clients/new",
    interact: reloadWithDraft,
    expectedText: "We kept what you were typing.",
  },
  {
    name: "health-unsent",
    path: "/animals/{animalId}/health",
    isOffline: true,
    interact: saveVaccination,
    expectedText: "Rabies saved",
  },
  {
    name: "sync-waiting",
    path: "/clients/new",
    isOffline: true,
    interact: saveClient,
    buttons: ["Back", "Sync: 1 waiting"],
  },
  {
    name: "sign-out-unsent",
    path: "/clients/new",
    isOffline: true,
    interact: openSettingsWithUnsentClient,
    buttons: ["Sign out"],
    expectedText: "Sign out?",
  },
  {
    name: "sync-rejected",
    path: "/clients/new",
    interact: saveRejectedClient,
    buttons: ["Go back", "Sync: Needs attention"],
  },
  {
    name: "sync-discard",
    path: "/clients/new",
    interact: saveRejectedClient,
    buttons: ["Go back", "Sync: Needs attention", "Discard"],
  },
];
