/** Checks that the server's state follows from the edits that it committed. */
import { groupBy, isEqual, pick } from "es-toolkit";

import { getItemValues } from "./settingsActions";

/** The fields that only an explicit edit changes. */
const EDITED_FIELDS = [
  "address",
  "name",
  "start",
  "plannedIn",
  "plannedOut",
  "notes",
  "alertText",
  "careNotes",
  "findings",
  "therapy",
  ...Object.keys(getItemValues({})),
];
const REQUIRED_PERMISSIONS = {
  clients: "calendar",
  animals: "calendar",
  appointments: "calendar",
  stays: "boarding",
  visitReports: "clinic",
  charges: "billing",
  payments: "billing",
};
/** Edit times are whole milliseconds. */
const ROUNDING_TOLERANCE_MS = 2;

const getCommand = ({ path }) => path.split("/")[3];

const getWrittenValues = ({ commit, itemValues }) => ({ ...commit.body, ...itemValues });

export function describeEdit({ deviceName, method, path, commit }) {
  return `${deviceName} ${method} ${path} ${JSON.stringify(commit?.body) ?? ""}`;
}

function maySupersede(winner, loser, { toleranceMs, isTimeReliable }) {
  if (getCommand(loser) === "sign") return false;
  if (getCommand(winner) === "sign" || loser.method === "POST") return true;
  if (winner.deviceName === loser.deviceName) return winner.trueTimeMs > loser.trueTimeMs;
  if (winner.commit.syncVersion <= loser.seenVersion) return false;
  return !isTimeReliable || winner.trueTimeMs > loser.trueTimeMs - toleranceMs;
}

export function listWrongValues(editLog, serverRecordsById) {
  const toleranceMs = 2 * editLog.maxRoundTripMs + ROUNDING_TOLERANCE_MS;
  const editsByRecordId = groupBy(editLog.committedEdits, (edit) => edit.recordId);
  return Object.entries(editsByRecordId).flatMap(([recordId, recordEdits]) =>
    EDITED_FIELDS.flatMap((fieldName) => {
      const record = serverRecordsById[recordId];
      const value = { ...record, ...getItemValues(record) }[fieldName];
      const edits = recordEdits.filter((edit) => fieldName in getWrittenValues(edit));
      const options = { toleranceMs, isTimeReliable: edits.every((edit) => edit.isTimeReliable) };
      const hasLatestValue = edits.some(
        (winner) =>
          getWrittenValues(winner)[fieldName] === value &&
          edits.every((loser) => loser === winner || maySupersede(winner, loser, options)),
      );
      return edits.length === 0 || hasLatestValue
        ? []
        : `${fieldName}=${value} is not the latest of:\n${edits.map(describeEdit).join("\n")}`;
    }),
  );
}

export function listIneffectiveCommands({ committedEdits }, serverRecordsById) {
  function isRestoredAfter({ recordId, commit }) {
    return committedEdits.some(
      (edit) =>
        getCommand(edit) === "restore" &&
        edit.commit.syncVersion > commit.syncVersion &&
        // An animal is restored with its client and its appointments.
        ([edit.recordId, edit.commit.record.clientId].includes(recordId) ||
          serverRecordsById[recordId].animalId === edit.recordId),
    );
  }

  function hasTakenEffect(edit) {
    const record = serverRecordsById[edit.recordId];
    if (edit.method === "DELETE") return record.deletedAt || isRestoredAfter(edit);
    switch (getCommand(edit)) {
      case "check-in":
        return record.checkedInAt;
      case "check-out":
        return record.status === "out";
      case "cancel":
        return record.status === "cancelled";
      case "sign":
        return (
          record.signedAt &&
          isEqual(pick(record, EDITED_FIELDS), pick(edit.commit.body, EDITED_FIELDS))
        );
      default:
        return true;
    }
  }

  return committedEdits
    .filter((edit) => !hasTakenEffect(edit))
    .map((edit) => `Committed without effect: ${describeEdit(edit)}`);
}

export function listUnauthorisedEdits({ committedEdits }) {
  return committedEdits
    .filter(({ collection, commit }) => {
      const permission = REQUIRED_PERMISSIONS[collection];
      return permission && !commit.permissions.includes(permission);
    })
    .map((edit) => `Committed without permission: ${describeEdit(edit)}`);
}
