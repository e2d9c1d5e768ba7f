import { getButton, getField } from "../../support/app";
import { openDemoAccount } from "../accounts";
import type { SceneGroup } from "../scene";
import { getDemoInstantMs } from "../SceneLoader";

async function prepareAccount(request) {
  const { login, findRecord, findRecordId } = await openDemoAccount(request, "maya@example.com");
  const animalId = await findRecordId("/animals", ({ name }) => name === "Biscuit");
  const isForAnimal = (record) => record.animalId === animalId;
  const photo = await findRecord("/media", (media) => isForAnimal(media) && media.tag === "after");
  const parameters = {
    animalId,
    clientId: await findRecordId("/clients", ({ lastName }) => lastName === "Clarke"),
    appointmentId: await findRecordId(
      "/appointments",
      ({ start }) => Date.parse(start) === getDemoInstantMs("10:00"),
    ),
    requestId: await findRecordId("/booking-requests"),
    healthRecordId: await findRecordId("/health-records", isForAnimal),
    weightEntryId: await findRecordId("/weight-entries", isForAnimal),
    documentId: await findRecordId("/media", ({ kind }) => kind === "document"),
    photoId: photo.id,
    doneAppointmentId: photo.appointmentId,
  };
  return { login, parameters };
}

async function saveClient(page) {
  await getField(page, "First name").fill("Noor");
  await getButton(page, "Save").click();
}

async function saveRefusedClient(page) {
  await page.route("/clients", (route) =>
    route.fulfill({ status: 403, json: { code: "permission_denied", message: "" } }),
  );
  await saveClient(page);
}

const APPOINTMENT_PATH = "/calendar/appointments/{appointmentId}";

export const salon: SceneGroup = {
  name: "salon",
  prepareAccount,
  scenes: [
    { name: "home", path: "/" },
    { name: "switch-business", path: "/", buttons: [/Suds & Snips/] },
    { name: "sync", path: "/", buttons: ["Sync: Synced"] },
    { name: "day", path: "/calendar?appointmentId={appointmentId}" },
    { name: "day-offline", path: "/calendar", isOffline: true },
    { name: "month", path: "/calendar?view=month" },
    { name: "appointment", path: APPOINTMENT_PATH },
    { name: "appointment-done", path: "/calendar/appointments/{doneAppointmentId}" },
    { name: "appointment-menu", path: APPOINTMENT_PATH, buttons: ["More actions"] },
    {
      name: "appointment-cancel",
      path: APPOINTMENT_PATH,
      buttons: ["More actions", "Cancel appointment"],
    },
    { name: "appointment-book-again", path: APPOINTMENT_PATH, buttons: ["Book again"] },
    { name: "appointment-edit", path: `${APPOINTMENT_PATH}/edit` },
    { name: "appointment-new", path: "/calendar/appointments/new" },
    {
      name: "appointment-new-animal",
      path: "/calendar/appointments/new",
      buttons: [/^New client or animal/],
    },
    { name: "time-off-new", path: "/time-off/new" },
    { name: "booking-request", path: "/booking-requests/{requestId}" },
    { name: "search", path: "/search" },
    { name: "clients", path: "/clients?clientId={clientId}" },
    { name: "client", path: "/clients/{clientId}" },
    { name: "client-book", path: "/clients/{clientId}", buttons: ["Book appointment"] },
    { name: "client-appointments", path: "/clients/{clientId}/appointments" },
    { name: "client-edit", path: "/clients/{clientId}/edit" },
    { name: "client-new-invalid", path: "/clients/new", buttons: ["Save"] },
    { name: "animal", path: "/animals/{animalId}" },
    { name: "animal-in-pane", path: "/clients?animalId={animalId}" },
    { name: "animal-menu", path: "/animals/{animalId}", buttons: ["More actions"] },
    {
      name: "animal-delete",
      path: "/animals/{animalId}",
      buttons: ["More actions", "Delete animal"],
    },
    { name: "animal-edit", path: "/animals/{animalId}/edit" },
    { name: "animal-new", path: "/animals/new?clientId={clientId}" },
    { name: "animal-choose-client", path: "/animals/choose-client" },
    { name: "animal-move", path: "/animals/{animalId}/move" },
    { name: "animal-deceased", path: "/animals/{animalId}/deceased" },
    { name: "animal-history", path: "/animals/{animalId}/history" },
    { name: "animal-upcoming", path: "/animals/{animalId}/upcoming" },
    { name: "health", path: "/animals/{animalId}/health" },
    { name: "health-due", path: "/health-records/due" },
    { name: "health-new", path: "/health-records/new?animalId={animalId}" },
    { name: "health-edit", path: "/health-records/{healthRecordId}/edit" },
    { name: "weights", path: "/animals/{animalId}/weights" },
    { name: "weight-new", path: "/weight-entries/new?animalId={animalId}" },
    { name: "weight-edit", path: "/weight-entries/{weightEntryId}/edit" },
    { name: "media", path: "/animals/{animalId}/media" },
    { name: "media-add", path: "/animals/{animalId}/media", buttons: ["Add media"] },
    { name: "media-before-after", path: "/animals/{animalId}/before-after" },
    { name: "media-photo", path: "/media/{photoId}" },
    { name: "media-document", path: "/media/{documentId}" },
    { name: "route-not-found", path: "/+not-found" },
    { name: "record-not-found", path: "/animals/{clientId}" },
    {
      name: "search-no-results",
      path: "/search",
      interact: (page) => page.getByRole("searchbox").fill("Xylophone"),
    },
    {
      name: "appointment-overlap",
      path: `${APPOINTMENT_PATH}/edit`,
      interact: (page) => getField(page, "Start time").fill("13:00"),
    },
    {
      name: "discard-changes",
      path: "/clients/new",
      interact: (page) => getField(page, "First name").fill("Noor"),
      buttons: ["Close"],
    },
    {
      name: "sync-waiting",
      path: "/clients/new",
      isOffline: true,
      interact: saveClient,
      buttons: ["Back", "Sync: 1 waiting"],
    },
    {
      name: "sync-refused",
      path: "/clients/new",
      interact: saveRefusedClient,
      buttons: ["Go back", "Sync: Needs attention"],
    },
  ],
};
