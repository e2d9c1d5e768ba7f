import { buildRecord } from "./records";

export const buildReport = (fields = {}) =>
  buildRecord({
    id: "report-1",
    animalId: "animal-1",
    appointmentId: null,
    followUpOfId: null,
    authorId: "user-1",
    reason: "Lame on the left fore",
    findings: "",
    diagnosis: "",
    therapy: "",
    signedAt: null,
    signedById: null,
    signedDetails: null,
    clientId: "client-1",
    ...fields,
  });

export const buildSignedReport = (fields = {}) =>
  buildReport({
    signedAt: "2027-05-03T12:52:00Z",
    signedById: "user-1",
    syncVersion: 2,
    ...fields,
  });

export const buildPlan = (fields = {}) =>
  buildRecord({
    id: "plan-1",
    animalId: "animal-1",
    goal: "Walk without limping",
    plannedSessions: 2,
    status: "active",
    referringVet: null,
    consentOn: null,
    homeExercises: "",
    measures: [],
    ...fields,
  });

export const buildSession = (fields = {}) =>
  buildRecord({
    id: "session-1",
    planId: "plan-1",
    appointmentId: null,
    date: "2027-05-04",
    notes: "",
    done: false,
    measurements: [],
    ...fields,
  });
