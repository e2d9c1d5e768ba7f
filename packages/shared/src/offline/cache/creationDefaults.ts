import type { CollectionName, RecordOf } from "../../types/records";

/** The value of each field that a creation in queue format 1 may lack. */
export const CREATION_DEFAULTS: { [C in CollectionName]?: Partial<RecordOf<C>> } = {
  animals: {
    keptAtAddress: null,
    mergedIntoId: null,
    birthTime: null,
    isStillborn: false,
    collarColor: null,
  },
  boxes: { isGroupArea: false },
  clients: { mergedIntoId: null, erasedAt: null, rejectedEmail: null },
  appointments: { clientId: null, seriesId: null, arrivedAt: null, readyAt: null },
  diaryEntries: { roundResult: null },
  stays: {
    clientId: null,
    seriesId: null,
    animalDeletedAt: null,
    careLines: [],
    boxMoves: [],
    corrections: [],
  },
  media: { planId: null, sessionId: null },
  sessions: { measurements: [] },
  treatmentPlans: { referringVet: null, consentOn: null, homeExercises: "", measures: [] },
  healthRecords: { visitReportId: null, signedAt: null, result: null },
  litters: { laterMatingDates: [], leavesOn: null },
  weightEntries: { visitReportId: null, signedAt: null, measuredAt: null, isBirthWeight: false },
  visitReports: { clientId: null, signedDetails: null },
};
