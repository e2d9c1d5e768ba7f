import { addDays } from "@faunaday/shared/time/time";

import { ApiUser, buildInstant, WORKDAY } from "../../support/api";
import { createBox, createStay } from "../../support/boarding";
import { getLogin } from "../accounts";
import type { SceneGroup } from "../scene";
import { getDemoDate } from "../SceneLoader";

async function createAnimals(owner: ApiUser) {
  const today = getDemoDate();
  const { id: animalId, clientId } = await owner.createAnimal({
    breed: "Cockapoo",
    sex: "m",
    birthDate: "2021-03-01",
    isNeutered: true,
    coatColor: "Apricot, white chest",
    vetContact: "Tankerton Vets, 01227 496000",
  });
  for (const [name, dayCount] of [
    ["Rabies", -9],
    ["Kennel cough", 12],
  ]) {
    const nextDueOn = addDays(today, dayCount);
    await owner.sendRequest("POST", "/health-records", {
      animalId,
      name,
      givenOn: addDays(nextDueOn, -365),
      nextDueOn,
    });
  }
  const deceasedAnimal = await owner.createAnimal({
    clientId,
    name: "Olive",
    species: "cat",
    birthDate: "2009-06-01",
    deceasedOn: addDays(today, -20),
  });
  const deletedAnimal = await owner.createAnimal({ name: "Scout" });
  await owner.sendRequest("DELETE", `/clients/${deletedAnimal.clientId}`);

  return {
    animalId,
    clientId,
    newAnimalId: (await owner.createAnimal({ clientId, name: "Clover", species: "rabbit" })).id,
    deceasedAnimalId: deceasedAnimal.id,
    deletedAnimalId: deletedAnimal.id,
    deletedClientId: deletedAnimal.clientId,
  };
}

/** The home visit overlaps the cancelled appointment. */
async function createSchedule(owner: ApiUser, animalId) {
  const cancelled = await owner.createAppointment({ animalId, status: "cancelled" });
  const homeVisit = await owner.createAppointment({
    animalId,
    place: "home",
    address: "4 Mill Lane, Whitstable",
  });
  const noShow = await owner.createAppointment({
    animalId,
    status: "noshow",
    start: buildInstant(WORKDAY, "11:30"),
  });
  const timeOff = await owner.sendRequest("POST", "/time-off", {
    staffUserId: owner.userId,
    start: buildInstant(WORKDAY, "13:00"),
    end: buildInstant(WORKDAY, "14:00"),
    reason: "Dentist",
  });
  return {
    cancelledId: cancelled.id,
    homeVisitId: homeVisit.id,
    noShowId: noShow.id,
    timeOffId: timeOff.id,
  };
}

async function createDuplicates(owner: ApiUser, clientId) {
  const client = await owner.createClient({
    firstName: "Hanna",
    email: "hannah@example.com",
    address: "4 Mill Lane, Whitstable",
    notes: "Pays by card.",
  });
  const animal = await owner.createAnimal({
    clientId,
    breed: "Cockerpoo",
    microchip: "999000012345678",
    alertText: "Nervous of dryers",
  });
  return { duplicateClientId: client.id, duplicateAnimalId: animal.id };
}

async function createTextConflict(owner: ApiUser, clientId) {
  for (const notes of ["Prefers mornings.", "Call before booking."])
    await owner.sendRequest("PATCH", `/clients/${clientId}`, { notes, baseValues: { notes: "" } });
}

async function prepareAccount(request) {
  const owner = new ApiUser(request);
  await owner.signUp("Maya Ortiz");
  await owner.createOrganisation({ businessTypes: ["grooming", "boarding"] });
  const recordIds = await createAnimals(owner);
  const stay = await createStay(owner, await createBox(owner), { name: "Bruno" });
  await owner.sendRequest("POST", `/stays/${stay.id}/check-in`, {});
  await createTextConflict(owner, recordIds.clientId);
  const scheduleIds = await createSchedule(owner, recordIds.animalId);
  const duplicateIds = await createDuplicates(owner, recordIds.clientId);
  const parameters = { ...recordIds, ...duplicateIds, ...scheduleIds, guestId: stay.animalId };
  return { login: getLogin(owner), user: owner, parameters };
}

function moveHomeVisit(_page, { user, parameters }) {
  const start = buildInstant(WORKDAY, "15:00");
  return user.sendRequest("PATCH", `/appointments/${parameters.homeVisitId}`, { start });
}

/** The states that the demo data lacks. */
export const recordStates: SceneGroup = {
  name: "record-states",
  prepareAccount,
  scenes: [
    { name: "day", path: `/calendar?date=${WORKDAY}` },
    { name: "appointment-home-visit", path: "/calendar/appointments/{homeVisitId}" },
    { name: "appointment-no-show", path: "/calendar/appointments/{noShowId}" },
    { name: "appointment-cancelled", path: "/calendar/appointments/{cancelledId}" },
    {
      name: "appointment-time-taken",
      path: "/calendar/appointments/{cancelledId}",
      buttons: ["Restore", "Restore appointment"],
    },
    { name: "day-closed", path: `/calendar?date=${addDays(WORKDAY, 5)}` },
    { name: "time-off-delete", path: "/time-off/{timeOffId}/edit", buttons: ["Delete"] },
    { name: "client-text-conflict", path: "/clients/{clientId}" },
    { name: "client-deleted", path: "/clients/{deletedClientId}" },
    { name: "client-no-appointments", path: "/clients/{deletedClientId}/appointments" },
    {
      name: "client-erase",
      path: "/settings/recently-deleted",
      buttons: ["Erase permanently: Hannah Clarke"],
    },
    { name: "client-merge-picker", path: "/clients/{clientId}/merge" },
    { name: "client-merge", path: "/clients/{duplicateClientId}/merge?intoId={clientId}" },
    { name: "animal-merge-picker", path: "/animals/{duplicateAnimalId}/merge" },
    { name: "animal-merge", path: "/animals/{duplicateAnimalId}/merge?intoId={animalId}" },
    { name: "animal-deleted", path: "/animals/{deletedAnimalId}" },
    { name: "animal-deceased", path: "/animals/{deceasedAnimalId}" },
    { name: "animal-empty", path: "/animals/{newAnimalId}" },
    { name: "history-empty", path: "/animals/{newAnimalId}/history" },
    { name: "upcoming-empty", path: "/animals/{newAnimalId}/upcoming" },
    { name: "health-empty", path: "/animals/{newAnimalId}/health" },
    { name: "weights-empty", path: "/animals/{newAnimalId}/weights" },
    { name: "health-overdue", path: "/animals/{animalId}/health" },
    {
      name: "animal-delete-blocked",
      path: "/animals/{guestId}",
      buttons: ["More actions", "Delete animal"],
    },
    { name: "animal-details", path: "/animals/{animalId}", buttons: ["More details"] },
    // This one changes a record, so it is last.
    {
      name: "appointment-changed-elsewhere",
      path: "/calendar/appointments/{homeVisitId}/edit",
      interact: moveHomeVisit,
      expectedText: "This was just changed on another device",
    },
  ],
};
