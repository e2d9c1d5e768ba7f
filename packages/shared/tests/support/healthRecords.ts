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
    visitReportId: null,
    signedAt: null,
    withdrawnByName: null,
    withdrawalReason: null,
    ...fields,
  });

export const buildWeightEntry = (fields = {}) =>
  buildRecord({
    id: "weight-entry-1",
    animalId: "animal-1",
    measuredOn: "2027-03-01",
    measuredAt: null,
    isBirthWeight: false,
    weightKg: 9,
    visitReportId: null,
    signedAt: null,
    withdrawnByName: null,
    withdrawalReason: null,
    ...fields,
  });

export const buildMedicine = (fields = {}) =>
  buildRecord({
    id: "medicine-1",
    animalId: "animal-1",
    visitReportId: "report-1",
    signedAt: null,
    withdrawnByName: null,
    withdrawalReason: null,
    name: "Meloxicam",
    directions: "Once a day with food",
    quantity: "32 ml",
    startsOn: "2027-05-01",
    endsOn: "2027-05-07",
    stoppedOn: null,
    ...fields,
  });
