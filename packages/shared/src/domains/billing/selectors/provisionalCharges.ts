/** Predicts the charges that the server will add and void when it receives the queued mutations. */
import { compact } from "es-toolkit";

import { getAppointmentTotal, getStayPrice, isBillingEnabled } from "./prices";
import { t } from "../../../i18n/translate";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import { formatInstant, MINUTE_MS } from "../../../time/time";
import type { AppointmentRead, ChargeRead, StayRead } from "../../../types/api";
import { isUnvoided } from "../rules/ledger";

export interface ChargePrediction {
  /** Each has the id of its source. */
  provisionalCharges: ChargeRead[];
  supersededCharges: ChargeRead[];
}

interface ChargeReplacement {
  currentCharge: ChargeRead | undefined;
  nextCharge: ChargeRead | undefined;
}

type SourceFields = Pick<ChargeRead, "kind" | "locationId" | "description" | "chargedAt"> &
  Partial<ChargeRead>;

export function isProvisional({ id, appointmentId, stayId }: ChargeRead): boolean {
  return id === appointmentId || id === stayId;
}

function buildProvisionalCharge(
  { id, orgId, clientId, animalId }: AppointmentRead | StayRead,
  amountMinor: number | null,
  fields: SourceFields,
): ChargeRead | undefined {
  if (!amountMinor || !clientId) return undefined;
  return {
    id,
    orgId,
    clientId,
    animalId,
    amountMinor,
    syncVersion: 0,
    createdAt: fields.chargedAt,
    deletedAt: null,
    appointmentId: null,
    stayId: null,
    staffUserId: null,
    voidedAt: null,
    voidedById: null,
    voidReason: null,
    ...fields,
  };
}

function buildAppointmentCharge(
  cache: RecordCache,
  appointment: AppointmentRead | undefined,
): ChargeRead | undefined {
  if (appointment?.status !== "done") return undefined;
  const currentMinuteMs = Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
  return buildProvisionalCharge(appointment, getAppointmentTotal(cache, appointment), {
    kind: "appointment",
    appointmentId: appointment.id,
    locationId: appointment.locationId,
    staffUserId: appointment.staffUserId,
    description: appointment.items
      .map((item) => cache.getRecord("treatmentTypes", item.treatmentTypeId)?.name)
      .join(", "),
    chargedAt: formatInstant(Math.min(currentMinuteMs, Date.parse(appointment.end))),
  });
}

function buildStayCharge(cache: RecordCache, stay: StayRead | undefined): ChargeRead | undefined {
  if (!stay?.checkedOutAt) return undefined;
  const { totalMinor, unitCount } = getStayPrice(cache, stay);
  return buildProvisionalCharge(stay, totalMinor, {
    kind: stay.kind,
    stayId: stay.id,
    locationId: cache.getRecord("boxes", stay.boxId)?.locationId ?? "",
    description: t(`billing.stayDescriptions.${stay.kind}`, { count: unitCount }),
    chargedAt: stay.checkedOutAt,
  });
}

/** isBillableEdit is whether the queued mutations finish or reprice the source. */
function predictReplacement(
  sourceCharges: readonly ChargeRead[],
  nextCharge: ChargeRead | undefined,
  isBillableEdit: boolean,
): ChargeReplacement | undefined {
  const currentCharge = sourceCharges.find(isUnvoided);
  // A finished source without a charge predates the module, or its charge was voided by hand.
  const isUnchanged = currentCharge
    ? currentCharge.amountMinor === nextCharge?.amountMinor &&
      currentCharge.clientId === nextCharge.clientId
    : !isBillableEdit;
  return isUnchanged ? undefined : { currentCharge, nextCharge };
}

function predictAppointmentReplacement(
  cache: RecordCache,
  appointment: AppointmentRead,
): ChargeReplacement | undefined {
  const storedAppointment = cache.getServerRecord("appointments", appointment.id);
  const nextCharge = buildAppointmentCharge(cache, appointment);
  return predictReplacement(
    cache.listByField("charges", "appointmentId", appointment.id),
    nextCharge,
    buildAppointmentCharge(cache, storedAppointment)?.amountMinor !== nextCharge?.amountMinor,
  );
}

function predictStayReplacement(cache: RecordCache, stay: StayRead): ChargeReplacement | undefined {
  const storedStay = cache.getServerRecord("stays", stay.id);
  return predictReplacement(
    cache.listByField("charges", "stayId", stay.id),
    buildStayCharge(cache, stay),
    !storedStay?.checkedOutAt || storedStay.priceMinor !== stay.priceMinor,
  );
}

export function predictCharges(cache: RecordCache): ChargePrediction {
  if (!isBillingEnabled(cache)) return { provisionalCharges: [], supersededCharges: [] };
  const replacements = compact([
    ...cache
      .listPatchedRecords("appointments")
      .map((appointment) => predictAppointmentReplacement(cache, appointment)),
    ...cache.listPatchedRecords("stays").map((stay) => predictStayReplacement(cache, stay)),
  ]);
  return {
    provisionalCharges: compact(replacements.map(({ nextCharge }) => nextCharge)),
    supersededCharges: compact(replacements.map(({ currentCharge }) => currentCharge)),
  };
}

/** Removes the superseded charges from charges, and adds the provisional ones that match. */
export function applyPrediction(
  cache: RecordCache,
  charges: readonly ChargeRead[],
  isMatch: (charge: ChargeRead) => boolean,
): ChargeRead[] {
  const { provisionalCharges, supersededCharges } = predictCharges(cache);
  return [...charges, ...provisionalCharges].filter(
    (charge) => isMatch(charge) && !supersededCharges.includes(charge),
  );
}
