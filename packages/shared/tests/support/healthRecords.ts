import { buildRecord } from "./records";

export const buildHealthRecord = (fields = {}) =>
  buildRecord({
    id: "health-record-1",
    animalId: "animal-1",
    kind: "vaccination",
    name: "Rabies",
    givenOn: "2026-05-01",
    batchNumber: null,
    nextDueOn: "2027-05-01",
    notes: "",
    ...fields,
  });

export const buildWeightEntry = (fields = {}) =>
  buildRecord({
    id: "weight-entry-1",
    animalId: "animal-1",
    measuredOn: "2027-03-01",
    weightKg: 9,
    ...fields,
  });
