/** The server's rules, restated without the product's rule functions. */

const listActive = (records) => records.filter((record) => !record.deletedAt);

function listOverlaps(records, startField, endField) {
  const startsBeforeEnd = (first, second) =>
    Date.parse(first[startField]) < Date.parse(second[endField]);
  return records.filter((record) =>
    records.some(
      (other) =>
        other !== record && startsBeforeEnd(record, other) && startsBeforeEnd(other, record),
    ),
  );
}

function hasConsistentTimes({ status, checkedInAt, checkedOutAt }) {
  if (status === "out") return Date.parse(checkedInAt) <= Date.parse(checkedOutAt);
  return !checkedOutAt && Boolean(checkedInAt) === (status === "in");
}

/** Every appointment has the same staff member, and every stay is in one box of capacity 1. */
export function listBrokenRules({ clients, animals, appointments, stays }) {
  const activeIds = new Set(listActive([...clients, ...animals]).map(({ id }) => id));
  const listWithStatus = (records, statuses) =>
    listActive(records).filter(({ status }) => statuses.includes(status));
  const openBookings = listWithStatus([...appointments, ...stays], ["booked", "reserved", "in"]);

  const recordsByRule = {
    "Staff overlap": listOverlaps(listWithStatus(appointments, ["booked", "done"]), "start", "end"),
    "Box over capacity": listOverlaps(
      listWithStatus(stays, ["reserved"]),
      "plannedIn",
      "plannedOut",
    ),
    "Stay times contradict its status": stays.filter((stay) => !hasConsistentTimes(stay)),
    "Checked-in stay is deleted": stays.filter((stay) => stay.checkedInAt && stay.deletedAt),
    "Animal of a deleted client": listActive(animals).filter(
      ({ clientId }) => !activeIds.has(clientId),
    ),
    "Reservation for a previous client": listWithStatus(stays, ["reserved"]).filter(
      (stay) => stay.clientId !== animals.find(({ id }) => id === stay.animalId).clientId,
    ),
    "Open booking of a deleted animal": openBookings.filter(
      ({ animalId }) => !activeIds.has(animalId),
    ),
  };
  return Object.entries(recordsByRule).flatMap(([rule, records]) =>
    records.map((record) => `${rule}: ${JSON.stringify(record)}`),
  );
}
