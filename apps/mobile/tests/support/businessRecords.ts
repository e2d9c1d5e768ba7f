/** One business that uses every module, as its cache is on the morning of NOW. */
import {
  buildBillingOrganisation,
  buildCharge,
  buildPayment,
} from "@faunaday/shared/testing/billingRecords";
import {
  buildBox,
  buildFoodLine,
  buildMayInstant,
  buildMedicineLine,
  buildStay,
} from "@faunaday/shared/testing/boardingRecords";
import { buildBookingRequest } from "@faunaday/shared/testing/bookingRequests";
import {
  buildLitter,
  buildLitterBuyer,
  buildOwnAnimal,
  buildPuppy,
} from "@faunaday/shared/testing/breeding";
import {
  buildPlan,
  buildReport,
  buildSession,
  buildSignedReport,
} from "@faunaday/shared/testing/clinicalRecords";
import {
  buildHealthRecord,
  buildMedicine,
  buildWeightEntry,
} from "@faunaday/shared/testing/healthRecords";
import { buildMedia } from "@faunaday/shared/testing/mediaFiles";
import {
  buildAnimal,
  buildAppointment,
  buildClient,
  buildLocation,
  buildMembership,
  buildRecord,
} from "@faunaday/shared/testing/records";
import { range } from "es-toolkit";

const hoursRules = range(5).map((weekday) => ({
  kind: "opening",
  weekday,
  from: "09:00",
  to: "18:00",
}));

export const BUSINESS_RECORDS = {
  organisations: [buildBillingOrganisation()],
  charges: [buildCharge()],
  payments: [buildPayment()],
  locations: [buildLocation({ address: "12 Harbour Street", hoursRules })],
  memberships: [
    buildMembership(),
    buildMembership({
      id: "membership-2",
      userId: "user-2",
      displayName: "Tom Reid",
      email: "tom@example.org",
      role: "operator",
    }),
  ],
  clients: [
    buildClient({ phone: "07700 900123", email: "hannah@example.com", address: "4 Mill Lane" }),
    buildClient({ id: "client-2", firstName: "Omar", lastName: "" }),
  ],
  animals: [
    buildAnimal({
      breed: "Cockapoo",
      sex: "m",
      birthDate: "2023-02-11",
      microchip: "985112003456789",
      weightKg: 9.4,
      alertText: "Nervous of dryers",
    }),
    buildAnimal({ id: "animal-2", clientId: "client-2", name: "Olive", species: "cat" }),
    buildOwnAnimal("Willow", { sex: "f", breed: "Labrador" }),
    buildOwnAnimal("Rex", { sex: "m", isExternal: true }),
    buildPuppy("Pip", { sireId: "rex" }),
    buildPuppy("Fern", { sireId: "rex", clientId: "client-2", handedOverOn: "2027-05-03" }),
  ],
  litterBuyers: [buildLitterBuyer()],
  litters: [buildLitter({ sireId: "rex" })],
  appointments: [
    buildAppointment({ notes: "Short on the ears" }),
    buildAppointment({
      id: "appointment-2",
      status: "done",
      start: buildMayInstant(1, "10:00"),
      end: buildMayInstant(1, "11:00"),
    }),
  ],
  timeOff: [
    buildRecord({
      id: "time-off-1",
      locationId: null,
      staffUserId: "user-2",
      start: buildMayInstant(4, "12:00"),
      end: buildMayInstant(4, "13:00"),
      reason: "",
    }),
  ],
  bookingRequests: [buildBookingRequest()],
  media: [
    buildMedia({ tag: "before", pairId: "pair-1", appointmentId: "appointment-1" }),
    buildMedia({ id: "media-2", tag: "after", pairId: "pair-1", appointmentId: "appointment-1" }),
    buildMedia({ id: "media-3", kind: "video", fileName: "gait.mp4", mimeType: "video/mp4" }),
    buildMedia({
      id: "media-4",
      kind: "document",
      fileName: "x-ray.pdf",
      mimeType: "application/pdf",
      visitReportId: "report-1",
    }),
  ],
  healthRecords: [buildHealthRecord()],
  medicines: [buildMedicine({ visitReportId: "draft-report" })],
  weightEntries: [
    buildWeightEntry(),
    buildWeightEntry({ id: "weight-entry-2", measuredOn: "2027-05-01", weightKg: 9.4 }),
    buildWeightEntry({
      id: "weight-entry-3",
      animalId: "pip",
      measuredOn: "2027-05-02",
      weightKg: 0.42,
    }),
  ],
  boxes: [buildBox(), buildBox({ id: "box-2", name: "Box 2" })],
  stays: [
    buildStay({
      status: "in",
      plannedIn: buildMayInstant(2, "09:00"),
      careNotes: "Own food",
      careLines: [buildFoodLine(), buildMedicineLine()],
    }),
    buildStay({ id: "stay-2", animalId: "animal-2", boxId: "box-2" }),
  ],
  diaryEntries: [
    buildRecord({
      id: "diary-entry-1",
      stayId: "stay-1",
      authorId: "user-2",
      at: buildMayInstant(3, "16:00"),
      category: "walk",
      text: "Long walk",
      mediaId: null,
      roundResult: null,
    }),
  ],
  visitReports: [
    buildSignedReport({ diagnosis: "Soft tissue strain" }),
    buildReport({ id: "draft-report", followUpOfId: "report-1" }),
  ],
  treatmentPlans: [buildPlan()],
  sessions: [buildSession()],
};
