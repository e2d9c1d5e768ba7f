import {
  buildChargeCreation,
  buildEntryVoid,
  buildPaymentCreation,
} from "@faunaday/shared/domains/billing/actions/ledger";
import {
  buildAppointmentFields,
  buildAppointmentUpdate,
} from "@faunaday/shared/domains/scheduling/actions/appointments";
import { buildStatusChange } from "@faunaday/shared/domains/workflows/actions/appointmentStatus";
import { generateId } from "@faunaday/shared/offline/storage/ids";

import { pickRecord } from "./recordActions";

export async function finishAppointment(context) {
  const { workspace } = context.device;
  const appointment = pickRecord(context, "appointments");
  if (appointment?.status === "booked")
    await workspace.saveMutations(...buildStatusChange(workspace.cache, appointment, "done"));
}

export async function repriceAppointment(context) {
  const appointment = pickRecord(context, "appointments");
  if (!appointment) return;
  const items = [{ ...appointment.items[0], priceMinor: 1000 * context.random.drawInteger(5) }];
  const fields = buildAppointmentFields({ ...appointment, items });
  await context.device.workspace.saveMutations(
    buildAppointmentUpdate(appointment, fields, { allowOverlap: false }),
  );
}

export async function addLedgerEntry(context) {
  const { device, random, owner } = context;
  const client = pickRecord(context, "clients");
  if (!client) return;
  const fields = {
    id: generateId(),
    clientId: client.id,
    locationId: owner.locationId,
    animalId: null,
    amountMinor: 1 + random.drawInteger(5000),
  };
  await device.workspace.saveMutations(
    random.drawBoolean(70)
      ? buildPaymentCreation({ ...fields, stayId: null, method: "cash" }, device.user.userId)
      : buildChargeCreation({ ...fields, description: "Wormer" }),
  );
}

export async function voidLedgerEntry(context) {
  const { device, random } = context;
  const entry = pickRecord(context, random.pickItem(["charges", "payments"]));
  // listWrongCharges expects the server's own charges to be voided only by the server.
  if (entry && !entry.appointmentId && !entry.stayId)
    await device.workspace.saveMutations(buildEntryVoid(entry, "Mistake", device.user.userId));
}
