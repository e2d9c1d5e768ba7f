/** What a user does on a device. An action whose record does not exist there does nothing. */
import {
  buildStayCreation,
  buildStayTransition,
  buildStayUpdate,
} from "@faunaday/shared/domains/boarding/actions/stays";
import { buildAnimalCreation } from "@faunaday/shared/domains/records/actions/animals";
import { buildClientCreation } from "@faunaday/shared/domains/records/actions/clients";
import {
  buildAppointmentCreation,
  buildAppointmentFields,
  buildAppointmentUpdate,
} from "@faunaday/shared/domains/scheduling/actions/appointments";
import { buildAnimalMove } from "@faunaday/shared/domains/workflows/actions/animalMove";
import { buildStatusChange } from "@faunaday/shared/domains/workflows/actions/appointmentStatus";
import {
  buildAnimalDeletion,
  buildClientDeletion,
} from "@faunaday/shared/domains/workflows/actions/deletion";
import { planRestoration } from "@faunaday/shared/domains/workflows/actions/restoration";
import { getTargetPatch, isFormEdit } from "@faunaday/shared/offline/queue/mutation";
import {
  buildDeleteMutation,
  buildUpdateMutation,
} from "@faunaday/shared/offline/queue/mutationBuilders";
import { generateId } from "@faunaday/shared/offline/storage/ids";
import { addDays } from "@faunaday/shared/time/time";
import { pick } from "es-toolkit";

import { buildInstant, WORKDAY } from "../../support/api";

const NO_OVERLAP = { allowOverlap: false };

/** Each form has one free-text field. The small set of times and dates causes booking conflicts. */
export const FORMS = {
  clients: {
    textField: "notes",
    drawFields: (random) => ({ address: `${random.drawInteger(1e6)} Mill Lane` }),
    buildCreation: (fields) =>
      buildClientCreation({ ...pick(fields, ["id", "address", "notes"]), firstName: "Hannah" }),
    buildUpdate: (record, fields) =>
      buildUpdateMutation("clients", record, pick(fields, ["address", "notes"])),
  },
  animals: {
    textField: "alertText",
    drawFields: (random) => ({ name: `Biscuit ${random.drawInteger(1e6)}` }),
    buildCreation: (fields) =>
      buildAnimalCreation({
        ...pick(fields, ["id", "clientId", "name", "alertText"]),
        species: "dog",
      }),
    buildUpdate: (record, fields) =>
      buildUpdateMutation("animals", record, pick(fields, ["name", "alertText"])),
  },
  appointments: {
    textField: "notes",
    drawFields: (random) => ({
      start: buildInstant(WORKDAY, random.pickItem(["10:00", "10:30", "11:00", "14:00", "15:00"])),
    }),
    buildCreation: (fields) => buildAppointmentCreation(buildAppointmentFields(fields), NO_OVERLAP),
    buildUpdate: (record, fields) =>
      buildAppointmentUpdate(record, buildAppointmentFields(fields), NO_OVERLAP),
  },
  stays: {
    textField: "careNotes",
    drawFields(random) {
      const arrivalDate = addDays(WORKDAY, random.drawInteger(10));
      return {
        plannedIn: buildInstant(arrivalDate, "10:00"),
        plannedOut: buildInstant(addDays(arrivalDate, 2), "09:00"),
      };
    },
    buildCreation: (fields) => buildStayCreation(fields),
    buildUpdate: buildStayUpdate,
  },
};

export function pickRecord({ device, random }, collection) {
  return random.pickItem(device.workspace.cache.listRecords(collection));
}

/** Returns the fields that a new record's form omits, or undefined if one is missing. */
function drawLinks(context, collection) {
  const { userId, locationId } = context.owner;
  const [client, animal, box, treatmentType] = [
    "clients",
    "animals",
    "boxes",
    "treatmentTypes",
  ].map((name) => pickRecord(context, name));
  return {
    clients: {},
    animals: client && { clientId: client.id },
    appointments: animal &&
      treatmentType && {
        animalId: animal.id,
        clientId: animal.clientId,
        locationId,
        staffUserId: userId,
        place: "onsite",
        address: null,
        status: "booked",
        items: [{ treatmentTypeId: treatmentType.id, minutes: 60 }],
      },
    stays: animal &&
      box && {
        animalId: animal.id,
        clientId: animal.clientId,
        boxId: box.id,
        kind: "boarding",
        status: "reserved",
        boxMoves: [],
      },
  }[collection];
}

export async function createRecord(context) {
  const { device, random, editLog } = context;
  const collection = random.pickItem(Object.keys(FORMS));
  const links = drawLinks(context, collection);
  if (!links) return;
  const { textField, drawFields, buildCreation } = FORMS[collection];
  const fields = { ...links, ...drawFields(random), [textField]: editLog.typeText() };
  await device.workspace.saveMutations(buildCreation({ id: generateId(), ...fields }));
}

/** As in the app, the form opens with the record's rejected input, and saving replaces that input. */
export async function submitForm({ device, random, editLog }, collection, recordId) {
  const { cache, queue, coordinator } = device.workspace;
  const { textField, drawFields, buildCreation, buildUpdate } = FORMS[collection];
  const mutations = queue.mutations.filter((mutation) => getTargetPatch(mutation).id === recordId);
  const rejectedMutation = mutations.find((mutation) => mutation.rejection && isFormEdit(mutation));
  const savedRecord = cache.getRecord(collection, recordId);
  const initialRecord = rejectedMutation
    ? cache.applyPatches(recordId, mutations.map(getTargetPatch))
    : savedRecord;
  if (!initialRecord) return;

  const fields = {
    ...initialRecord,
    ...(random.drawBoolean(60) && drawFields(random)),
    ...(random.drawBoolean(70) && { [textField]: editLog.typeText(initialRecord[textField]) }),
  };
  const mutation = savedRecord ? buildUpdate(savedRecord, fields) : buildCreation(fields);
  if (!rejectedMutation) return device.workspace.saveMutations(mutation);

  const deletions = mutations.filter(({ request }) => mutation && request.method === "DELETE");
  editLog.recordWithdrawal([rejectedMutation, ...deletions]);
  await queue.replaceRejected(rejectedMutation, mutation);
  await coordinator.requestSync();
}

export async function editRecord(context) {
  const collection = context.random.pickItem(Object.keys(FORMS));
  const record = pickRecord(context, collection);
  if (record) await submitForm(context, collection, record.id);
}

export async function deleteRecord(context) {
  const { workspace } = context.device;
  const buildersByCollection = {
    clients: (id) => buildClientDeletion(workspace.cache, id),
    animals: (id) => buildAnimalDeletion(workspace.cache, id),
    appointments: (id) => buildDeleteMutation("appointments", id),
    stays: (id) => buildDeleteMutation("stays", id),
  };
  const [collection, buildDeletion] = context.random.pickItem(Object.entries(buildersByCollection));
  const record = pickRecord(context, collection);
  await workspace.saveMutations(record && buildDeletion(record.id));
}

export async function restoreAnimal({ device: { workspace }, random }) {
  const animal = random.pickItem(workspace.cache.listDeletedRecords("animals"));
  if (animal) await workspace.saveMutations(...planRestoration(workspace.cache, animal).mutations);
}

export async function moveAnimal(context) {
  const { workspace } = context.device;
  const [animal, client] = [pickRecord(context, "animals"), pickRecord(context, "clients")];
  if (animal && client)
    await workspace.saveMutations(
      buildAnimalMove(workspace.cache, animal, { clientId: client.id }),
    );
}

export async function changeAppointmentStatus(context) {
  const { workspace } = context.device;
  const appointment = pickRecord(context, "appointments");
  if (!appointment) return;
  const status = appointment.status === "booked" ? "cancelled" : "booked";
  await workspace.saveMutations(...buildStatusChange(workspace.cache, appointment, status));
}

export async function changeStayStatus(context) {
  const stay = pickRecord(context, "stays");
  const nextStatuses = { reserved: ["in", "in", "cancelled"], in: ["out"] }[stay?.status];
  if (!nextStatuses) return;
  const status = context.random.pickItem(nextStatuses);
  await context.device.workspace.saveMutations(buildStayTransition(stay.id, status));
}

export async function dismissConflict(context) {
  const conflict = pickRecord(context, "textConflicts");
  if (!conflict) return;
  context.editLog.removedTexts.add(conflict.text);
  await context.device.workspace.saveMutations(buildDeleteMutation("textConflicts", conflict.id));
}
