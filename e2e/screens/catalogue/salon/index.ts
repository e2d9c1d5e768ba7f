import { recordScenes } from "./records";
import { schedulingScenes } from "./scheduling";
import { unsentInputScenes } from "./unsentInput";
import { openDemoAccount } from "../../accounts";
import type { SceneGroup } from "../../scene";
import { getDemoInstantMs } from "../../SceneLoader";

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

export const salon: SceneGroup = {
  name: "salon",
  prepareAccount,
  scenes: [...schedulingScenes, ...recordScenes, ...unsentInputScenes],
};
