/** Factories for records as the server would send them. Defaults refer to each other. */
import {
  ANIMAL_DEFAULTS,
  NEW_ANIMAL_SERVER_FIELDS,
} from "../../src/domains/records/actions/animals";
import {
  CLIENT_DEFAULTS,
  NEW_CLIENT_SERVER_FIELDS,
} from "../../src/domains/records/actions/clients";
import { listCacheEntries, RecordCache } from "../../src/offline/cache/RecordCache";

export function buildRecord(fields) {
  return {
    orgId: "org-1",
    syncVersion: 1,
    createdAt: "2027-01-01T00:00:00Z",
    deletedAt: null,
    ...fields,
  };
}

export const buildOrganisation = (fields = {}) =>
  buildRecord({
    id: "org-1",
    name: "Suds & Snips",
    countryCode: "GB",
    currency: "GBP",
    arePricesShownOnline: false,
    weightUnit: null,
    phone: null,
    email: null,
    documentFooter: null,
    buyerAdvice: "",
    logoId: null,
    businessTypes: ["grooming"],
    modules: ["calendar", "grooming", "boarding", "clinic", "physio", "breeding"],
    bookingSlug: "suds-and-snips",
    isOnlineBookingEnabled: true,
    bookingSpecies: ["dog", "cat"],
    bookingStayKinds: ["boarding", "daycare"],
    requiredVaccinations: [],
    areRemindersEnabled: false,
    isSetupDismissed: false,
    createdBy: "user-1",
    ...fields,
  });

export const buildLocation = (fields = {}) =>
  buildRecord({
    id: "location-1",
    name: "Harbour Street",
    timezone: "Europe/Rome",
    address: null,
    allowSameDayChangeover: false,
    hoursRules: [],
    ...fields,
  });

export const buildMembership = (fields = {}) =>
  buildRecord({
    id: "membership-1",
    userId: "user-1",
    displayName: "Maya Ortiz",
    email: "owner@example.org",
    role: "owner",
    permissions: ["calendar"],
    status: "active",
    isBookableOnline: true,
    credentials: null,
    takesAppointments: true,
    workingHours: [],
    isEmailConfirmed: true,
    ...fields,
  });

export const buildTreatmentType = (fields = {}) =>
  buildRecord({
    id: "treatment-1",
    name: "Bath",
    colorHex: "#1A8FA1",
    defaultMinutes: 30,
    active: true,
    isBookableOnline: true,
    ...fields,
  });

export const buildClient = (fields = {}) =>
  buildRecord({
    ...CLIENT_DEFAULTS,
    ...NEW_CLIENT_SERVER_FIELDS,
    id: "client-1",
    firstName: "Hannah",
    lastName: "Clarke",
    ...fields,
  });

export const buildAnimal = (fields = {}) =>
  buildRecord({
    ...ANIMAL_DEFAULTS,
    ...NEW_ANIMAL_SERVER_FIELDS,
    id: "animal-1",
    clientId: "client-1",
    name: "Biscuit",
    species: "dog",
    ...fields,
  });

export const buildAppointment = (fields = {}) =>
  buildRecord({
    id: "appointment-1",
    locationId: "location-1",
    animalId: "animal-1",
    clientId: "client-1",
    seriesId: null,
    staffUserId: "user-1",
    start: "2027-05-04T08:00:00Z",
    end: "2027-05-04T09:00:00Z",
    place: "onsite",
    address: null,
    status: "booked",
    arrivedAt: null,
    readyAt: null,
    notes: "",
    items: [{ treatmentTypeId: "treatment-1", minutes: 60, order: 0 }],
    ...fields,
  });

/** The whole day of the default appointment. */
export const buildTimeOff = (fields = {}) =>
  buildRecord({
    id: "time-off-1",
    locationId: null,
    staffUserId: "user-1",
    start: "2027-05-03T22:00:00Z",
    end: "2027-05-04T22:00:00Z",
    reason: "Sick",
    ...fields,
  });

/** changes maps collection names to records, like a page of the change feed. */
export function buildCache(changes = {}) {
  const cache = new RecordCache("org-1");
  cache.mergeServerRecords(listCacheEntries(changes));
  return cache;
}

/** Shows the predicted results of mutations, as the queue does. An undefined one is skipped. */
export function applyMutations(cache, mutations) {
  cache.setPatches(mutations.flatMap((mutation) => mutation?.recordPatches ?? []));
}

export const listIds = (records) => records.map(({ id }) => id);
