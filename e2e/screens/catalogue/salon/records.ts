import { getField } from "../../../support/app";
import type { Scene } from "../../scene";

const CLIENT_PATH = "/clients/{clientId}";
const ANIMAL_PATH = "/animals/{animalId}";
const HEALTH_EDITOR_PATH = "/health-records/{healthRecordId}/edit";
const WEIGHT_EDITOR_PATH = "/weight-entries/{weightEntryId}/edit";

const createSearchScene = (name, path, query): Scene => ({
  name,
  path,
  interact: (page) => page.getByRole("searchbox").fill(query),
  keepsProfile: true,
});

export const recordScenes: Scene[] = [
  { name: "search", path: "/search" },
  { name: "clients", path: "/clients?clientId={clientId}" },
  { name: "client", path: CLIENT_PATH },
  { name: "client-menu", path: CLIENT_PATH, buttons: ["More actions"] },
  { name: "client-delete", path: CLIENT_PATH, buttons: ["More actions", "Delete client"] },
  { name: "client-book", path: CLIENT_PATH, buttons: ["Book appointment"] },
  { name: "client-appointments", path: `${CLIENT_PATH}/appointments` },
  { name: "client-edit", path: `${CLIENT_PATH}/edit` },
  { name: "client-new-duplicate", path: "/clients/new?query=Hannah%20Clarke" },
  { name: "animal", path: ANIMAL_PATH },
  { name: "animal-in-pane", path: "/clients?animalId={animalId}" },
  { name: "animal-menu", path: ANIMAL_PATH, buttons: ["More actions"] },
  { name: "animal-delete", path: ANIMAL_PATH, buttons: ["More actions", "Delete animal"] },
  { name: "animal-edit", path: `${ANIMAL_PATH}/edit` },
  { name: "animal-new", path: "/animals/new?clientId={clientId}" },
  { name: "animal-choose-client", path: "/animals/choose-client" },
  { name: "animal-move", path: `${ANIMAL_PATH}/move` },
  { name: "animal-move-confirm", path: `${ANIMAL_PATH}/move`, buttons: [/^Aisha Bello/] },
  { name: "animal-deceased", path: `${ANIMAL_PATH}/deceased` },
  { name: "animal-history", path: `${ANIMAL_PATH}/history` },
  { name: "animal-upcoming", path: `${ANIMAL_PATH}/upcoming` },
  { name: "health", path: `${ANIMAL_PATH}/health` },
  { name: "health-due", path: "/health-records/due" },
  { name: "health-new", path: "/health-records/new?animalId={animalId}" },
  { name: "health-edit", path: HEALTH_EDITOR_PATH },
  { name: "health-delete", path: HEALTH_EDITOR_PATH, buttons: ["Delete"] },
  { name: "weights", path: `${ANIMAL_PATH}/weights` },
  { name: "weight-new", path: "/weight-entries/new?animalId={animalId}" },
  { name: "weight-edit", path: WEIGHT_EDITOR_PATH },
  { name: "weight-delete", path: WEIGHT_EDITOR_PATH, buttons: ["Delete"] },
  { name: "media", path: `${ANIMAL_PATH}/media` },
  { name: "media-add", path: `${ANIMAL_PATH}/media`, buttons: ["Add media"] },
  { name: "media-before-after", path: `${ANIMAL_PATH}/before-after` },
  { name: "media-photo", path: "/media/{photoId}" },
  { name: "media-document", path: "/media/{documentId}" },
  { name: "route-not-found", path: "/+not-found" },
  { name: "record-not-found", path: "/animals/{clientId}" },
  { name: "client-new-invalid", path: "/clients/new", buttons: ["Save"] },
  { name: "animal-edit-details", path: `${ANIMAL_PATH}/edit`, buttons: ["More details"] },
  {
    name: "animal-share-offline",
    path: ANIMAL_PATH,
    isOffline: true,
    buttons: ["More actions", "Send a document"],
  },
  createSearchScene("search-results", "/search", "ma"),
  {
    name: "search-expanded",
    path: "/search",
    interact: async (page) => {
      await page.getByRole("searchbox").fill("a");
      await page.getByRole("button", { name: /^Clients: See all/ }).click();
    },
    keepsProfile: true,
  },
  createSearchScene("search-no-results", "/search", "Xylophone"),
  createSearchScene("clients-no-results", "/clients", "Xylophone"),
  {
    name: "animals",
    path: "/clients",
    interact: (page) => page.getByRole("radio", { name: "Animals" }).click(),
    keepsProfile: true,
  },
  {
    name: "animal-new-duplicate",
    path: "/animals/new?clientId={clientId}",
    interact: (page) => getField(page, "Microchip").fill("999000012345678"),
    expectedText: "Biscuit already has this microchip.",
  },
];
