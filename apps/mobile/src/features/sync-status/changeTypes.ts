/**
 * How the sync sheet names each kind of change, and where it reopens a rejected one. Without an entry,
 * a change reads "New …", "Updated …" or "Deleted …", and offers Copy, Try again and Discard.
 */
import { isOpenStay } from "@faunaday/shared/domains/boarding/rules/stays";
import type { TranslationKey } from "@faunaday/shared/i18n/translate";
import type { CollectionName, RecordOf } from "@faunaday/shared/types/records";
import type { Href } from "expo-router";

import type { AccessRequirement } from "@/stores/access";

export interface ChangeType<Fields> {
  title?: TranslationKey;
  /** What the routes require. A member who lacks it is offered neither. */
  requirements?: readonly AccessRequirement[];
  /** A form that restores the rejected input, usually through useRecordEditor. */
  getEditorRoute?: (id: string, fields: Partial<Fields>) => Href;
  getDetailRoute?: (id: string) => Href;
  /** The editor can save a creation whose reference to one of these collections was deleted. */
  replaceableReferences?: readonly CollectionName[];
  /** Whether record has reached a state in which no edit of fields can succeed. */
  isLocked?: (record: Fields, fields: Partial<Fields>) => boolean;
}

/** Overrides its collection's entry for POST /{collection}/{id}/{command}, or for matching fields. */
export type ActionType<Fields> = ChangeType<Fields> &
  (
    | { command: string }
    | { matchesEdit: (fields: Partial<Fields>) => boolean }
    | { matchesCreation: (fields: Partial<Fields>) => boolean }
  );

export interface CollectionChangeTypes<Fields> extends Omit<ChangeType<Fields>, "title"> {
  /** The first match applies. */
  actions?: readonly ActionType<Fields>[];
}

const getReportEditorRoute = (id: string): Href => `/visit-reports/${id}/edit`;

const PRICE_LIST_EDIT: ActionType<object> = {
  matchesEdit: (fields) => Object.keys(fields).some((name) => /price|currency/i.test(name)),
  title: "changes.actions.prices",
  getEditorRoute: undefined,
};

const WITHDRAWAL: ActionType<object> = { command: "withdraw", title: "changes.actions.withdrawal" };

const isSigned = ({ signedAt }: { signedAt: string | null }): boolean => signedAt !== null;

export const CHANGE_TYPES: { [C in CollectionName]?: CollectionChangeTypes<RecordOf<C>> } = {
  animals: {
    requirements: ["calendar"],
    getEditorRoute: (id) => `/animals/${id}/edit`,
    getDetailRoute: (id) => `/animals/${id}`,
    actions: [
      { command: "email-document", title: "documents.email.action" },
      {
        matchesEdit: (fields) => "damId" in fields || "sireId" in fields,
        title: "changes.actions.parents",
        requirements: ["calendar", "breeding"],
        getEditorRoute: (id) => `/animals/${id}/parents`,
      },
      {
        matchesEdit: (fields) => Boolean(fields.handedOverOn),
        title: "changes.actions.handOver",
        requirements: ["calendar", "breeding"],
        getEditorRoute: (id) => `/animals/${id}/hand-over`,
      },
      {
        matchesEdit: (fields) => Boolean(fields.buyerId),
        title: "changes.actions.buyerCorrection",
        requirements: ["calendar", "breeding"],
        getEditorRoute: (id) => `/animals/${id}/buyer-correction`,
      },
      {
        matchesEdit: (fields) => "clientId" in fields,
        title: "changes.actions.ownerChange",
        getEditorRoute: undefined,
      },
    ],
  },
  appointments: {
    requirements: ["calendar"],
    getEditorRoute: (id) => `/calendar/appointments/${id}/edit`,
    getDetailRoute: (id) => `/calendar/appointments/${id}`,
    replaceableReferences: ["animals", "clients", "locations"],
    actions: [
      { matchesEdit: (fields) => "start" in fields, title: "changes.actions.appointmentMove" },
      { matchesEdit: ({ status }) => status === "booked", title: "changes.actions.rebooking" },
      {
        matchesEdit: ({ status }) => status === "cancelled",
        title: "changes.actions.appointmentCancellation",
      },
      { matchesEdit: ({ status }) => status === "done", title: "changes.actions.done" },
      { matchesEdit: ({ status }) => status === "noshow", title: "changes.actions.noShow" },
    ],
  },
  bookingRequests: {
    requirements: ["calendar"],
    getDetailRoute: (id) => `/booking-requests/${id}`,
    actions: [
      { command: "accept", title: "changes.actions.acceptance" },
      { command: "accept-stay", title: "changes.actions.acceptance" },
      { command: "decline", title: "changes.actions.decline" },
    ],
  },
  boxes: {
    requirements: ["boarding", "manager"],
    getEditorRoute: (id) => `/settings/boxes/${id}/edit`,
  },
  charges: { actions: [{ command: "void", title: "changes.actions.void" }] },
  clients: {
    requirements: ["calendar"],
    getEditorRoute: (id) => `/clients/${id}/edit`,
    getDetailRoute: (id) => `/clients/${id}`,
  },
  diaryEntries: { requirements: ["boarding"], getEditorRoute: (id) => `/diary-entries/${id}/edit` },
  healthRecords: {
    requirements: ["calendar"],
    getEditorRoute: (id) => `/health-records/${id}/edit`,
    isLocked: isSigned,
    actions: [WITHDRAWAL],
  },
  litterBuyers: {
    requirements: ["calendar", "breeding"],
    getEditorRoute: (id) => `/litter-buyers/${id}/edit`,
    replaceableReferences: ["animals"],
  },
  litters: {
    requirements: ["calendar", "breeding"],
    getEditorRoute: (id) => `/litters/${id}/edit`,
    getDetailRoute: (id) => `/litters/${id}`,
    replaceableReferences: ["animals", "clients"],
  },
  locations: {
    requirements: ["manager"],
    getEditorRoute: (id) => `/settings/locations/${id}/edit`,
    actions: [
      {
        matchesEdit: (fields) => "hoursRules" in fields,
        title: "changes.actions.hours",
        getEditorRoute: (locationId) => ({ pathname: "/settings/hours", params: { locationId } }),
      },
    ],
  },
  media: {
    actions: [
      {
        // The report's editor offers to move a rejected attachment to a new report.
        matchesCreation: (fields) => Boolean(fields.visitReportId),
        requirements: ["clinical"],
        getEditorRoute: (_id, { visitReportId }) => getReportEditorRoute(visitReportId ?? ""),
      },
    ],
  },
  memberships: {
    actions: [
      {
        matchesEdit: (fields) => "credentials" in fields,
        title: "documents.credentials.title",
        getEditorRoute: () => "/settings/account/credentials",
      },
    ],
  },
  medicines: {
    requirements: ["clinical"],
    getEditorRoute: (id) => `/medicines/${id}/edit`,
    isLocked: (medicine, fields) => isSigned(medicine) && !("stoppedOn" in fields),
    actions: [
      WITHDRAWAL,
      {
        matchesEdit: (fields) => "stoppedOn" in fields,
        title: "changes.actions.medicineStop",
        getEditorRoute: undefined,
      },
    ],
  },
  organisations: {
    requirements: ["manager"],
    getEditorRoute: () => "/settings/business",
    actions: [
      {
        matchesEdit: (fields) =>
          "phone" in fields || "email" in fields || "documentFooter" in fields,
        title: "settings.menu.letterhead.title",
        getEditorRoute: () => "/settings/letterhead",
      },
      {
        matchesEdit: (fields) =>
          "isOnlineBookingEnabled" in fields ||
          "bookingStayKinds" in fields ||
          "areRemindersEnabled" in fields,
        getEditorRoute: undefined,
      },
      {
        matchesEdit: (fields) => "requiredVaccinations" in fields,
        title: "boarding.vaccinations.title",
        getEditorRoute: undefined,
      },
      {
        matchesEdit: (fields) => "modules" in fields && !("businessTypes" in fields),
        title: "changes.actions.modules",
        getEditorRoute: undefined,
      },
      PRICE_LIST_EDIT,
    ],
  },
  payments: { actions: [{ command: "void", title: "changes.actions.void" }] },
  reportTemplates: { requirements: ["clinical"] },
  sessions: { requirements: ["clinical"], getEditorRoute: (id) => `/sessions/${id}/edit` },
  stays: {
    requirements: ["boarding"],
    getEditorRoute: (id) => `/stays/${id}/edit`,
    getDetailRoute: (id) => `/stays/${id}`,
    replaceableReferences: ["animals", "boxes", "clients"],
    isLocked: (stay, fields) =>
      !isOpenStay(stay) && !["careNotes", "careLines", "priceMinor"].some((name) => name in fields),
    actions: [
      { command: "check-in", title: "changes.actions.checkIn" },
      { command: "check-out", title: "changes.actions.checkOut" },
      { command: "cancel", title: "changes.actions.stayCancellation" },
      { command: "corrections", title: "changes.actions.timeCorrection" },
      { matchesEdit: (fields) => "boxId" in fields, title: "changes.actions.boxMove" },
      {
        matchesEdit: (fields) => "careLines" in fields,
        getEditorRoute: (id) => `/stays/${id}/care`,
      },
    ],
  },
  timeOff: { requirements: ["calendar"], getEditorRoute: (id) => `/time-off/${id}/edit` },
  treatmentPlans: {
    requirements: ["clinical"],
    getEditorRoute: (id) => `/treatment-plans/${id}/edit`,
    getDetailRoute: (id) => `/treatment-plans/${id}`,
  },
  treatmentTypes: {
    requirements: ["manager"],
    getEditorRoute: (id) => `/settings/treatments/${id}/edit`,
    actions: [PRICE_LIST_EDIT],
  },
  visitReports: {
    requirements: ["clinical"],
    getEditorRoute: getReportEditorRoute,
    getDetailRoute: (id) => `/visit-reports/${id}`,
    actions: [
      { command: "sign", title: "changes.actions.signature", getEditorRoute: getReportEditorRoute },
    ],
  },
  weightEntries: {
    requirements: ["calendar"],
    getEditorRoute: (id) => `/weight-entries/${id}/edit`,
    isLocked: isSigned,
    actions: [WITHDRAWAL],
  },
};
